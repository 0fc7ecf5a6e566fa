import type { IsoDate, MonthDay } from "@two-skies/core";
import { useState, type ReactNode } from "react";
import { StyleSheet, Text, TouchableWithoutFeedback } from "react-native";
import { getDayNumberStyle, type CellMetrics } from "./cellMetrics";

type Props = {
  day: MonthDay;
  metrics: CellMetrics;
  label: string;
  isSelected: boolean;
  onPress: (date: IsoDate) => void;
};

/** One native view: the day's number, stretched over the whole cell as its touch target. */
export function DayCell({ day, metrics, label, isSelected, onPress }: Props): ReactNode {
  const [isPressed, setIsPressed] = useState(false);

  return (
    <TouchableWithoutFeedback
      accessibilityState={{ selected: isSelected }}
      touchSoundDisabled
      onPress={() => onPress(day.date)}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    >
      <Text
        role="button"
        aria-label={label}
        allowFontScaling={false}
        suppressHighlighting
        style={[getDayNumberStyle(metrics, day), isPressed && styles.pressed]}
      >
        {day.dayOfMonth}
      </Text>
    </TouchableWithoutFeedback>
  );
}

const styles = StyleSheet.create({ pressed: { backgroundColor: "rgba(38, 42, 77, 0.18)" } });
