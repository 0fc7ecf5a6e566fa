import {
  getDefaultEndDate,
  listSkippedDates,
  RECURRENCE_FREQUENCIES,
  validateEventDraft,
  type EventDraft,
} from "@two-skies/core";
import { FieldRow } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { OptionalDateTimeField } from "@/forms/OptionalDateTimeField";
import { SelectField } from "@/forms/SelectField";
import { useAppSelector } from "@/store/hooks";
import { SkippedDatesField } from "./SkippedDatesField";

/** A date with its year, and the clear button. */
const END_DATE_FIELD_WIDTH = 158;

type Props = { draft: EventDraft; onChange: (changes: Partial<EventDraft>) => void; endDateError: string | undefined };

export function RecurrenceFields({ draft, onChange, endDateError }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const { date, frequency, endDate } = draft;
  const series = frequency && { date, frequency, endDate };

  return (
    <>
      <SelectField
        label={t("events.repeat")}
        options={[undefined, ...RECURRENCE_FREQUENCIES].map((value) => ({
          value,
          label: t(`events.frequencies.${value ?? "none"}`),
        }))}
        value={frequency}
        onChange={(value) => onChange({ frequency: value })}
      />
      {series && (
        <FieldRow minColumnWidth={END_DATE_FIELD_WIDTH}>
          <OptionalDateTimeField
            mode="date"
            label={t("events.endDate")}
            error={endDateError}
            emptyText={t("events.noEndDate")}
            defaultValue={getDefaultEndDate(series, today)}
            value={endDate}
            onChange={(value) => onChange({ endDate: value })}
          />
          {validateEventDraft(draft).endDate === undefined && (
            <SkippedDatesField
              series={series}
              skippedDates={listSkippedDates(draft)}
              onChange={(skippedDates) => onChange({ skippedDates })}
            />
          )}
        </FieldRow>
      )}
    </>
  );
}
