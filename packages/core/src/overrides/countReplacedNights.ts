import { isDateInRange } from "../dates/dateRange";
import { listDates } from "../dates/isoDate";
import { listScheduleExceptions } from "../schedule/scheduleExceptions";
import type { Override } from "../schemas/schedule";
import { countNights } from "./nightRange";

/** The nights of `override` that a later one in `overrides` gives to the other home. */
export function countReplacedNights(overrides: Override[], override: Override): number {
  const exceptions = listScheduleExceptions({ patterns: [], overrides, holidayRules: [] }, override);
  const laterOverrides = exceptions.slice(0, exceptions.indexOf(override));
  return listDates(override.startDate, countNights(override)).filter((date) => {
    const effectiveOverride = laterOverrides.find((later) => isDateInRange(date, later));
    return effectiveOverride !== undefined && effectiveOverride.home !== override.home;
  }).length;
}
