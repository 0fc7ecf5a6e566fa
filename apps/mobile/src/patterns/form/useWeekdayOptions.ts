import type { IsoWeekday } from "@two-skies/core";
import type { ChoiceOption } from "@two-skies/ui";
import { useDateFormatter } from "@/locale/useDateFormatter";

export function useWeekdayOptions(weekdays: readonly IsoWeekday[]): ChoiceOption<IsoWeekday>[] {
  const { formatWeekday } = useDateFormatter();
  return weekdays.map((weekday) => ({
    value: weekday,
    label: formatWeekday(weekday, "weekdayLong"),
    shortLabel: formatWeekday(weekday, "weekdayShort"),
  }));
}
