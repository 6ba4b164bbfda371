/** Figures that change by the second, kept small so that nothing around them re-renders. */
import { SECOND_MS } from "@ride-cargo/core";
import { useNow } from "../state/hooks";
import { Tile } from "../ui/Tile";
import { stopwatch } from "../wording/times";

export function TimeLeftTile({ until }: { until: string }) {
  const left = stopwatch(Date.parse(until) - useNow(SECOND_MS));
  return <Tile label="Expires in" value={left} testID="time-left" />;
}
