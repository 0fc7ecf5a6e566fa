import { buildMonth, type CalendarMonth, type IsoDate } from "@two-skies/core";
import { useMemo } from "react";
import { useAppSelector } from "@/store/hooks";
import { selectMonthSource } from "./calendarSelectors";

export function useMonth(monthStart: IsoDate): CalendarMonth {
  const source = useAppSelector(selectMonthSource);
  return useMemo(() => buildMonth(source, monthStart), [source, monthStart]);
}
