import { getIsoWeekday, LIMITS, setCycleLength, toggleCycleDay } from "@two-skies/core";
import { ChoiceField } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NumberField } from "@/forms/NumberField";
import { CycleDayGrid } from "./CycleDayGrid";
import type { PatternFieldProps } from "./PatternFieldProps";

const COMMON_WEEK_COUNTS = [1, 2, 4, 6, 8];

export function CustomCycleFields({ draft, homeNames, onChange }: PatternFieldProps): ReactNode {
  const { t } = useTranslation();
  const dayCount = draft.customCycle.length;
  const changeLength = (nextDayCount: number): void => onChange(setCycleLength(draft, nextDayCount));

  return (
    <>
      <NumberField
        label={t("patterns.custom.length")}
        min={1}
        max={LIMITS.cycleDays}
        value={dayCount}
        valueText={t("patterns.custom.dayCount", { count: dayCount })}
        onChange={changeLength}
      />
      <ChoiceField
        label={t("patterns.custom.weeks")}
        options={COMMON_WEEK_COUNTS.map((count) => ({
          value: count * 7,
          label: t("patterns.custom.weekCount", { count }),
          shortLabel: String(count),
        }))}
        value={dayCount}
        onChange={changeLength}
      />
      <CycleDayGrid
        label={t("patterns.custom.days")}
        homes={draft.customCycle}
        firstWeekday={getIsoWeekday(draft.startDate)}
        homeNames={homeNames}
        onToggle={(dayIndex) => onChange(toggleCycleDay(draft, dayIndex))}
      />
    </>
  );
}
