import { addMinutes, compareLocalDateTimes, type LocalDateTime } from "../dates/localDateTime";
import type { CalendarEvent } from "../schemas/event";
import type { TimeOfDay } from "../schemas/primitives";
import type { EventDraft } from "./eventDraft";

const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** The reminder of an event without a time counts back from this time. */
const UNTIMED_EVENT_TIME: TimeOfDay = "09:00";

const TIMED_REMINDER_MINUTES = [
  0,
  15,
  30,
  MINUTES_PER_HOUR,
  2 * MINUTES_PER_HOUR,
  MINUTES_PER_DAY,
  2 * MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
];
// 15 hours before `UNTIMED_EVENT_TIME` is the previous evening.
const UNTIMED_REMINDER_MINUTES = [
  0,
  2 * MINUTES_PER_HOUR,
  15 * MINUTES_PER_HOUR,
  MINUTES_PER_DAY,
  2 * MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
];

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
  if (minutes % MINUTES_PER_WEEK === 0) return { unit: "weeks", count: minutes / MINUTES_PER_WEEK };
  if (minutes % MINUTES_PER_DAY === 0) return { unit: "days", count: minutes / MINUTES_PER_DAY };
  if (minutes % MINUTES_PER_HOUR === 0) return { unit: "hours", count: minutes / MINUTES_PER_HOUR };
  return { unit: "minutes", count: minutes };
}

/** Whether the only reminder of an event that does not repeat is due at or before `now`. */
export function hasReminderPassed(draft: EventDraft, now: LocalDateTime): boolean {
  if (draft.remindMinutesBefore === undefined || draft.frequency) return false;
  return compareLocalDateTimes(getReminderDateTime(draft, draft.remindMinutesBefore), now) <= 0;
}
