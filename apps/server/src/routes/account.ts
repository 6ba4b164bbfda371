import { changeAccount } from "../actions/accounts/changeAccount";
import { closeAccount } from "../actions/accounts/closeAccount";
import { readAccount } from "../actions/accounts/readAccount";
import { submitVehicle } from "../actions/accounts/submitVehicle";
import type { Handlers } from "./handlers";

export const accountHandlers = {
  me: (context, { caller }) => readAccount(context, caller.id),
  changeMe: (context, { caller, body, address, headers }) =>
    changeAccount(context, caller, body, { address: address(), key: headers["idempotency-key"] }),
  requestDeletion: (context, { caller }) => closeAccount(context, caller.id),
  submitVehicle: (context, { caller, body }) => submitVehicle(context, caller.id, body),
} satisfies Partial<Handlers>;
