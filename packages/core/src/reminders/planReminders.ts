import { addDays, countDaysBetween } from "../dates/isoDate";
import { compareLocalDateTimes, toEpochMs, toLocalDateTime, type LocalDateTime } from "../dates/localDateTime";
import { listEventOccurrences } from "../events/eventOccurrences";
import { getReminderDateTime, MINUTES_PER_DAY } from "../events/eventReminder";
import { listScheduleDays } from "../schedule/scheduleDays";
import type { CalendarEvent } from "../schemas/event";
import type { Home, IsoDate, TimeOfDay } from "../schemas/primitives";
import type { Schedule } from "../schemas/schedule";

/** Android's limit for pending notifications. iOS allows 64. */
const MAX_PENDING_COUNT = 50;
const PRIORITY_DAYS = 30;
const HORIZON_DAYS = 365;
const SHORT_SEARCH_DAY_COUNTS = [14, 60];

type Reminder = { id: string; dueAt: LocalDateTime; date: IsoDate } & (
  { kind: "switch"; home: Home; switchTime: TimeOfDay } | { kind: "event"; event: CalendarEvent }
);

export type PlannedReminder = Reminder & { dueEpochMs: number };

export type ReminderSources = {
  schedule: Schedule;
  events: CalendarEvent[];
  /** Null when the switch reminder is off. */
  switchReminderTime: TimeOfDay | null;
  timeZone: string;
};

/**
 * The reminders that should be pending at `epochMs`, in time order. The switches of the next 30 days are always
 * included, and the nearest events and later switches fill what is left of the limit.
 */
export function planReminders(sources: ReminderSources, epochMs: number): PlannedReminder[] {
  const now = toLocalDateTime(epochMs, sources.timeZone);
  const candidates = [...listSwitchReminders(sources, now.date), ...listNearestEventReminders(sources.events, now.date)]
    .filter((reminder) => compareLocalDateTimes(reminder.dueAt, now) > 0)
    .sort((first, second) => compareLocalDateTimes(first.dueAt, second.dueAt));
  const hasPriority = ({ kind, date }: Reminder): boolean =>
    kind === "switch" && countDaysBetween(now.date, date) <= PRIORITY_DAYS;

  return (
    [...candidates.filter(hasPriority), ...candidates.filter((reminder) => !hasPriority(reminder))]
      .slice(0, MAX_PENDING_COUNT)
      .map((reminder) => ({ ...reminder, dueEpochMs: toEpochMs(reminder.dueAt, sources.timeZone) }))
      // In the hour that repeats when daylight saving ends, a later wall-clock time can be an earlier instant.
      .filter((reminder) => reminder.dueEpochMs > epochMs)
      .sort((first, second) => first.dueEpochMs - second.dueEpochMs)
  );
}

function listSwitchReminders({ schedule, switchReminderTime }: ReminderSources, today: IsoDate): Reminder[] {
  if (switchReminderTime === null || schedule.patterns.length === 0) return [];
  return listScheduleDays(schedule, addDays(today, 1), HORIZON_DAYS).flatMap(({ date, home, switchTime }) => {
    if (switchTime === null) return [];
    const dueAt = { date: addDays(date, -1), time: switchReminderTime };
    return [{ id: `switch-${date}`, kind: "switch", dueAt, date, home, switchTime }];
  });
}

/** Stops at a shorter range if that fills the limit, so that many weekly events are not expanded over a year. */
function listNearestEventReminders(events: CalendarEvent[], today: IsoDate): Reminder[] {
  const maxMinutesBefore = Math.max(0, ...events.map((event) => event.remindMinutesBefore ?? 0));
  for (const dayCount of SHORT_SEARCH_DAY_COUNTS) {
    const reminders = listEventReminders(events, today, dayCount);
    // No occurrence after the range has a reminder that is due by this date.
    const lastCompleteDate = addDays(today, dayCount - Math.ceil(maxMinutesBefore / MINUTES_PER_DAY));
    const earliestReminders = reminders.filter(({ dueAt }) => dueAt.date > today && dueAt.date <= lastCompleteDate);
    if (earliestReminders.length >= MAX_PENDING_COUNT) return reminders;
  }
  return listEventReminders(events, today, HORIZON_DAYS);
}

function listEventReminders(events: CalendarEvent[], today: IsoDate, dayCount: number): Reminder[] {
  return listEventOccurrences(events, { startDate: today, endDate: addDays(today, dayCount) }).flatMap(
    ({ event, date }) => {
      if (event.remindMinutesBefore === undefined) return [];
      const dueAt = getReminderDateTime({ date, time: event.time }, event.remindMinutesBefore);
      return [{ id: `event-${event.id}-${date}`, kind: "event", dueAt, date, event }];
    },
  );
}
