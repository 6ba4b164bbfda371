import type { ReactElement, ReactNode } from "react";

/** What the phone's sliding motion and its browser twin both take. */
export interface SlidingProps {
  /** The view that is dragged. */
  grip: ReactElement;
  /** The opening's height while it isn't being dragged. */
  resting: number;
  tallest: number;
  dragging: boolean;
  onDragStart(): void;
  /** With the height at the release, and its rate of change a second. */
  onRelease(height: number, speed: number): void;
  children: ReactNode;
}

export const SETTLE_MS = 200;
/** Less movement than this is a tap. */
export const DRAG_SLOP = 8;
