import { compareStrings } from "../compareStrings";
import { addDays } from "../dates/isoDate";
import { listHolidayOccurrences, type HomeDateRange } from "../schedule/holidayOccurrences";
import type { IsoDate } from "../schemas/primitives";
import type { HolidayRule } from "../schemas/schedule";

/** A rule can apply in every other year only, and Easter moves by up to five weeks. */
const MAX_DAYS_BETWEEN_OCCURRENCES = 2 * 366 + 35;
const LATEST_DATE = "9999-12-31";

/** The next `count` occurrences of `rule`, including one that is in progress on `today`. */
export function listNextHolidayOccurrences(rule: HolidayRule, today: IsoDate, count: number): HomeDateRange[] {
  const startDate = rule.effectiveDate > today ? rule.effectiveDate : today;
  const endDate = addDays(startDate, count * MAX_DAYS_BETWEEN_OCCURRENCES);
  return listHolidayOccurrences(rule, { startDate, endDate }).slice(0, count);
}

/** `occurrence` is undefined for a rule that leaves every year to the pattern. */
export type UpcomingHoliday = { rule: HolidayRule; occurrence: HomeDateRange | undefined };

/** Each rule with its next occurrence, the soonest first. */
export function listUpcomingHolidays(rules: HolidayRule[], today: IsoDate): UpcomingHoliday[] {
  return rules
    .map((rule) => ({ rule, occurrence: listNextHolidayOccurrences(rule, today, 1)[0] }))
    .sort((first, second) =>
      compareStrings(first.occurrence?.startDate ?? LATEST_DATE, second.occurrence?.startDate ?? LATEST_DATE),
    );
}
