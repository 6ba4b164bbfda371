/** The API's own rules, fed with what a form holds: typed numbers, and photos still on the phone. */
import {
  newRatingSchema,
  newVehicleSchema,
  profileChangeSchema,
  registrationSchema,
  typedNumber,
} from "@ride-cargo/core";
import { z } from "zod";
import { relayIssues } from "./relayIssues";

const chosenPhoto = z.string().min(1, "Add a photo");

export const registrationForm = registrationSchema.extend({ photoUrl: chosenPhoto });

export const vehicleForm = newVehicleSchema.extend({
  capacityKg: typedNumber(newVehicleSchema.shape.capacityKg),
  photoUrl: chosenPhoto,
});

export const ratingForm = newRatingSchema.omit({ orderId: true });

/** Sends e-mail and password only when they change, as those need the current password. */
export const profileForm = (currentEmail: string) =>
  registrationForm
    .extend({ password: z.string(), currentPassword: z.string() })
    .transform(({ email, password, currentPassword, photoUrl, ...details }, context) => {
      const change = profileChangeSchema.safeParse({
        ...details,
        email: email === currentEmail ? undefined : email,
        password: password || undefined,
        currentPassword: currentPassword || undefined,
      });
      if (change.success) return { ...change.data, photoUrl };
      relayIssues(context, change.error);
      return z.NEVER;
    });
