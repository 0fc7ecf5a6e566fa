import {
  addDays,
  getWeekendAnchorDate,
  listWeekendAnchorDates,
  validatePatternDraft,
  WEEK_PARITIES,
  WEEKEND_ORDINALS,
} from "@two-skies/core";
import { ChoiceField, MultiChoiceField } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDateRangeFormatter } from "@/forms/useDateRangeFormatter";
import { useDateFormatter } from "@/locale/useDateFormatter";
import type { PatternFieldProps } from "./PatternFieldProps";

const ANCHOR_WEEKDAYS = [5, 6] as const;

export function AlternateWeekendField({ draft, onChange }: PatternFieldProps): ReactNode {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();

  return (
    <ChoiceField
      label={t("patterns.weekends.firstWeekend")}
      options={listWeekendAnchorDates(draft.startDate).map((monday) => ({
        value: monday,
        label: formatDateRange({ startDate: addDays(monday, 4), endDate: addDays(monday, 6) }, "monthDay"),
      }))}
      value={getWeekendAnchorDate(draft)}
      onChange={(anchorDate) => onChange({ ...draft, anchorDate })}
    />
  );
}

export function MonthlyWeekendFields({ draft, onChange }: PatternFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useDateFormatter();

  return (
    <>
      <MultiChoiceField
        label={t("patterns.weekends.ordinals")}
        error={validatePatternDraft(draft).weekendOrdinals && t("patterns.weekends.ordinalsRequired")}
        options={WEEKEND_ORDINALS.map((value) => ({ value, label: t(`patterns.weekends.ordinal.${value}`) }))}
        value={draft.weekendOrdinals}
        onChange={(weekendOrdinals) => onChange({ ...draft, weekendOrdinals })}
      />
      <ChoiceField
        label={t("patterns.weekends.anchorWeekday")}
        hint={t(`patterns.weekends.anchorWeekdayHint.${draft.anchorWeekday}`)}
        options={ANCHOR_WEEKDAYS.map((value) => ({
          value,
          label: t("patterns.weekends.countBy", { weekday: formatWeekday(value, "weekdayLong") }),
        }))}
        value={draft.anchorWeekday}
        onChange={(anchorWeekday) => onChange({ ...draft, anchorWeekday })}
      />
    </>
  );
}

export function ParityWeekendField({ draft, onChange }: PatternFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t("patterns.weekends.parity")}
      options={WEEK_PARITIES.map((value) => ({ value, label: t(`patterns.weekParity.${value}`) }))}
      value={draft.weekendParity}
      onChange={(weekendParity) => onChange({ ...draft, weekendParity })}
    />
  );
}
