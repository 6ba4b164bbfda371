import { findGuidedRoute } from "../actions/routing/findGuidedRoute";
import { findRoute } from "../actions/routing/findRoute";
import { findRouteTimes } from "../actions/routing/findRouteTimes";
import type { Handlers } from "./handlers";

export const routingHandlers = {
  route(context, { caller, query }) {
    const from = { ...query.from, label: query.fromLabel };
    const to = { ...query.to, label: query.toLabel };
    const options = { at: query.at ? Date.parse(query.at) : undefined };
    if (query.steps !== "true") return findRoute(context, from, to, options);

    const start = query.fromLabel ? from : { ...query.from, heading: query.heading ?? null };
    return findGuidedRoute(context, caller.id, start, to, options);
  },
  routeTimes: (context, { caller, query }) => findRouteTimes(context, caller.id, query),
} satisfies Partial<Handlers>;
