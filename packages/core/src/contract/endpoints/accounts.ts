import { z } from "zod";
import { timestamp } from "../../fields/scalars";
import * as account from "../../schemas/account";
import { newVehicleSchema, vehicleSchema } from "../../schemas/vehicle";
import type { Endpoint } from "../endpoint";

export const ACCOUNT_ENDPOINTS = {
  register: {
    method: "POST",
    path: "/auth/register",
    summary: "Create an account",
    guest: true,
    body: account.registrationSchema,
    status: 201,
    response: account.sessionSchema,
    refusals: ["email_taken"],
    rate: { address: 600 },
  },
  signIn: {
    method: "POST",
    path: "/auth/login",
    summary: "Sign in",
    guest: true,
    body: account.credentialsSchema,
    status: 200,
    response: account.sessionSchema,
    refusals: ["wrong_credentials"],
    rate: { address: 600 },
  },
  signOut: {
    method: "POST",
    path: "/auth/logout",
    summary: "Revoke this token",
    status: 204,
  },
  forgotPassword: {
    method: "POST",
    path: "/auth/forgot",
    summary: "Mail a reset code",
    guest: true,
    body: account.forgottenPasswordSchema,
    status: 202,
    refusals: ["mail_unavailable"],
    rate: { address: 60 },
  },
  resetPassword: {
    method: "POST",
    path: "/auth/reset",
    summary: "Set a new password and sign out every device",
    guest: true,
    body: account.passwordResetSchema,
    status: 204,
    rate: { address: 120 },
  },
  me: {
    method: "GET",
    path: "/me",
    summary: "The signed-in account",
    status: 200,
    response: account.meSchema,
  },
  changeMe: {
    method: "PATCH",
    path: "/me",
    summary: "Change the account or its mode",
    body: account.profileChangeSchema,
    status: 200,
    response: account.meSchema,
    refusals: ["forbidden", "email_taken"],
  },
  requestDeletion: {
    method: "POST",
    path: "/me/deletion",
    summary: "Close the account and have its data removed",
    status: 200,
    response: z.object({ deletionRequestedAt: timestamp }),
    refusals: ["active_order"],
  },
  submitVehicle: {
    method: "POST",
    path: "/vehicles",
    summary: "Add or replace the account's vehicle",
    body: newVehicleSchema,
    status: 201,
    response: vehicleSchema,
    refusals: ["active_job"],
  },
} as const satisfies Record<string, Endpoint>;
