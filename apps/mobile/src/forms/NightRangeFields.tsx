import { countNights, LIMITS, moveFirstNight, validateNightRange, type DateRange } from "@two-skies/core";
import { FieldRow } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField } from "./DateTimeField";

type Props = { range: DateRange; onChange: (range: DateRange) => void; firstNightHint?: string };

/** The first and the last night. An error shows before any save, because it also removes the form's preview. */
export function NightRangeFields({ range, onChange, firstNightHint }: Props): ReactNode {
  const { t } = useTranslation();
  const error = validateNightRange(range);

  return (
    <FieldRow>
      <DateTimeField
        mode="date"
        label={t("common.nights.first")}
        hint={firstNightHint}
        value={range.startDate}
        onChange={(startDate) => onChange(moveFirstNight(range, startDate))}
      />
      <DateTimeField
        mode="date"
        label={t("common.nights.last")}
        hint={t("common.nightCount", { count: countNights(range) })}
        error={error && t(`common.nights.${error}`, { maxNightCount: LIMITS.overrideNights })}
        value={range.endDate}
        onChange={(endDate) => onChange({ startDate: range.startDate, endDate })}
      />
    </FieldRow>
  );
}
