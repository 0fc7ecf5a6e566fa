import {
  addDays,
  countDaysBetween,
  getDateParts,
  getIsoWeekNumber,
  listDates,
  type DateRange,
  type IsoDate,
  type ScheduleDay,
} from "@two-skies/core";
import { parentColors, ParentText, radius, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectToday } from "@/clock/clockSlice";
import { useDateFormatter } from "@/locale/useDateFormatter";
import type { HomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";
import { NightTile } from "./NightTile";

type Props = DateRange & {
  days: ScheduleDay[];
  homeNames: HomeNames;
  hasWeekNumbers?: boolean;
  hasLargeTiles?: boolean;
  isDateMuted?: (date: IsoDate) => boolean;
};

/** The weeks from `startDate` through `endDate`. A date that is missing from `days` gets an empty cell. */
export function NightGrid({
  startDate,
  endDate,
  days,
  homeNames,
  hasWeekNumbers,
  hasLargeTiles,
  isDateMuted,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const today = useAppSelector(selectToday);
  const rowCount = Math.floor(countDaysBetween(startDate, endDate) / 7) + 1;
  const weekStartDates = Array.from({ length: rowCount }, (_, index) => addDays(startDate, index * 7));

  function renderCell(date: IsoDate, columnIndex: number): ReactNode {
    const home = days.find((day) => day.date === date)?.home;
    const text = String(getDateParts(date).day);
    if (!home) {
      return (
        <View key={columnIndex} aria-hidden style={[styles.cell, styles.emptyCell]}>
          <GridText text={text} />
        </View>
      );
    }
    const label = `${formatDate(date, "short")}: ${homeNames[home]}`;
    return (
      <NightTile
        key={columnIndex}
        accessible
        role="img"
        aria-label={label}
        home={home}
        text={text}
        isMuted={isDateMuted?.(date)}
        symbolSize={hasLargeTiles ? 48 : undefined}
        style={[styles.cell, hasLargeTiles && styles.largeTile]}
      >
        {date === today && <View style={styles.todayRing} />}
      </NightTile>
    );
  }

  return (
    <>
      <View aria-hidden style={styles.row}>
        {hasWeekNumbers && (
          <View style={styles.weekNumber}>
            <GridText text={t("patterns.preview.weekColumn")} />
          </View>
        )}
        {listDates(startDate, 7).map((date, columnIndex) => (
          <View key={columnIndex} style={styles.cell}>
            <GridText text={formatDate(date, "weekdayNarrow")} />
          </View>
        ))}
      </View>
      {weekStartDates.map((weekStartDate, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {hasWeekNumbers && <WeekNumber week={getIsoWeekNumber(weekStartDate)} />}
          {listDates(weekStartDate, 7).map(renderCell)}
        </View>
      ))}
    </>
  );
}

function WeekNumber({ week }: { week: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("patterns.preview.week", { week })} style={styles.weekNumber}>
      <GridText text={String(week)} />
    </View>
  );
}

function GridText({ text }: { text: string }): ReactNode {
  return (
    <ParentText variant="caption" tone="muted" isCentered numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </ParentText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs },
  cell: { flex: 1 },
  largeTile: { minHeight: 88 },
  emptyCell: { justifyContent: "center", borderRadius: radius.small, backgroundColor: parentColors.backgroundEnd },
  weekNumber: { width: 30, justifyContent: "center" },
  todayRing: {
    position: "absolute",
    inset: 1,
    borderRadius: radius.small - 1,
    borderWidth: 2,
    borderColor: parentColors.background,
  },
});
