import type { IsoDate, MonthDay } from "@two-skies/core";
import { ChildCard, useIsLargeText } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { describeDay } from "@/child/describeDay";
import { useTapFeedback } from "@/child/useTapFeedback";
import { selectToday } from "@/clock/clockSlice";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";
import { MonthGrid, WEEKDAY_ROW_HEIGHT } from "./MonthGrid";
import { useMonth } from "./useMonth";
import type { MonthCardSize } from "./useMonthCardSize";

/** In cell widths. Only a month of four rows reaches it. */
const MAX_ROW_HEIGHT_RATIO = 2.2;

type Props = { monthStart: IsoDate; size: MonthCardSize; selectedDate?: IsoDate; onDayPress: (date: IsoDate) => void };

/** Connects `MonthGrid` to the store. */
export function MonthCard({ monthStart, size, selectedDate, onDayPress }: Props): ReactNode {
  const formatter = useDateFormatter();
  const playTapFeedback = useTapFeedback();
  const today = useAppSelector(selectToday);
  const homeNames = useAppSelector(selectHomeNames);
  const month = useMonth(monthStart);
  const weekdayStyle = useIsLargeText() ? "weekdayNarrow" : "weekdayShort";
  const gridWidth = size.width - 2 * size.padding;
  const maxGridHeight = WEEKDAY_ROW_HEIGHT + month.rowCount * MAX_ROW_HEIGHT_RATIO * (gridWidth / 7);

  function getDayLabel(day: MonthDay): string {
    return describeDay({ ...day, eventCount: day.events.length }, homeNames, formatter);
  }

  function handleDayPress(date: IsoDate): void {
    playTapFeedback("tap");
    onDayPress(date);
  }

  return (
    <ChildCard style={[styles.card, { padding: size.padding }]}>
      <MonthGrid
        month={month}
        width={gridWidth}
        height={Math.min(size.height - 2 * size.padding, maxGridHeight)}
        today={today}
        selectedDate={selectedDate}
        weekdayLabels={month.weekdays.map((weekday) => formatter.formatWeekday(weekday, weekdayStyle))}
        getDayLabel={getDayLabel}
        onDayPress={handleDayPress}
      />
    </ChildCard>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: "center" } });
