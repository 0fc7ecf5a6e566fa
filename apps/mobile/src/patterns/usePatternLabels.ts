import { toPatternDraft, type Pattern, type PatternPeriod } from "@two-skies/core";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { useAppSelector } from "@/store/hooks";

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

  function getPatternName(pattern: Pattern): string {
    const { presetId, onDayCount, offDayCount } = toPatternDraft(pattern);
    if (presetId === "shift_custom") return t("patterns.shifts.name", { on: onDayCount, off: offDayCount });
    return t(`patterns.presets.${presetId}.name`);
  }

  function describePattern(pattern: Pattern): string {
    const values = { name: getPatternName(pattern), date: formatDateInContext(pattern.startDate, "monthDay") };
    return t(pattern.startDate > today ? "patterns.period.nameFrom" : "patterns.period.nameSince", values);
  }

  function describePeriod({ pattern, firstDate, lastDate }: PatternPeriod): string {
    const start = formatDateInContext(pattern.startDate, "short");
    if (lastDate === null) {
      return t(pattern.startDate > today ? "patterns.period.from" : "patterns.period.since", { date: start });
    }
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
