import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type ScalePressableProps = Omit<
  PressableProps,
  "style" | "children" | "onPress" | "onPressIn" | "onPressOut"
> & {
  label: string;
  onPress: () => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** The base of every child control: it shrinks while pressed. */
export function ScalePressable({ label, style, ...pressableProps }: ScalePressableProps): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      onPressIn={() => scale.set(withTiming(0.94, { duration: 80 }))}
      onPressOut={() => scale.set(withTiming(1, { duration: 160 }))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
