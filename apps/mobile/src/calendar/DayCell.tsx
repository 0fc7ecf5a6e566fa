import type { IsoDate, MonthDay } from "@two-skies/core";
import { useState, type ReactNode } from "react";
import { StyleSheet, Text, TouchableWithoutFeedback, View } from "react-native";
import { i18n } from "@/i18n/i18n";
import { getCellStyle, getDayNumberStyle, type CellMetrics } from "./cellMetrics";

type Props = {
  day: MonthDay;
  metrics: CellMetrics;
  label: string;
  isToday: boolean;
  isSelected: boolean;
  onPress: (date: IsoDate) => void;
};

/** A day's touch target and number, over `MonthArtwork`. It avoids `ChildButton`, which has an animation per instance. */
export function DayCell({ day, metrics, label, isToday, isSelected, onPress }: Props): ReactNode {
  const [isPressed, setIsPressed] = useState(false);

  return (
    <TouchableWithoutFeedback
      aria-selected={isSelected}
      accessibilityHint={isToday ? i18n.t("common.today") : undefined}
      touchSoundDisabled
      onPress={() => onPress(day.date)}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    >
      <View role="button" aria-label={label} style={[getCellStyle(metrics, day), isPressed && styles.pressed]}>
        <Text allowFontScaling={false} style={getDayNumberStyle(metrics)}>
          {day.dayOfMonth}
        </Text>
      </View>
    </TouchableWithoutFeedback>
  );
}

const styles = StyleSheet.create({ pressed: { backgroundColor: "rgba(38, 42, 77, 0.18)" } });
