/** A sheet over a map. Its head drags it; its body scrolls at whichever height it rests. */
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { floating } from "../theme";
import { SheetDrag } from "./SheetDrag";

interface Props {
  head: ReactNode;
  /** The heights of the body at which the sheet rests, rising from 0. */
  rests: number[];
  /** Changed only through `onRest`, by the user: never by a change of size. */
  rest: number;
  onRest(index: number): void;
  onHeadHeight(height: number): void;
  children: ReactNode;
}

/** A flick counts as if it had gone on for this long. */
const FLICK_SECONDS = 0.15;

export function Sheet({ head, rests, rest, onRest, onHeadHeight, children }: Props) {
  const resting = rests[rest] ?? 0;
  const tallest = Math.max(...rests);
  const [dragging, setDragging] = useState(false);

  function release(height: number, speed: number) {
    const aim = height + speed * FLICK_SECONDS;
    const gaps = rests.map((candidate) => Math.abs(candidate - aim));
    onRest(gaps.indexOf(Math.min(...gaps)));
    setDragging(false);
  }

  const atTop = rest === rests.length - 1;
  const lowered = rest === 0 && !dragging;

  const handle = (
    <View
      collapsable={false}
      className="px-4 pb-3 pt-6"
      onLayout={({ nativeEvent: { layout } }) => layout.height && onHeadHeight(layout.height)}
    >
      <Pressable
        role="button"
        aria-label={atTop ? "Lower the panel" : "Raise the panel"}
        onPress={() => onRest(atTop ? 0 : rest + 1)}
        className="absolute top-0 z-10 h-11 w-20 items-center self-center pt-2 active:opacity-60"
      >
        <View className="h-1 w-10 rounded-full bg-mutedOnBlack" />
      </Pressable>
      {head}
    </View>
  );

  return (
    <View
      testID="sheet"
      style={floating}
      className="absolute inset-x-0 bottom-0 rounded-t-3xl bg-white"
    >
      <SheetDrag
        handle={handle}
        resting={resting}
        tallest={tallest}
        dragging={dragging}
        onDragStart={() => setDragging(true)}
        onRelease={release}
      >
        {/* Hidden when lowered, so that screen readers and the Tab key skip it. */}
        <View style={{ height: dragging ? tallest : resting, display: lowered ? "none" : "flex" }}>
          {children}
        </View>
      </SheetDrag>
    </View>
  );
}
