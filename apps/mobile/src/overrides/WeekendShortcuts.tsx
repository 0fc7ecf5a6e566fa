import { getWeekendNights, type DateRange } from "@two-skies/core";
import { ChoiceField } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { selectPatterns } from "@/patterns/patternsSlice";
import { useAppSelector } from "@/store/hooks";

type Props = { range: DateRange; onChange: (range: DateRange) => void };

export function WeekendShortcuts({ range, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const patterns = useAppSelector(selectPatterns);
  const options = [t("overrides.thisWeekend"), t("overrides.nextWeekend")].map((label, weekOffset) => ({
    label,
    value: weekOffset,
  }));
  const selectedWeekOffset = options
    .map(({ value }) => getWeekendNights(patterns, today, value))
    .findIndex(({ startDate, endDate }) => startDate === range.startDate && endDate === range.endDate);

  return (
    <ChoiceField
      label={t("overrides.shortcuts")}
      options={options}
      value={selectedWeekOffset}
      onChange={(weekOffset) => onChange(getWeekendNights(patterns, today, weekOffset))}
    />
  );
}
