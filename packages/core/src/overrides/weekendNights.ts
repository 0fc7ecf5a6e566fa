import type { DateRange } from "../dates/dateRange";
import { addDays, getStartOfWeek } from "../dates/isoDate";
import { getPatternForDate, getPatternHome } from "../schedule/patternHome";
import type { IsoDate } from "../schemas/primitives";
import type { Pattern } from "../schemas/schedule";

const SUNDAY = 7;

/**
 * The nights from `today` on of the coming weekend, `weekOffset` weeks later. They are Friday and Saturday, and also
 * Sunday if the pattern's stay ends on Monday, because a swap would otherwise leave that one night behind.
 */
export function getWeekendNights(patterns: Pattern[], today: IsoDate, weekOffset: number): DateRange {
  const friday = addDays(getStartOfWeek(today, SUNDAY), 5 + 7 * weekOffset);
  const [saturdayHome, sundayHome, mondayHome] = [1, 2, 3]
    .map((dayOffset) => addDays(friday, dayOffset))
    .map((date) => getPatternHome(getPatternForDate(patterns, date), date));
  const includesSunday = saturdayHome === sundayHome && sundayHome !== mondayHome;
  return { startDate: friday > today ? friday : today, endDate: addDays(friday, includesSunday ? 2 : 1) };
}
