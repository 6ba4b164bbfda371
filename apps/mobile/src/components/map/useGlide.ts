import { metresBetween, TIMING, type Point } from "@ride-cargo/core";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { animate, between, JUMP_M } from "./animation";

/** Slides towards `target` over the time since the previous one, so that steady fixes look like driving. */
export function useGlide({ lat, lng }: Point): Point {
  const [shown, setShown] = useState({ lat, lng });
  const last = useRef({ point: shown, targetAt: 0, outdated: false });

  // A covered map gets no fixes, so the first one after that is no next step.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) last.current.outdated = true;
  }, [isFocused]);

  useEffect(() => {
    const { point: from, targetAt, outdated } = last.current;
    const to = { lat, lng };
    const jumps = outdated || metresBetween(from, to) > JUMP_M;
    last.current = { point: from, targetAt: Date.now(), outdated: false };
    if (from.lat === lat && from.lng === lng) return;
    return animate(jumps ? 0 : Math.min(Date.now() - targetAt, TIMING.pollMs), (share) =>
      setShown((last.current.point = between(from, to, share))),
    );
  }, [lat, lng]);

  return shown;
}
