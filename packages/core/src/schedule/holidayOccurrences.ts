import { gregorianEaster, orthodoxEaster } from "date-easter";
import { doRangesOverlap, type DateRange } from "../dates/dateRange";
import { addDays, fromDateParts, getDateParts, getStartOfWeek } from "../dates/isoDate";
import type { Home, IsoDate } from "../schemas/primitives";
import type { HolidayAnchor, HolidayRule } from "../schemas/schedule";

export type HomeDateRange = DateRange & { home: Home };

/** The fields of a rule that decide its nights. */
export type HolidayTiming = Pick<HolidayRule, "anchor" | "startOffsetDays" | "nightCount" | "lastNight">;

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

/** The nights of `timing` whose anchor is in `year`, whichever home has them. */
export function getHolidayNights(timing: HolidayTiming, year: number): DateRange {
  const { anchor, startOffsetDays, nightCount, lastNight } = timing;
  const startDate = addDays(getHolidayAnchorDate(anchor, year), startOffsetDays);
  if (!lastNight) return { startDate, endDate: addDays(startDate, nightCount - 1) };

  // `nightCount` can include a February 29 that this occurrence lacks.
  const earliestEndDate = addDays(startDate, nightCount - 2);
  const endYear = getDateParts(earliestEndDate).year;
  const endDate = fromDateParts({ ...lastNight, year: endYear });
  return {
    startDate,
    endDate: endDate >= earliestEndDate ? endDate : fromDateParts({ ...lastNight, year: endYear + 1 }),
  };
}

/** The nights of `rule` whose anchor is in `year`, or null if the rule leaves that year to the pattern. */
export function getHolidayOccurrence(rule: HolidayRule, year: number): HomeDateRange | null {
  const home = year % 2 === 0 ? rule.evenYearHome : rule.oddYearHome;
  if (!home) return null;
  const { startDate, endDate } = getHolidayNights(rule, year);
  return startDate < rule.effectiveDate ? null : { startDate, endDate, home };
}

/** The nights of every earlier year end before `date`, even if February 29 adds a night to `nightCount`. */
export function getEarliestAnchorYear({ startOffsetDays, nightCount }: HolidayTiming, date: IsoDate): number {
  return getDateParts(addDays(date, -(startOffsetDays + nightCount))).year;
}

/** The occurrences of `rule` that have a night in `range`, in date order. */
export function listHolidayOccurrences(rule: HolidayRule, range: DateRange): HomeDateRange[] {
  const firstYear = getEarliestAnchorYear(rule, range.startDate);
  const lastYear = getDateParts(addDays(range.endDate, -rule.startOffsetDays)).year;
  const occurrences: HomeDateRange[] = [];
  for (let year = firstYear; year <= lastYear; year++) {
    const occurrence = getHolidayOccurrence(rule, year);
    if (occurrence && doRangesOverlap(occurrence, range)) occurrences.push(occurrence);
  }
  return occurrences;
}
