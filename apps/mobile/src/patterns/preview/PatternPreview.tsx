import {
  addDays,
  clampDate,
  getPatternForDate,
  getStartOfWeek,
  LIMITS,
  listPatternDays,
  type IsoDate,
  type Pattern,
} from "@two-skies/core";
import { Card, IconButton, ParentText, spacing, useAnnouncement } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useDateRangeFormatter } from "@/forms/useDateRangeFormatter";
import { selectFirstDayOfWeek } from "@/locale/localeSelectors";
import type { HomeNames } from "@/profile/profileSelectors";
import { NightGrid } from "@/schedule/NightGrid";
import { useAppSelector } from "@/store/hooks";
import { NightCounts } from "./NightCounts";
import { OddWeeksNotice } from "./OddWeeksNotice";

const PAGE_DAY_COUNT = 28;
const TALL_WINDOW_HEIGHT = 1050;

type Props = {
  patterns: Pattern[];
  homeNames: HomeNames;
  /** The first page starts in the week of this date. */
  initialDate: IsoDate;
  /** No page starts before this date. */
  minDate?: IsoDate;
};

/** Four weeks of `patterns` at a time, without overrides and holidays. */
export function PatternPreview({
  patterns,
  homeNames,
  initialDate,
  minDate = LIMITS.dates.startDate,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  const { height } = useWindowDimensions();
  const firstDayOfWeek = useAppSelector(selectFirstDayOfWeek);
  const [pageIndex, setPageIndex] = useState(0);

  const hasWeekNumbers = getPatternForDate(patterns, initialDate).kind === "week_parity";
  // Numbered weeks start on Monday in every locale.
  const firstColumnWeekday = hasWeekNumbers ? 1 : firstDayOfWeek;
  const range = { ...LIMITS.dates, startDate: minDate };
  const firstPageDate = clampDate(getStartOfWeek(initialDate, firstColumnWeekday), range);
  const startDate = clampDate(addDays(firstPageDate, pageIndex * PAGE_DAY_COUNT), range);
  const endDate = addDays(startDate, PAGE_DAY_COUNT - 1);
  const days = listPatternDays(patterns, startDate, PAGE_DAY_COUNT);
  const title = formatDateRange({ startDate, endDate }, "monthDay");
  useAnnouncement(pageIndex === 0 ? undefined : title);

  return (
    <Card role="group" aria-label={t("patterns.preview.label")} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <ParentText variant="bodyBold">{title}</ParentText>
          <NightCounts days={days} homeNames={homeNames} />
        </View>
        <IconButton
          icon="chevron-back"
          tone="primary"
          label={t("patterns.preview.earlier")}
          isDisabled={startDate === minDate}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
        <IconButton
          icon="chevron-forward"
          tone="primary"
          label={t("patterns.preview.later")}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
      </View>
      <NightGrid
        startDate={getStartOfWeek(startDate, firstColumnWeekday)}
        endDate={endDate}
        days={days}
        homeNames={homeNames}
        hasWeekNumbers={hasWeekNumbers}
        hasLargeTiles={height >= TALL_WINDOW_HEIGHT}
      />
      {hasWeekNumbers && <OddWeeksNotice startDate={startDate} endDate={endDate} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 12, paddingTop: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", marginRight: -12 },
  title: { flex: 1 },
});
