import type { RouteOptions, Stop } from "../../geo/types";
import { Refusal } from "../../refusal";
import type { Context } from "../context";

/** A car's route, whoever asks, since prices are set by it. */
export async function findRoute(
  { geo, clock }: Context,
  from: Stop,
  to: Stop,
  { at = clock.now() }: RouteOptions = {},
) {
  const route = await geo.route(from, to, { at });
  if (!route) throw new Refusal("no_route");
  return route;
}
