import { changeAccount } from "../actions/changeAccount";
import { closeAccount } from "../actions/closeAccount";
import { readAccount, readTakings } from "../actions/readAccount";
import { reportPresence } from "../actions/reportPresence";
import { submitVehicle } from "../actions/submitVehicle";
import type { Handlers } from "./handlers";

export const accountHandlers = {
  me: (context, { caller }) => readAccount(context, caller.id),
  changeMe: (context, { caller, body }) => changeAccount(context, caller, body),
  takings: (context, { caller, query }) => readTakings(context, caller.id, query.since),
  requestDeletion: (context, { caller }) => closeAccount(context, caller.id),
  submitVehicle: (context, { caller, body }) => submitVehicle(context, caller.id, body),
  reportPresence: (context, { caller, body }) => reportPresence(context, caller, body),
} satisfies Partial<Handlers>;
