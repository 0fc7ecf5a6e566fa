import { useEffect, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

const PERIOD_MS = 5000;
const AMPLITUDE_DEGREES = 6;

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Rotates its children back and forth. Both ends of the period are upright, where reduce-motion leaves them. */
export function Sway({ children, style }: Props): ReactNode {
  const phase = useSharedValue(0);
  useEffect(() => {
    phase.set(withRepeat(withTiming(2 * Math.PI, { duration: PERIOD_MS, easing: Easing.linear }), -1));
  }, [phase]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(Math.sin(phase.get()) * AMPLITUDE_DEGREES).toFixed(2)}deg` }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
