import { listSwitchWeekdays, setWeekdaySwitchTime } from "@two-skies/core";
import { FieldRow } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField } from "@/forms/DateTimeField";
import { useDateFormatter } from "@/locale/useDateFormatter";
import type { PatternFieldProps } from "./PatternFieldProps";

export function WeekdayTimeFields({ draft, onChange }: PatternFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useDateFormatter();

  return (
    <FieldRow>
      {listSwitchWeekdays(draft).map((weekday) => (
        <DateTimeField
          key={weekday}
          mode="time"
          label={t("patterns.weekdayTimes.label", { weekday: formatWeekday(weekday, "weekdayLong") })}
          value={draft.weekdaySwitchTimes?.find((entry) => entry.weekday === weekday)?.time ?? draft.switchTime}
          onChange={(time) => onChange(setWeekdaySwitchTime(draft, weekday, time))}
        />
      ))}
    </FieldRow>
  );
}
