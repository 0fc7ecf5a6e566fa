import { Field, parentColors, ParentPressable, radius, touchTarget, type FieldProps } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

const CELL_PADDING = 3;
const WIDE_WINDOW_WIDTH = 600;

type Props<Value> = FieldProps & {
  /** `picture` is about 40 points square. Only the screen reader reads `label`. */
  options: { value: Value; label: string; picture: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A grid of drawings, of which one is chosen. */
export function IconChoiceField<Value>({ options, value, onChange, ...fieldProps }: Props<Value>): ReactNode {
  const columnCount = useWindowDimensions().width < WIDE_WINDOW_WIDTH ? 5 : 10;

  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.grid}>
        {options.map((option) => (
          <View key={String(option.value)} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <ParentPressable
              role="radio"
              label={option.label}
              aria-checked={option.value === value}
              onPress={() => onChange(option.value)}
              style={[styles.option, option.value === value && styles.checked]}
            >
              {option.picture}
            </ParentPressable>
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  option: {
    minHeight: touchTarget.child,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.parent,
    borderWidth: 2,
    borderColor: "transparent",
    backgroundColor: parentColors.surface,
  },
  checked: { borderColor: parentColors.primary, backgroundColor: parentColors.divider },
});
