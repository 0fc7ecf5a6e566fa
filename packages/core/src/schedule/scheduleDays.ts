import { isDateInRange } from "../dates/dateRange";
import { addDays, getIsoWeekday, listDates } from "../dates/isoDate";
import type { Home, IsoDate, TimeOfDay } from "../schemas/primitives";
import type { Pattern, Schedule } from "../schemas/schedule";
import { getPatternForDate, getPatternHome } from "./patternHome";
import { listScheduleExceptions, type ScheduleException } from "./scheduleExceptions";

const SWITCH_SEARCH_DAYS = 365;

type Night = {
  date: IsoDate;
  /** Where the child sleeps that night. */
  home: Home;
  exception: ScheduleException | null;
};

export type ScheduleDay = Night & {
  /** Null unless `home` differs from the home of the previous night. */
  switchTime: TimeOfDay | null;
};

export type NextSwitch = { date: IsoDate; home: Home; daysUntilSwitch: number };

export function getHomeForDate(schedule: Schedule, date: IsoDate): Home {
  const exceptions = listScheduleExceptions(schedule, { startDate: date, endDate: date });
  return getNightHome(schedule.patterns, exceptions[0], date);
}

export function getScheduleDay(schedule: Schedule, date: IsoDate): ScheduleDay {
  const previousDate = addDays(date, -1);
  const exceptions = listScheduleExceptions(schedule, { startDate: previousDate, endDate: date });
  return resolveDay(schedule.patterns, exceptions, date, resolveNight(schedule.patterns, exceptions, previousDate));
}

export function listScheduleDays(schedule: Schedule, startDate: IsoDate, dayCount: number): ScheduleDay[] {
  const range = { startDate: addDays(startDate, -1), endDate: addDays(startDate, dayCount - 1) };
  const exceptions = listScheduleExceptions(schedule, range);
  const precedingNight = resolveNight(schedule.patterns, exceptions, range.startDate);
  const days: ScheduleDay[] = [];
  for (const date of listDates(startDate, dayCount)) {
    days.push(resolveDay(schedule.patterns, exceptions, date, days.at(-1) ?? precedingNight));
  }
  return days;
}

/** The first switch day after `date`, at most 365 days later. */
export function findNextSwitch(schedule: Schedule, date: IsoDate): NextSwitch | null {
  const exceptions = listScheduleExceptions(schedule, { startDate: date, endDate: addDays(date, SWITCH_SEARCH_DAYS) });
  const currentHome = resolveNight(schedule.patterns, exceptions, date).home;
  for (let daysUntilSwitch = 1; daysUntilSwitch <= SWITCH_SEARCH_DAYS; daysUntilSwitch++) {
    const night = resolveNight(schedule.patterns, exceptions, addDays(date, daysUntilSwitch));
    if (night.home !== currentHome) return { date: night.date, home: night.home, daysUntilSwitch };
  }
  return null;
}

/** True on a switch day until its switch time. */
export function isSwitchPending(today: ScheduleDay, time: TimeOfDay): boolean {
  return today.switchTime !== null && time < today.switchTime;
}

function resolveNight(patterns: Pattern[], exceptions: ScheduleException[], date: IsoDate): Night {
  const exception = exceptions.find((candidate) => isDateInRange(date, candidate));
  return { date, exception: exception ?? null, home: getNightHome(patterns, exception, date) };
}

function getNightHome(patterns: Pattern[], exception: ScheduleException | undefined, date: IsoDate): Home {
  return exception?.home ?? getPatternHome(getPatternForDate(patterns, date), date);
}

function resolveDay(
  patterns: Pattern[],
  exceptions: ScheduleException[],
  date: IsoDate,
  previousNight: Night,
): ScheduleDay {
  const night = resolveNight(patterns, exceptions, date);
  if (night.home === previousNight.home) return { ...night, switchTime: null };
  const switchTime = findExceptionSwitchTime(exceptions, previousNight, night) ?? getPatternSwitchTime(patterns, date);
  return { ...night, switchTime };
}

/** An exception also sets the time when one with the same home covers it. Among several, precedence decides. */
function findExceptionSwitchTime(
  exceptions: ScheduleException[],
  previousNight: Night,
  night: Night,
): TimeOfDay | null {
  for (const exception of exceptions) {
    const startsTonight = exception.home === night.home && exception.startDate === night.date;
    if (startsTonight && exception.startTime) return exception.startTime;
    const endedLastNight = exception.home === previousNight.home && exception.endDate === previousNight.date;
    if (endedLastNight && exception.endTime) return exception.endTime;
  }
  return null;
}

function getPatternSwitchTime(patterns: Pattern[], date: IsoDate): TimeOfDay {
  const { weekdaySwitchTimes, switchTime } = getPatternForDate(patterns, date);
  return weekdaySwitchTimes?.find(({ weekday }) => weekday === getIsoWeekday(date))?.time ?? switchTime;
}
