import { useEffect, type ReactElement, type ReactNode } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

interface Props {
  /** The view that is dragged. */
  handle: ReactElement;
  /** The body's height while it isn't being dragged. */
  resting: number;
  tallest: number;
  dragging: boolean;
  onDragStart(): void;
  /** With the height at the release, and its rate of change a second. */
  onRelease(height: number, speed: number): void;
  children: ReactNode;
}

const SETTLE_MS = 200;
/** Less movement than this is a tap. */
const DRAG_SLOP = 8;

/** A sheet's body under its handle, whose height follows a drag on the UI thread. */
export function SheetDrag({
  handle,
  resting,
  tallest,
  dragging,
  onDragStart,
  onRelease,
  children,
}: Props) {
  const height = useSharedValue(resting);
  useEffect(() => {
    if (!dragging) height.set(withTiming(resting, { duration: SETTLE_MS }));
  }, [height, resting, dragging]);

  const drag = Gesture.Pan()
    .activeOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onStart(() => scheduleOnRN(onDragStart))
    .onChange(({ changeY }) => height.set(clamp(height.get() - changeY, 0, tallest)))
    .onEnd(({ velocityY }) => scheduleOnRN(onRelease, height.get(), -velocityY));

  const body = useAnimatedStyle(() => ({ height: height.get(), overflow: "hidden" }));
  return (
    <>
      <GestureDetector gesture={drag}>{handle}</GestureDetector>
      <Animated.View style={body}>{children}</Animated.View>
    </>
  );
}
