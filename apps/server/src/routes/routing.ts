import { findGuidedRoute } from "../actions/routing/findGuidedRoute";
import { findRoute } from "../actions/routing/findRoute";
import { findRouteTimes } from "../actions/routing/findRouteTimes";
import type { Handlers } from "./handlers";

export const routingHandlers = {
  route(context, { caller, query: { from, to, at, steps, fromStop, heading = null } }) {
    const options = { at: at ? Date.parse(at) : undefined };
    return steps
      ? findGuidedRoute(context, caller.id, fromStop ? from : { ...from, heading }, to, options)
      : findRoute(context, from, to, options);
  },
  routeTimes: (context, { caller, query }) => findRouteTimes(context, caller.id, query),
} satisfies Partial<Handlers>;
