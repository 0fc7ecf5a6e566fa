import { getPatternPeriod, toPatternDraft, type Pattern, type PatternPeriod } from "@two-skies/core";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { useAppSelector } from "@/store/hooks";
import { selectPatterns } from "./patternsSlice";

type PatternLabels = {
  getPatternName: (pattern: Pattern) => string;
  /** "2-2-3 since Dec 28", or "2-2-3 from Jun 1" for a future start date. */
  describePattern: (pattern: Pattern) => string;
  describePeriod: (period: PatternPeriod) => string;
  describeSwitchTimes: (pattern: Pattern) => string;
};

export function usePatternLabels(): PatternLabels {
  const { t } = useTranslation();
  const { formatDateInContext, formatTime, formatWeekday } = useDateFormatter();
  const today = useAppSelector(selectToday);
  const patterns = useAppSelector(selectPatterns);

  function getPatternName(pattern: Pattern): string {
    const { presetId, onDayCount, offDayCount } = toPatternDraft(pattern);
    if (presetId === "shift_custom") return t("patterns.shifts.name", { on: onDayCount, off: offDayCount });
    return t(`patterns.presets.${presetId}.name`);
  }

  /** The earliest pattern also covers today when its start date is ahead, so it is only counted from that date. */
  function getStartKey(pattern: Pattern): "since" | "from" | "countedFrom" {
    if (pattern.startDate <= today) return "since";
    return getPatternPeriod(patterns, pattern).firstDate === null ? "countedFrom" : "from";
  }

  function describePattern(pattern: Pattern): string {
    const values = { name: getPatternName(pattern), date: formatDateInContext(pattern.startDate, "monthDay") };
    return t(`patterns.period.withName.${getStartKey(pattern)}`, values);
  }

  function describePeriod({ pattern, firstDate, lastDate }: PatternPeriod): string {
    const start = formatDateInContext(pattern.startDate, "short");
    if (lastDate === null) return t(`patterns.period.${getStartKey(pattern)}`, { date: start });
    const end = formatDateInContext(lastDate, "short");
    return firstDate === null ? t("patterns.period.until", { date: end }) : t("common.dateRange", { start, end });
  }

  function describeSwitchTimes({ switchTime, weekdaySwitchTimes = [] }: Pattern): string {
    return [
      t("patterns.list.switchTime", { time: formatTime(switchTime) }),
      ...weekdaySwitchTimes.map(({ weekday, time }) => `${formatWeekday(weekday, "weekdayShort")} ${formatTime(time)}`),
    ].join(" · ");
  }

  return { getPatternName, describePattern, describePeriod, describeSwitchTimes };
}
