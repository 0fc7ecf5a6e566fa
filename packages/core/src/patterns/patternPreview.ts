import { addDays, getIsoWeekday, getIsoWeekNumber, getStartOfWeek } from "../dates/isoDate";
import { listScheduleDays, type ScheduleDay } from "../schedule/scheduleDays";
import { ISO_WEEKDAYS, type IsoDate, type IsoWeekday } from "../schemas/primitives";
import type { Pattern } from "../schemas/schedule";
import { buildPreviewPattern } from "./buildPattern";
import type { PatternDraft } from "./patternDraft";
import { getPresetCycle } from "./presetCycles";

/** The days that `patterns` give without overrides and holidays. */
export function listPatternDays(patterns: Pattern[], startDate: IsoDate, dayCount: number): ScheduleDay[] {
  return listScheduleDays({ patterns, overrides: [], holidayRules: [] }, startDate, dayCount);
}

/** The weekdays on which the draft has a switch or a switch time of their own. */
export function listSwitchWeekdays(draft: PatternDraft): IsoWeekday[] {
  // After seven periods, each day of a cycle has fallen on every weekday that it can reach.
  const days = listPatternDays([buildPreviewPattern(draft)], draft.startDate, getPresetCycle(draft).length * 7);
  const weekdays = new Set(days.filter((day) => day.switchTime !== null).map((day) => getIsoWeekday(day.date)));
  for (const { weekday } of draft.weekdaySwitchTimes ?? []) weekdays.add(weekday);
  return ISO_WEEKDAYS.filter((weekday) => weekdays.has(weekday));
}

/** The Monday of the next ISO week 53, counting one whose following week 1 contains `date`. */
export function findConsecutiveOddWeeks(date: IsoDate): IsoDate {
  let monday = addDays(getStartOfWeek(date, 1), -7);
  while (getIsoWeekNumber(monday) !== 53) monday = addDays(monday, 7);
  return monday;
}

/** The Monday of the first even ISO week after the week of `date`. */
export function findNextEvenWeek(date: IsoDate): IsoDate {
  let monday = addDays(getStartOfWeek(date, 1), 7);
  while (getIsoWeekNumber(monday) % 2 !== 0) monday = addDays(monday, 7);
  return monday;
}
