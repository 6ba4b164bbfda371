/** What the phone's map and its browser twin both take. */
import type { Bounds, Point } from "@ride-cargo/core";
import type { ReactNode } from "react";

/** The parts of the map's height that other views cover. */
export interface Covered {
  top: number;
  bottom: number;
}

/** A view from behind a vehicle. Zoom 0 shows the world 512 points wide. */
export interface Camera {
  centre: Point;
  heading: number;
  zoom: number;
}

export interface CanvasProps {
  /** Where the view starts. */
  start: Bounds;
  /** The view moves here whenever this changes. Null leaves it where the user put it. */
  frame: Bounds | null;
  /** In place of a frame. */
  camera?: Camera | null;
  covered: Covered;
  onPan(): void;
  onSettle?(centre: Point, zoom: number): void;
  children: ReactNode;
}

export interface MarkerProps {
  point: Point;
  label: string;
  /** Higher ones are drawn on top. */
  layer: number;
  /** Turns a marker that is drawn pointing up. */
  heading?: number;
  onPress?(): void;
  testID: string;
  children: ReactNode;
}

export interface LineProps {
  path: Point[];
  color: string;
  width?: number;
  /** Higher ones are drawn on top, and must be mounted later. */
  layer?: number;
}

export const FRAME_MARGIN = 36;
export const LINE_WIDTH = 4;
/** The time between two fixes. */
export const CAMERA_MOVE_MS = 1000;

/** The padding that puts a camera's centre in the lower third of what isn't covered. */
export function cameraPadding({ top, bottom }: Covered, height: number): Covered {
  return { top: Math.round(top + 0.45 * Math.max(height - top - bottom, 0)), bottom };
}
