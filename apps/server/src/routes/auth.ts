import { register } from "../actions/accounts/register";
import { mailResetCode, resetPassword } from "../actions/accounts/resetPassword";
import { signOut } from "../actions/accounts/sessions";
import { signIn } from "../actions/accounts/signIn";
import type { Handlers } from "./handlers";

export const authHandlers = {
  register: (context, { body }) => register(context, body),
  signIn: (context, { body, address }) => signIn(context, body, { address: address() }),
  signOut: (context, { caller }) => signOut(context, caller),
  forgotPassword: (context, { body }) => mailResetCode(context, body.email),
  resetPassword: (context, { body, address, headers }) =>
    resetPassword(context, body, { address: address(), key: headers["idempotency-key"] }),
} satisfies Partial<Handlers>;
