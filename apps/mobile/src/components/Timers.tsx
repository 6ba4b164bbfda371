/** Figures that change by the second, kept small so that nothing around them re-renders. */
import { SECOND_MS } from "@ride-cargo/core";
import { useOpened } from "../navigation/opening";
import { useNow } from "../state/hooks";
import { Tile } from "../ui/Tile";
import { stopwatch } from "../wording/times";

export function WaitingTile({ since }: { since: string }) {
  return (
    <Tile
      label="Waiting"
      value={stopwatch(useNow(SECOND_MS) - Date.parse(since))}
      testID="waiting-timer"
    />
  );
}

const TIME_LEFT = "Expires in";

function Countdown({ until }: { until: string }) {
  const left = stopwatch(Date.parse(until) - useNow(SECOND_MS));
  return <Tile label={TIME_LEFT} value={left} testID="time-left" />;
}

/** On a screen that is only preloaded, it doesn't tick. */
export function TimeLeftTile({ until }: { until: string }) {
  return useOpened() ? <Countdown until={until} /> : <Tile label={TIME_LEFT} value="" />;
}
