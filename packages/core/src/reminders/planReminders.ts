import { addDays, countDaysBetween } from "../dates/isoDate";
import {
  addMinutes,
  compareLocalDateTimes,
  toEpochMs,
  toLocalDateTime,
  type LocalDateTime,
} from "../dates/localDateTime";
import { listEventOccurrences } from "../events/eventOccurrences";
import { listScheduleDays } from "../schedule/scheduleDays";
import type { CalendarEvent } from "../schemas/event";
import type { Home, IsoDate, TimeOfDay } from "../schemas/primitives";
import type { Schedule } from "../schemas/schedule";

/** Android's limit for pending notifications. iOS allows 64. */
const MAX_PENDING_COUNT = 50;
const PRIORITY_DAYS = 30;
const HORIZON_DAYS = 365;

/** The reminder of an event without a time counts back from this time. */
export const UNTIMED_EVENT_TIME: TimeOfDay = "09:00";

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
  const candidates = [...listSwitchReminders(sources, now.date), ...listEventReminders(sources.events, now.date)]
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

function listEventReminders(events: CalendarEvent[], today: IsoDate): Reminder[] {
  return listEventOccurrences(events, { startDate: today, endDate: addDays(today, HORIZON_DAYS) }).flatMap(
    ({ event, date }) => {
      if (event.remindMinutesBefore === undefined) return [];
      const dueAt = addMinutes({ date, time: event.time ?? UNTIMED_EVENT_TIME }, -event.remindMinutesBefore);
      return [{ id: `event-${event.id}-${date}`, kind: "event", dueAt, date, event }];
    },
  );
}
