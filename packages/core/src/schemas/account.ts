import { z } from "zod";
import {
  emailField,
  givenPasswordField,
  nameField,
  newPasswordField,
  phoneField,
  photoField,
  possiblePhoneField,
  resetCodeField,
} from "../fields/identity";
import { timestamp } from "../fields/scalars";
import { text } from "../fields/text";
import { LIMITS } from "../limits";
import { vehicleSchema } from "./vehicle";

export const roleSchema = z.enum(["customer", "provider"], "Choose customer or provider");
export type Role = z.output<typeof roleSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  phone: z.string(),
  photoUrl: z.string(),
  registrationType: z.enum(["basic", "full"]),
  mode: roleSchema,
  ratingAvg: z.number().describe("0 while ratingCount is 0"),
  ratingCount: z.int(),
  pushToken: z.string().nullable(),
  deletionRequestedAt: timestamp.nullable(),
  createdAt: timestamp,
});
export type User = z.output<typeof userSchema>;

export const meSchema = userSchema.extend({
  vehicle: vehicleSchema.nullable(),
  activeOrderId: z.string().nullable(),
  activeJobId: z.string().nullable(),
  unratedOrderId: z
    .string()
    .nullable()
    .describe("The user's newest order, if it is completed and not rated"),
  recentWithdrawals: z
    .int()
    .default(0)
    .describe("Jobs that the user withdrew from in the last hour"),
});
export type Me = z.output<typeof meSchema>;

export const sessionSchema = z.object({ token: z.string(), user: meSchema });
export type Session = z.output<typeof sessionSchema>;

export const registrationSchema = z.object({
  email: emailField,
  password: newPasswordField,
  name: nameField,
  phone: phoneField,
  photoUrl: photoField,
});

export const credentialsSchema = z.object({ email: emailField, password: givenPasswordField });

export const forgottenPasswordSchema = z.object({ email: emailField });

export const passwordResetSchema = z.object({
  email: emailField,
  code: resetCodeField,
  password: newPasswordField,
});

export const profileChangeSchema = registrationSchema
  .extend({
    // The server applies the rest of the rule to a number that differs from the account's.
    phone: possiblePhoneField,
    mode: roleSchema,
    pushToken: text("Push token", 1, LIMITS.longText).nullable(),
    currentPassword: givenPasswordField,
  })
  .partial()
  .refine((change) => !(change.email || change.password) || change.currentPassword, {
    path: ["currentPassword"],
    error: "Enter your current password to change your e-mail or password",
  });
export type ProfileChange = z.output<typeof profileChangeSchema>;

export const DELETED_USER_NAME = "Deleted user";
