import type { Point } from "@ride-cargo/core";
import { Refusal } from "../../refusal";
import type { Context } from "../context";

export async function findRoute({ geo }: Context, from: Point, to: Point) {
  const route = await geo.route(from, to);
  if (!route) throw new Refusal("no_route");
  return route;
}
