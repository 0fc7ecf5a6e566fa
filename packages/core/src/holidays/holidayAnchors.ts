import { fromDateParts, getDateParts, getIsoWeekday } from "../dates/isoDate";
import type { IsoDate } from "../schemas/primitives";
import type { HolidayAnchor } from "../schemas/schedule";

/** -1 is the last. */
export const WEEKDAY_ORDINALS = [1, 2, 3, 4, -1] as const;

const LEAP_YEAR = 2028;

/** A date for a month and day that belong to no year. It is in a leap year, so that February 29 exists. */
export function getLeapYearDate(month: number, day: number): IsoDate {
  return fromDateParts({ year: LEAP_YEAR, month, day });
}

/** The anchor of `kind` that falls on `date`. Easter does not depend on `date`. */
export function createHolidayAnchor(kind: HolidayAnchor["kind"], date: IsoDate): HolidayAnchor {
  const { month, day } = getDateParts(date);
  switch (kind) {
    case "fixed_date":
      return { kind, month, day };
    case "nth_weekday": {
      const ordinal = WEEKDAY_ORDINALS.find((candidate) => candidate === Math.ceil(day / 7)) ?? -1;
      return { kind, month, weekday: getIsoWeekday(date), ordinal };
    }
    case "easter":
      return { kind, calendar: "western" };
  }
}

export function areAnchorsEqual(first: HolidayAnchor, second: HolidayAnchor): boolean {
  const secondFields: Record<string, unknown> = second;
  return Object.entries(first).every(([name, value]) => secondFields[name] === value);
}
