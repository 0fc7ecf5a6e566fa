import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../Icon";
import { parentColors, radius, spacing } from "../theme";
import { ParentPressable } from "./ParentPressable";

const BUTTON_SIZE = 60;

/** The bottom padding with which a list's last row scrolls clear of the button. */
export const FLOATING_BUTTON_INSET = BUTTON_SIZE + spacing.xl;

type Props = { label: string; onPress: () => void };

export function FloatingAddButton({ label, onPress }: Props): ReactNode {
  return (
    <ParentPressable label={label} onPress={onPress} style={styles.button}>
      <Icon name="add" color={parentColors.onPrimary} size={32} />
    </ParentPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.md,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: parentColors.primary,
    boxShadow: "0px 6px 16px rgba(0, 0, 0, 0.4)",
  },
});
