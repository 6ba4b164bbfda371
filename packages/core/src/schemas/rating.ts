import { z } from "zod";
import { idField } from "../fields/identity";
import { timestamp, wholeNumber } from "../fields/scalars";
import { commentField } from "./orderRequests";

export const newRatingSchema = z.object({
  orderId: idField,
  stars: wholeNumber(1, 5, "Choose 1–5 stars"),
  comment: commentField,
});
export type NewRating = z.output<typeof newRatingSchema>;

export const ratingSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  fromUserId: z.string(),
  toUserId: z.string(),
  stars: z.int(),
  comment: z.string().nullable(),
  createdAt: timestamp,
});
export type Rating = z.output<typeof ratingSchema>;
