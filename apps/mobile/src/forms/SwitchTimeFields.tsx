import { getPatternForDate, type Override } from "@two-skies/core";
import { FieldRow } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { selectPatterns } from "@/patterns/patternsSlice";
import { useAppSelector } from "@/store/hooks";
import { OptionalDateTimeField } from "./OptionalDateTimeField";

const TIME_FIELDS = ["startTime", "endTime"] as const;

type SwitchTimes = Pick<Override, (typeof TIME_FIELDS)[number]>;

type Props = { times: SwitchTimes; onChange: (changes: SwitchTimes) => void };

/** The optional times at which an override or a holiday starts and ends. */
export function SwitchTimeFields({ times, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { switchTime } = getPatternForDate(useAppSelector(selectPatterns), useAppSelector(selectToday));

  return (
    <FieldRow>
      {TIME_FIELDS.map((field) => (
        <OptionalDateTimeField
          key={field}
          mode="time"
          label={t(`common.nights.${field}`)}
          hint={t(`common.nights.${field}Hint`)}
          emptyText={t("common.nights.usualTime")}
          defaultValue={switchTime}
          value={times[field]}
          onChange={(time) => onChange({ [field]: time })}
        />
      ))}
    </FieldRow>
  );
}
