import { buildMonth, getMonthStart } from "@two-skies/core";
import { Card, childColors, ChildText, ParentText, spacing, useFontScale } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { getCellMetrics, getCellStyle, getDayNumberStyle } from "@/calendar/cellMetrics";
import { MonthArtwork } from "@/calendar/MonthArtwork";
import { capitalizeText } from "@/locale/capitalizeText";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { PAPER_SIZES } from "./paperSizes";
import type { PrintJob } from "./usePrintCalendar";

const MAX_PAGE_WIDTH = 340;
const MIN_SUMMARY_WIDTH = 100;

/** A thumbnail of the first page beside a summary of the job. */
export function PrintPreview({ job }: { job: PrintJob }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const fontScale = useFontScale();
  const start = capitalizeText(formatDate(job.firstMonth, "monthWithYear"));
  const end = formatDate(getMonthStart(job.firstMonth, job.monthCount - 1), "monthWithYear");

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t("printing.preview", { month: start })}>
        {job.monthCount > 1 && <View style={[StyleSheet.absoluteFill, styles.page, styles.rearPage]} />}
        <PageThumbnail job={job} title={start} />
      </View>
      <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        <ParentText variant="heading" tone="primary">
          {t("printing.pageCount", { count: job.monthCount })}
        </ParentText>
        <ParentText variant="bodyBold">
          {job.monthCount === 1 ? start : t("common.dateRange", { start, end })}
        </ParentText>
        <ParentText variant="caption" tone="muted">
          {t("printing.summary")}
        </ParentText>
      </View>
    </Card>
  );
}

function PageThumbnail({ job, title }: { job: PrintJob; title: string }): ReactNode {
  const { formatWeekday } = useDateFormatter();
  const window = useWindowDimensions();
  const width = Math.min(window.width * 0.42, window.height * 0.24, MAX_PAGE_WIDTH);
  const paperSize = PAPER_SIZES[job.paper];
  const height = (width * paperSize.height) / paperSize.width;
  const month = buildMonth(job.source, job.firstMonth);
  const metrics = getCellMetrics((width * 0.9) / 7, (height * 0.74) / month.rowCount);

  return (
    <View style={[styles.page, { width, height }]}>
      <ChildText variant="label" allowFontScaling={false} style={{ fontSize: width * 0.075 }}>
        {title}
      </ChildText>
      <View style={styles.weekdays}>
        {month.weekdays.map((weekday) => (
          <Text key={weekday} allowFontScaling={false} style={[getDayNumberStyle(metrics), { width: metrics.width }]}>
            {formatWeekday(weekday, "weekdayNarrow")}
          </Text>
        ))}
      </View>
      <View>
        <MonthArtwork month={month} metrics={metrics} />
        {month.days.map((day) => (
          <View key={day.dayOfMonth} style={getCellStyle(metrics, day)}>
            <Text allowFontScaling={false} style={getDayNumberStyle(metrics)}>
              {day.dayOfMonth}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center", gap: spacing.md },
  page: { alignItems: "center", justifyContent: "space-evenly", borderRadius: 4, backgroundColor: childColors.card },
  weekdays: { flexDirection: "row" },
  rearPage: { opacity: 0.5, transform: [{ rotate: "2deg" }] },
  summary: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
