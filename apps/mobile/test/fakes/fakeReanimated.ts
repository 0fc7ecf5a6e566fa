// Every animation ends at once. Reanimated's own mock does the same, but it loads the whole library into each test file.
import { useState } from "react";
import { View } from "react-native";

function createSharedValue(value) {
  return { get: () => value, set: (nextValue) => void (value = nextValue) };
}

export const useSharedValue = (initialValue) => useState(() => createSharedValue(initialValue))[0];
export const useAnimatedStyle = (getStyle) => getStyle();

export const withTiming = (finalValue) => finalValue;
export const withSpring = (finalValue) => finalValue;
export const withRepeat = (finalValue) => finalValue;
export const withDelay = (_delayMs, finalValue) => finalValue;
export const withSequence = (...finalValues) => finalValues.at(-1);
export const Easing = {};

export default { View, createAnimatedComponent: (Component) => Component };
