/** The API's own rules, fed with what a form holds: typed numbers, and photos still on the phone. */
import {
  newRatingSchema,
  newVehicleSchema,
  phoneFieldKeeping,
  profileChangeSchema,
  registrationSchema,
  typedNumber,
  type User,
} from "@ride-cargo/core";
import { z } from "zod";
import { relayIssues } from "./relayIssues";

const chosenPhoto = z.string().min(1, "Add a photo");

export const registrationForm = registrationSchema.extend({ photoUrl: chosenPhoto });

export const vehicleForm = newVehicleSchema.extend({
  capacityKg: typedNumber(newVehicleSchema.shape.capacityKg, { whole: true }),
  photoUrl: chosenPhoto,
});

export const ratingForm = newRatingSchema.omit({ orderId: true });

/** Asks for the current password only when the e-mail or the password changes. */
export const profileForm = (stored: Pick<User, "email" | "phone">) =>
  registrationForm
    .extend({
      phone: phoneFieldKeeping(stored.phone),
      password: z.string(),
      currentPassword: z.string(),
    })
    .transform(({ email, password, currentPassword, ...details }, context) => {
      const credentials = profileChangeSchema.safeParse({
        email: email === stored.email && !currentPassword ? undefined : email,
        password: password || undefined,
        currentPassword: currentPassword || undefined,
      });
      if (credentials.success) return { ...credentials.data, ...details };
      relayIssues(context, credentials.error);
      return z.NEVER;
    });
