import { useEffect } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { DRAG_SLOP, SETTLE_MS, type SlidingProps } from "./slidingProps";

export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";

/** An opening under a grip, whose height follows a drag on the UI thread. */
export function Sliding({
  grip,
  resting,
  tallest,
  dragging,
  onDragStart,
  onRelease,
  children,
}: SlidingProps) {
  const height = useSharedValue(resting);
  useEffect(() => {
    if (!dragging) height.set(withTiming(resting, { duration: SETTLE_MS }));
  }, [height, resting, dragging]);

  const drag = Gesture.Pan()
    .activeOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onStart(() => scheduleOnRN(onDragStart))
    .onChange(({ changeY }) => height.set(clamp(height.get() - changeY, 0, tallest)))
    .onEnd(({ velocityY }) => scheduleOnRN(onRelease, height.get(), -velocityY));

  const opening = useAnimatedStyle(() => ({ height: height.get(), overflow: "hidden" }));
  return (
    <>
      <GestureDetector gesture={drag}>{grip}</GestureDetector>
      <Animated.View style={opening}>{children}</Animated.View>
    </>
  );
}
