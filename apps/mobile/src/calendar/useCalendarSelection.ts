import { clampDate, getMonthEnd, getMonthStart, type IsoDate } from "@two-skies/core";
import { useState } from "react";
import { selectToday } from "@/clock/clockSlice";
import { useAppSelector } from "@/store/hooks";
import { selectCalendarRange } from "./calendarSelectors";
import type { Pagination } from "./PaginationBar";

type CalendarSelection = {
  selectedDate: IsoDate;
  /** The visible month, which is the month of `selectedDate`. */
  monthStart: IsoDate;
  /** Null follows today, also past midnight. */
  selectDate: (date: IsoDate | null) => void;
  pagination: Pagination;
};

export function useCalendarSelection(): CalendarSelection {
  const today = useAppSelector(selectToday);
  const range = useAppSelector(selectCalendarRange);
  const [requestedDate, selectDate] = useState<IsoDate | null>(null);
  // The range moves when the month changes with the screen open.
  const selectedDate = clampDate(requestedDate ?? today, range);
  const monthStart = getMonthStart(selectedDate);

  function stepMonth(monthOffset: number): void {
    const targetMonth = getMonthStart(monthStart, monthOffset);
    selectDate(targetMonth === getMonthStart(today) ? null : targetMonth);
  }

  const canGoBack = monthStart > range.startDate;
  const canGoForward = getMonthEnd(monthStart) < range.endDate;
  return { selectedDate, monthStart, selectDate, pagination: { canGoBack, canGoForward, onStep: stepMonth } };
}
