import { addMinutes, compareLocalDateTimes, type LocalDateTime } from "../dates/localDateTime";
import { UNTIMED_EVENT_TIME } from "../reminders/planReminders";
import type { CalendarEvent } from "../schemas/event";
import type { EventDraft } from "./eventDraft";

const HOUR = 60;
const DAY = 24 * HOUR;
const WEEK = 7 * DAY;

const TIMED_REMINDER_MINUTES = [0, 15, 30, HOUR, 2 * HOUR, DAY, 2 * DAY, WEEK];
// 15 hours before `UNTIMED_EVENT_TIME` is the previous evening.
const UNTIMED_REMINDER_MINUTES = [0, 2 * HOUR, 15 * HOUR, DAY, 2 * DAY, WEEK];

/** The options for `remindMinutesBefore`. The current value remains one when `time` is set or cleared. */
export function listReminderMinutes({
  time,
  remindMinutesBefore,
}: Pick<CalendarEvent, "time" | "remindMinutesBefore">): number[] {
  const minutes = time === undefined ? UNTIMED_REMINDER_MINUTES : TIMED_REMINDER_MINUTES;
  return [...new Set([...minutes, remindMinutesBefore ?? 0])].sort((first, second) => first - second);
}

export function getReminderDateTime(
  { date, time }: Pick<CalendarEvent, "date" | "time">,
  minutesBefore: number,
): LocalDateTime {
  return addMinutes({ date, time: time ?? UNTIMED_EVENT_TIME }, -minutesBefore);
}

/** `minutes` in the largest unit that divides it. */
export function toLargestTimeUnit(minutes: number): { unit: "weeks" | "days" | "hours" | "minutes"; count: number } {
  if (minutes % WEEK === 0) return { unit: "weeks", count: minutes / WEEK };
  if (minutes % DAY === 0) return { unit: "days", count: minutes / DAY };
  if (minutes % HOUR === 0) return { unit: "hours", count: minutes / HOUR };
  return { unit: "minutes", count: minutes };
}

/** Whether the only reminder of an event that does not repeat is due at or before `now`. */
export function hasReminderPassed(draft: EventDraft, now: LocalDateTime): boolean {
  if (draft.remindMinutesBefore === undefined || draft.frequency) return false;
  return compareLocalDateTimes(getReminderDateTime(draft, draft.remindMinutesBefore), now) <= 0;
}
