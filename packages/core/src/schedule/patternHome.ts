import { addDays, countDaysBetween, getDateParts, getIsoWeekday, getIsoWeekNumber } from "../dates/isoDate";
import { floorMod } from "../floorMod";
import type { Home, IsoDate } from "../schemas/primitives";
import type { Pattern } from "../schemas/schedule";
import { getOtherHome } from "./getOtherHome";

/** The pattern with the latest `startDate` on or before `date`. The earliest pattern also covers all earlier dates. */
export function getPatternForDate(patterns: Pattern[], date: IsoDate): Pattern {
  if (patterns.length === 1 && patterns[0]) return patterns[0];
  let earliest: Pattern | undefined;
  let latestStarted: Pattern | undefined;
  for (const pattern of patterns) {
    if (!earliest || pattern.startDate < earliest.startDate) earliest = pattern;
    if (pattern.startDate > date) continue;
    if (!latestStarted || pattern.startDate > latestStarted.startDate) latestStarted = pattern;
  }
  if (!earliest) throw new RangeError("patterns must hold at least one pattern, received 0");
  return latestStarted ?? earliest;
}

export function getPatternHome(pattern: Pattern, date: IsoDate): Home {
  switch (pattern.kind) {
    case "monthly_weekends":
      return getMonthlyWeekendsHome(pattern, date);
    case "week_parity":
      return getWeekParityHome(pattern, date);
    default:
      return getCycleHome(pattern.cycle, countDaysBetween(pattern.startDate, date));
  }
}

function getCycleHome(cycle: Home[], dayIndex: number): Home {
  const home = cycle[floorMod(dayIndex, cycle.length)];
  if (!home) throw new RangeError(`cycle of length ${cycle.length} has no entry for dayIndex ${dayIndex}`);
  return home;
}

function getMonthlyWeekendsHome(pattern: Extract<Pattern, { kind: "monthly_weekends" }>, date: IsoDate): Home {
  const weekday = getIsoWeekday(date);
  const anchorDate = addDays(date, pattern.anchorWeekday - weekday);
  const anchorOrdinal = Math.ceil(getDateParts(anchorDate).day / 7);
  const isWeekendNight = pattern.weekendWeekdays.includes(weekday) && pattern.weekendOrdinals.includes(anchorOrdinal);
  const isRecurringNight = pattern.recurringWeekdays.includes(weekday);
  return isWeekendNight || isRecurringNight ? pattern.weekendHome : getOtherHome(pattern.weekendHome);
}

function getWeekParityHome(pattern: Extract<Pattern, { kind: "week_parity" }>, date: IsoDate): Home {
  // Removing the offset moves index 0 of each cycle onto the Monday of its numbered week.
  const shiftedDate = addDays(date, -pattern.startOffsetDays);
  const cycle = getIsoWeekNumber(shiftedDate) % 2 === 0 ? pattern.evenWeekCycle : pattern.oddWeekCycle;
  return getCycleHome(cycle, getIsoWeekday(shiftedDate) - 1);
}
