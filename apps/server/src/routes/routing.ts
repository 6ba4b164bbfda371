import { findRoute } from "../actions/routing/findRoute";
import type { Handlers } from "./handlers";

export const routingHandlers = {
  route: (context, { query }) => findRoute(context, query.from, query.to),
} satisfies Partial<Handlers>;
