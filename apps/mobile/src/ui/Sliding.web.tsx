/** On pointer events and CSS, as the phone's gesture libraries would add a megabyte to the page. */
import { useRef, useState, type PointerEvent } from "react";
import { DRAG_SLOP, SETTLE_MS, type SlidingProps } from "./slidingProps";

export { View as GestureRoot } from "react-native";

const SETTLING = `height ${SETTLE_MS}ms ease-out`;

export function Sliding({
  grip,
  resting,
  tallest,
  dragging,
  onDragStart,
  onRelease,
  children,
}: SlidingProps) {
  const pointer = useRef<{ startY: number; y: number; at: number; speed: number } | null>(null);
  const [lift, setLift] = useState(0);
  const height = dragging ? Math.min(Math.max(resting + lift, 0), tallest) : resting;

  function press({ clientY, timeStamp }: PointerEvent) {
    pointer.current = { startY: clientY, y: clientY, at: timeStamp, speed: 0 };
  }

  function move({ clientY, timeStamp, buttons, pointerId, currentTarget }: PointerEvent) {
    const last = pointer.current;
    if (!last || buttons === 0) return;
    const speed = (1000 * (last.y - clientY)) / Math.max(timeStamp - last.at, 1);
    pointer.current = { ...last, y: clientY, at: timeStamp, speed };
    setLift(last.startY - clientY);
    if (dragging || Math.abs(last.startY - clientY) < DRAG_SLOP) return;
    // Only now, so that a tap still reaches the button under it.
    currentTarget.setPointerCapture(pointerId);
    onDragStart();
  }

  function release({ timeStamp }: PointerEvent) {
    const last = pointer.current;
    pointer.current = null;
    if (last && dragging) onRelease(height, timeStamp - last.at < SETTLE_MS ? last.speed : 0);
  }

  return (
    <>
      <div
        style={{ touchAction: "none", userSelect: "none" }}
        onPointerDown={press}
        onPointerMove={move}
        onPointerUp={release}
        onPointerCancel={release}
      >
        {grip}
      </div>
      <div style={{ height, overflow: "hidden", transition: dragging ? "none" : SETTLING }}>
        {children}
      </div>
    </>
  );
}
