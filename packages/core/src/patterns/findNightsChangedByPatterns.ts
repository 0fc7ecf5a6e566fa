import { addDays, countDaysBetween } from "../dates/isoDate";
import type { ChangedNight } from "../overrides/changedNights";
import { getPatternForDate, getPatternHome } from "../schedule/patternHome";
import { getScheduleDay } from "../schedule/scheduleDays";
import type { IsoDate } from "../schemas/primitives";
import type { Pattern, Schedule } from "../schemas/schedule";

/** How far the search goes beyond today and the outermost start date. The calendar shows 24 months ahead. */
const SEARCH_MARGIN_DAYS = 762;

type Search = { today: IsoDate; direction: "past" | "future"; maxCount: number };

/**
 * The nights that move to the other home when `nextPatterns` replace those of `schedule`, nearest to `today` first.
 * The future includes tonight. A night under an override or a holiday does not move.
 */
export function findNightsChangedByPatterns(
  schedule: Schedule,
  nextPatterns: Pattern[],
  search: Search,
): ChangedNight[] {
  const step = search.direction === "past" ? -1 : 1;
  const firstDate = search.direction === "past" ? addDays(search.today, -1) : search.today;
  const startDistances = [...schedule.patterns, ...nextPatterns].map(
    ({ startDate }) => countDaysBetween(firstDate, startDate) * step,
  );
  const maxDistance = Math.max(0, ...startDistances) + SEARCH_MARGIN_DAYS;

  const nights: ChangedNight[] = [];
  for (let distance = 0; distance <= maxDistance && nights.length < search.maxCount; distance++) {
    const date = addDays(firstDate, distance * step);
    const home = getPatternHome(getPatternForDate(nextPatterns, date), date);
    const previousHome = getPatternHome(getPatternForDate(schedule.patterns, date), date);
    if (home !== previousHome && getScheduleDay(schedule, date).exception === null) nights.push({ date, home });
  }
  return nights;
}
