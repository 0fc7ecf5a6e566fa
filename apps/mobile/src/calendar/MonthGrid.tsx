import type { CalendarMonth, IsoDate, MonthDay } from "@two-skies/core";
import { childColors, fontFamilies, MAX_FONT_SCALE, useChildFontSizes, useFontScale } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { getCellMetrics } from "./cellMetrics";
import { DayCell } from "./DayCell";
import { MonthArtwork } from "./MonthArtwork";

export const WEEKDAY_ROW_HEIGHT = 28;

type Props = {
  month: CalendarMonth;
  width: number;
  /** Includes the weekday row. The month's four to six rows share the rest. */
  height: number;
  today: IsoDate;
  selectedDate?: IsoDate;
  weekdayLabels: string[];
  getDayLabel: (day: MonthDay) => string;
  onDayPress: (date: IsoDate) => void;
};

export function MonthGrid(props: Props): ReactNode {
  const { month, width, height, today, selectedDate, weekdayLabels, getDayLabel, onDayPress } = props;
  const weekdayFontSize = useChildFontSizes().label;
  const fontScale = useFontScale();
  const weekdayRowHeight = WEEKDAY_ROW_HEIGHT * fontScale;
  const metrics = getCellMetrics(width / 7, (height - weekdayRowHeight) / month.rowCount, fontScale);

  return (
    <View style={{ width, height }}>
      <View aria-hidden style={[styles.weekdayRow, { height: weekdayRowHeight }]}>
        {weekdayLabels.map((label, columnIndex) => (
          <Text
            key={columnIndex}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.weekday, { fontSize: weekdayFontSize }]}
          >
            {label}
          </Text>
        ))}
      </View>
      <View>
        <MonthArtwork month={month} metrics={metrics} today={today} selectedDate={selectedDate} />
        {/* Keyed by position, so that a month change updates the cells instead of replacing them. */}
        {month.days.map((day) => (
          <DayCell
            key={`${day.rowIndex}-${day.columnIndex}`}
            day={day}
            metrics={metrics}
            label={getDayLabel(day)}
            isToday={day.date === today}
            isSelected={day.date === selectedDate}
            onPress={onDayPress}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  weekdayRow: { flexDirection: "row", alignItems: "center" },
  weekday: { flex: 1, color: childColors.text, fontFamily: fontFamilies.child, textAlign: "center" },
});
