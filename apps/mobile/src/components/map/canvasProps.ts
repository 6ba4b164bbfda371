/** What the phone's map and its browser twin both take. */
import type { Bounds, Point } from "@ride-cargo/core";
import type { ReactNode } from "react";

/** The parts of the map's height that other views cover. */
export interface Covered {
  top: number;
  bottom: number;
}

export interface CanvasProps {
  /** Where the view starts. */
  start: Bounds;
  /** The view moves here whenever this changes. Null leaves it where the user put it. */
  frame: Bounds | null;
  covered: Covered;
  onPan(): void;
  onSettle?(centre: Point): void;
  children: ReactNode;
}

export interface MarkerProps {
  point: Point;
  label: string;
  /** Higher ones are drawn on top. */
  layer: number;
  onPress?(): void;
  testID: string;
  children: ReactNode;
}

export interface LineProps {
  path: Point[];
  color: string;
}

export const FRAME_MARGIN = 36;
export const LINE_WIDTH = 4;
