import { TIMING, straightLineKm, type Point } from "@ride-cargo/core";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

const FRAME_MS = 50;
/** Further than anyone drives between two fixes. */
const JUMP_KM = 2;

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
    const from = last.current.point;
    const startedAt = Date.now();
    const durationMs =
      last.current.outdated || straightLineKm(from, { lat, lng }) > JUMP_KM
        ? 0
        : Math.min(startedAt - last.current.targetAt, TIMING.pollMs);
    last.current = { point: from, targetAt: startedAt, outdated: false };
    if (from.lat === lat && from.lng === lng) return;

    const timer = setInterval(() => {
      const share = Math.min(1, (Date.now() - startedAt + 1) / Math.max(durationMs, 1));
      const point =
        share === 1
          ? { lat, lng }
          : { lat: from.lat + (lat - from.lat) * share, lng: from.lng + (lng - from.lng) * share };
      last.current.point = point;
      setShown(point);
      if (share === 1) clearInterval(timer);
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [lat, lng]);

  return shown;
}
