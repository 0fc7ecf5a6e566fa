import { gregorianEaster, orthodoxEaster } from "date-easter";
import { doRangesOverlap, type DateRange } from "../dates/dateRange";
import { addDays, fromDateParts, getDateParts, getStartOfWeek } from "../dates/isoDate";
import type { Home, IsoDate } from "../schemas/primitives";
import type { HolidayAnchor, HolidayRule } from "../schemas/schedule";

export type HomeDateRange = DateRange & { home: Home };

export function getHolidayAnchorDate(anchor: HolidayAnchor, year: number): IsoDate {
  switch (anchor.kind) {
    case "fixed_date":
      return fromDateParts({ year, month: anchor.month, day: anchor.day });
    case "nth_weekday": {
      const latestDay = anchor.ordinal === -1 ? 31 : anchor.ordinal * 7;
      return getStartOfWeek(fromDateParts({ year, month: anchor.month, day: latestDay }), anchor.weekday);
    }
    case "easter":
      return fromDateParts(anchor.calendar === "western" ? gregorianEaster(year) : orthodoxEaster(year));
  }
}

/** The nights of `rule` whose anchor is in `year`, or null if the rule leaves that year to the pattern. */
export function getHolidayOccurrence(rule: HolidayRule, year: number): HomeDateRange | null {
  const home = year % 2 === 0 ? rule.evenYearHome : rule.oddYearHome;
  if (!home) return null;
  const startDate = addDays(getHolidayAnchorDate(rule.anchor, year), rule.startOffsetDays);
  if (startDate < rule.effectiveDate) return null;
  return { startDate, endDate: addDays(startDate, rule.nightCount - 1), home };
}

/** The occurrences of `rule` that have a night in `range`, in date order. */
export function listHolidayOccurrences(rule: HolidayRule, range: DateRange): HomeDateRange[] {
  const lastNightOffsetDays = rule.startOffsetDays + rule.nightCount - 1;
  const firstYear = getDateParts(addDays(range.startDate, -lastNightOffsetDays)).year;
  const lastYear = getDateParts(addDays(range.endDate, -rule.startOffsetDays)).year;
  const occurrences: HomeDateRange[] = [];
  for (let year = firstYear; year <= lastYear; year++) {
    const occurrence = getHolidayOccurrence(rule, year);
    if (occurrence && doRangesOverlap(occurrence, range)) occurrences.push(occurrence);
  }
  return occurrences;
}
