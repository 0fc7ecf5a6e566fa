import { use, type ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { LockContext } from "./LockContext";

type Props = Omit<PressableProps, "style" | "onPress"> & {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** The base of every parent control: it dims while pressed or disabled. */
export function ParentPressable({ label, onPress, style, disabled, ...pressableProps }: Props): ReactNode {
  const { reportActivity } = use(LockContext);

  function handlePress(): void {
    reportActivity();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
