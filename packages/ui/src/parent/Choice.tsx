import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { parentColors, radius, spacing, touchTarget } from "../theme";
import { ParentPressable } from "./ParentPressable";
import { ParentText } from "./ParentText";

export type ChoiceOption<Value> = {
  value: Value;
  label: string;
  /** Shown in place of `label`, which the screen reader still reads. */
  shortLabel?: string;
  leading?: ReactNode;
};

type Props = { option: ChoiceOption<unknown>; role: "radio" | "checkbox"; isChecked: boolean; onPress: () => void };

export function Choice({ option, role, isChecked, onPress }: Props): ReactNode {
  return (
    <ParentPressable
      role={role}
      label={option.label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.choice, isChecked && styles.checked]}
    >
      {option.leading}
      <ParentText variant="bodyBold" tone={isChecked ? "text" : "muted"} isCentered style={styles.label}>
        {option.shortLabel ?? option.label}
      </ParentText>
    </ParentPressable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    minWidth: touchTarget.parent,
    maxWidth: "100%",
    minHeight: touchTarget.parent,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.parent,
    borderWidth: 2,
    borderColor: "transparent",
    backgroundColor: parentColors.surface,
  },
  checked: { borderColor: parentColors.primary },
  label: { flexShrink: 1 },
});
