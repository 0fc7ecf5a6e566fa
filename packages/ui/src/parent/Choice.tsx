import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useIsLargeText } from "../fontScale";
import { isTabletSize } from "../isTabletSize";
import { spacing, touchTarget } from "../theme";
import { getOptionStyle } from "./getOptionStyle";
import { ParentPressable } from "./ParentPressable";
import { ParentText } from "./ParentText";

/** On a tablet, this many options fit one row whatever their labels. */
const MAX_EQUAL_WIDTH_COUNT = 5;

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
  const isTablet = isTabletSize(useWindowDimensions());
  const isLargeText = useIsLargeText();
  const hasEqualWidth = isTablet && !isLargeText && optionCount <= MAX_EQUAL_WIDTH_COUNT;

  return (
    <ParentPressable
      role={role}
      label={option.label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[
        styles.choice,
        optionCount === 2 && styles.halfWidth,
        hasEqualWidth && styles.equalWidth,
        getOptionStyle(isChecked),
      ]}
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
  equalWidth: { flexBasis: 0 },
  label: { flexShrink: 1 },
});
