import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing, touchTarget } from "../theme";
import { getOptionStyle } from "./getOptionStyle";
import { ParentPressable } from "./ParentPressable";
import { ParentText } from "./ParentText";

export type ChoiceOption<Value> = {
  value: Value;
  label: string;
  /** Shown in place of `label`, which the screen reader still reads. */
  shortLabel?: string;
  leading?: ReactNode;
};

type Props = {
  option: ChoiceOption<unknown>;
  optionCount: number;
  role: "radio" | "checkbox";
  isChecked: boolean;
  onPress: () => void;
};

export function Choice({ option, optionCount, role, isChecked, onPress }: Props): ReactNode {
  return (
    <ParentPressable
      role={role}
      label={option.label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.choice, optionCount === 2 && styles.halfWidth, getOptionStyle(isChecked)]}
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
    gap: 6,
    padding: spacing.xs,
  },
  // A pair has equal widths, unless a label needs more.
  halfWidth: { minWidth: "48%" },
  label: { flexShrink: 1 },
});
