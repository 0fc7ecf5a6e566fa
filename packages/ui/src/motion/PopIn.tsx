import { useEffect, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from "react-native-reanimated";

type Props = { children: ReactNode; delayMs?: number; style?: StyleProp<ViewStyle> };

/** Scales its children in on mount. Reanimated skips to the end under the reduce-motion setting. */
export function PopIn({ children, delayMs = 0, style }: Props): ReactNode {
  const scale = useSharedValue(0);
  useEffect(() => {
    scale.set(withDelay(delayMs, withSpring(1, { duration: 450, dampingRatio: 0.55 })));
  }, [scale, delayMs]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
