import { Stack } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { PanResponder, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from "react-native-reanimated";
import type { Pagination } from "./PaginationBar";

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
/** The share of the finger's movement that the content follows. */
const DRAG_RATIO = 0.35;

// From iOS 26 a swipe to the right anywhere on a screen leaves it by default.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

type Props = Pagination & { style?: StyleProp<ViewStyle>; children: ReactNode };

/** A swipe to the left steps forward, and a swipe to the right steps back. Taps and vertical scrolling pass through. */
export function SwipeArea({ canGoBack, canGoForward, onStep, style, children }: Props): ReactNode {
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
          Math.abs(dx) > Math.max(ACTIVATION_DISTANCE, Math.abs(dy)),
        onPanResponderMove: (_event, { dx }) => offsetX.set(dx * DRAG_RATIO),
        onPanResponderTerminationRequest: () => false,
        onPanResponderTerminate: () => offsetX.set(withTiming(0)),
        onPanResponderRelease: (_event, { dx }) => {
          const canStep = dx < 0 ? canGoForward : canGoBack;
          if (!canStep || Math.abs(dx) < SWIPE_DISTANCE) return offsetX.set(withTiming(0));
          onStep(dx < 0 ? 1 : -1);
          // The new content enters from the opposite side.
          offsetX.set(withSequence(withTiming(-dx * DRAG_RATIO, { duration: 0 }), withTiming(0)));
        },
      }),
    [canGoBack, canGoForward, onStep, offsetX],
  );

  return (
    <Animated.View testID="swipe-area" style={[styles.area, style, animatedStyle]} {...panHandlers}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ area: { userSelect: "none" } });
