import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { touchTarget } from "../theme";
import { getOptionStyle } from "./getOptionStyle";
import { ParentPressable } from "./ParentPressable";

const CELL_PADDING = 3;

/** Only the screen reader reads `label`. */
type GridOption<Value> = { value: Value; label: string; content: ReactNode };

type Props<Value> = {
  label: string;
  role: "radio" | "checkbox";
  columnCount: number;
  options: GridOption<Value>[];
  checkedValues: Value[];
  onPressOption: (value: Value) => void;
};

/** Options in columns of equal width. */
export function OptionGrid<Value>({
  label,
  role,
  columnCount,
  options,
  checkedValues,
  onPressOption,
}: Props<Value>): ReactNode {
  // Rounded down, because widths that add up to more than 100% would wrap the last column.
  const cellWidth = `${Math.floor(10_000 / columnCount) / 100}%` as const;

  return (
    <View role={role === "radio" ? "radiogroup" : "group"} aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isChecked = checkedValues.includes(option.value);
        return (
          <View key={String(option.value)} style={[styles.cell, { width: cellWidth }]}>
            <ParentPressable
              role={role}
              label={option.label}
              aria-checked={isChecked}
              onPress={() => onPressOption(option.value)}
              style={[styles.option, getOptionStyle(isChecked)]}
            >
              {option.content}
            </ParentPressable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  option: {
    flexGrow: 1,
    minHeight: touchTarget.child,
    alignItems: "center",
    justifyContent: "center",
  },
});
