import { compareStrings } from "../compareStrings";
import type { DateRange } from "../dates/dateRange";
import { addDays } from "../dates/isoDate";
import type { HomeDateRange } from "../schedule/holidayOccurrences";
import { listScheduleDays } from "../schedule/scheduleDays";
import type { Home, IsoDate } from "../schemas/primitives";
import type { Schedule } from "../schemas/schedule";
import { countNights } from "./nightRange";

export type ChangedNight = { date: IsoDate; home: Home };

/** The nights in `ranges` whose home differs between the schedules, in date order, each with its home in `after`. */
export function listChangedNights(before: Schedule, after: Schedule, ranges: DateRange[]): ChangedNight[] {
  const previousHomes = mapHomesByDate(before, ranges);
  return [...mapHomesByDate(after, ranges)]
    .map(([date, home]) => ({ date, home }))
    .filter(({ date, home }) => home !== previousHomes.get(date))
    .sort((first, second) => compareStrings(first.date, second.date));
}

/** Joins consecutive nights at one home. `nights` must be in date order. */
export function mergeNights(nights: ChangedNight[]): HomeDateRange[] {
  const ranges: HomeDateRange[] = [];
  for (const { date, home } of nights) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.home === home && addDays(lastRange.endDate, 1) === date) lastRange.endDate = date;
    else ranges.push({ startDate: date, endDate: date, home });
  }
  return ranges;
}

function mapHomesByDate(schedule: Schedule, ranges: DateRange[]): Map<IsoDate, Home> {
  const days = ranges.flatMap((range) => listScheduleDays(schedule, range.startDate, countNights(range)));
  return new Map(days.map(({ date, home }) => [date, home]));
}
