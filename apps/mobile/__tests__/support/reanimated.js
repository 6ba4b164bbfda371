/** Animations end at once. The library's own mock loads a thousand files to say the same. */
const { useState } = require("react");
const { View } = require("react-native");

function sharedValue(value) {
  return { get: () => value, set: (next) => void (value = next) };
}

module.exports = {
  __esModule: true,
  default: { View, createAnimatedComponent: (component) => component },
  clamp: (value, least, most) => Math.min(Math.max(value, least), most),
  useAnimatedStyle: (style) => style(),
  useSharedValue: (initial) => useState(() => sharedValue(initial))[0],
  withTiming: (target) => target,
  // What react-native-gesture-handler looks for.
  setGestureState() {},
  useEvent() {},
};
