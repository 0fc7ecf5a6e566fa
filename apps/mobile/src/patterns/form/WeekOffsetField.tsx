import { addDays, findNextEvenWeek, getIsoWeekNumber, getOffsetWeekday, getWeekOffsets } from "@two-skies/core";
import { ChoiceField } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDateFormatter } from "@/locale/useDateFormatter";
import type { PatternFieldProps } from "./PatternFieldProps";
import { usePreviewDate } from "./usePreviewDate";

/** Whether a week that does not start on Monday starts before its numbered week or within it. */
export function WeekOffsetField({ draft, onChange }: PatternFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useDateFormatter();
  const exampleMonday = findNextEvenWeek(usePreviewDate(draft));
  const firstWeekday = getOffsetWeekday(draft.startOffsetDays);
  const offsets = getWeekOffsets(firstWeekday);
  const weekday = formatWeekday(firstWeekday, "weekdayLong");

  return (
    <ChoiceField
      label={t("patterns.weekParity.offset")}
      hint={t("patterns.weekParity.offsetExample", {
        week: getIsoWeekNumber(exampleMonday),
        monday: formatDate(exampleMonday, "long"),
        date: formatDate(addDays(exampleMonday, draft.startOffsetDays), "long"),
      })}
      options={[
        { value: offsets.before, label: t("patterns.weekParity.before", { weekday }) },
        { value: offsets.within, label: t("patterns.weekParity.within", { weekday }) },
      ]}
      value={draft.startOffsetDays}
      onChange={(startOffsetDays) => onChange({ ...draft, startOffsetDays })}
    />
  );
}
