import { validatePatternDraft } from "@two-skies/core";
import { MultiChoiceField } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HomeField } from "@/forms/HomeField";
import type { PatternFieldProps } from "./PatternFieldProps";
import { useWeekdayOptions } from "./useWeekdayOptions";
import { AlternateWeekendField, MonthlyWeekendFields, ParityWeekendField } from "./WeekendSelectionFields";

export function WeekendFields(fieldProps: PatternFieldProps): ReactNode {
  const { t } = useTranslation();
  const weekendOptions = useWeekdayOptions([4, 5, 6, 7]);
  const midweekOptions = useWeekdayOptions([1, 2, 3, 4]);
  const { draft, homeNames, onChange } = fieldProps;

  return (
    <>
      <HomeField
        label={t("patterns.weekends.home")}
        homeNames={homeNames}
        value={draft.weekendHome}
        onChange={(weekendHome) => onChange({ ...draft, weekendHome })}
      />
      {draft.presetId === "alternate_weekends" && <AlternateWeekendField {...fieldProps} />}
      {draft.presetId === "monthly_weekends" && <MonthlyWeekendFields {...fieldProps} />}
      {draft.presetId === "parity_weekends" && <ParityWeekendField {...fieldProps} />}
      <MultiChoiceField
        label={t("patterns.weekends.nights")}
        hint={t("patterns.weekends.nightsHint")}
        error={validatePatternDraft(draft).weekendWeekdays && t("patterns.weekends.nightsRequired")}
        options={weekendOptions}
        value={draft.weekendWeekdays}
        onChange={(weekendWeekdays) => onChange({ ...draft, weekendWeekdays })}
      />
      <MultiChoiceField
        label={t("patterns.weekends.recurringNights")}
        options={midweekOptions.map((option) => ({
          ...option,
          label: t("patterns.weekends.everyWeekday", { weekday: option.label }),
        }))}
        value={draft.recurringWeekdays}
        onChange={(recurringWeekdays) => onChange({ ...draft, recurringWeekdays })}
      />
    </>
  );
}
