import { doRangesOverlap, type DateRange } from "../dates/dateRange";
import type { Timestamp } from "../schemas/primitives";
import type { Override, Schedule } from "../schemas/schedule";
import { listHolidayOccurrences } from "./holidayOccurrences";

/** Nights that replace the pattern: an override, or one occurrence of a holiday rule with the rule's `id`. */
export type ScheduleException = Override;

/** The exceptions that have a night in `range`, highest precedence first. */
export function listScheduleExceptions(schedule: Schedule, range: DateRange): ScheduleException[] {
  if (schedule.overrides.length === 0 && schedule.holidayRules.length === 0) return [];
  const overrides = schedule.overrides.filter((override) => doRangesOverlap(override, range)).sort(compareLatestFirst);
  const holidays = schedule.holidayRules
    .flatMap((rule) => listHolidayOccurrences(rule, range).map((occurrence) => ({ ...rule, ...occurrence })))
    .sort((first, second) => first.nightCount - second.nightCount || compareLatestFirst(first, second));
  return [...overrides, ...holidays];
}

function compareLatestFirst(first: { updatedAt: Timestamp }, second: { updatedAt: Timestamp }): number {
  return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
}
