/** What clients send to place, find and move orders. */
import { z } from "zod";
import { photoField } from "../fields/identity";
import { clientTime, urlNumber, wholeNumber } from "../fields/scalars";
import { optionalText } from "../fields/text";
import { LIMITS } from "../limits";
import { sameSpotProblem } from "../rules/geometry";
import { fromCents, toCents } from "../rules/price";
import { roleSchema } from "./account";
import { orderKindSchema, orderStatusSchema } from "./order";
import { placeSchema, pointQuerySchema } from "./place";

export const priceField = z
  .number("Enter a price")
  .refine((price) => fromCents(toCents(price)) === price, "A price has at most two decimals");

const WEIGHT_RULE = "Weight must be above 0 and at most 20,000 kg";
export const weightField = z
  .number(WEIGHT_RULE)
  .positive(WEIGHT_RULE)
  .max(LIMITS.weightKg, WEIGHT_RULE);

export const passengersField = wholeNumber(1, LIMITS.seats, `Passengers must be 1–${LIMITS.seats}`);
export const commentField = optionalText("Comment", LIMITS.longText);
export const cargoDescriptionField = optionalText("Description", LIMITS.longText);
export const reasonField = optionalText("Reason", LIMITS.shortText);

const anyOrder = z.object({
  pickup: placeSchema,
  dropoff: placeSchema,
  offeredPrice: priceField,
  scheduledAt: clientTime.nullable().default(null),
  comment: commentField,
});

export const newOrderSchema = z
  .discriminatedUnion(
    "kind",
    [
      anyOrder.extend({ kind: z.literal("passenger"), passengers: passengersField }),
      anyOrder.extend({
        kind: z.literal("cargo"),
        cargoDescription: cargoDescriptionField,
        cargoWeightKg: weightField,
        cargoPhotoUrl: photoField.nullable().default(null),
      }),
    ],
    "Choose passenger or cargo",
  )
  .superRefine(({ pickup, dropoff }, context) => {
    const message = sameSpotProblem(pickup, dropoff);
    if (message) context.addIssue({ code: "custom", path: ["dropoff"], message });
  });
export type NewOrder = z.output<typeof newOrderSchema>;

export const stepSchema = z.enum(["arrived", "in_progress", "completed", "cancelled"]);
export type Step = z.output<typeof stepSchema>;

export const statusChangeSchema = z.object({ status: stepSchema, reason: reasonField });
export type StatusChange = z.output<typeof statusChangeSchema>;

export const openOrderSortSchema = z.enum(["nearest", "price"]);
export type OpenOrderSort = z.output<typeof openOrderSortSchema>;

/** A booking counts as `now` from an hour before its pickup. */
const whenSchema = z.enum(["now", "later"]);
export type When = z.output<typeof whenSchema>;

export const openOrdersQuerySchema = pointQuerySchema.extend({
  radiusKm: urlNumber(z.number().positive()).default(LIMITS.matchRadiusKm),
  kind: orderKindSchema.optional(),
  when: whenSchema.optional(),
  sort: openOrderSortSchema.default("nearest"),
});
export type OpenOrdersQuery = z.output<typeof openOrdersQuerySchema>;

export const historyQuerySchema = z.object({
  role: roleSchema.optional(),
  status: orderStatusSchema.optional(),
  cursor: z.string().max(LIMITS.shortText).optional(),
});
export type HistoryQuery = z.output<typeof historyQuerySchema>;
