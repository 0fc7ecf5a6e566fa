import type { DateRange } from "../dates/dateRange";
import { addDays, countDaysBetween } from "../dates/isoDate";
import { LIMITS } from "../limits";
import type { IsoDate } from "../schemas/primitives";

export type NightRangeError = "endsBeforeStart" | "tooManyNights";

export function countNights({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function validateNightRange(range: DateRange): NightRangeError | undefined {
  if (range.endDate < range.startDate) return "endsBeforeStart";
  return countNights(range) > LIMITS.overrideNights ? "tooManyNights" : undefined;
}

/** A `startDate` after the last night moves the whole range, which keeps its number of nights. */
export function moveFirstNight(range: DateRange, startDate: IsoDate): DateRange {
  if (startDate <= range.endDate) return { startDate, endDate: range.endDate };
  return { startDate, endDate: addDays(startDate, Math.max(countNights(range) - 1, 0)) };
}
