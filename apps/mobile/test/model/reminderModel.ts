import { addDays } from "@two-skies/core";
import { listSwitchDates } from "./scheduleModel";

const MAX_PENDING_COUNT = 50;

/** Lines such as "2027-01-17T19:00 switch-2027-01-18", in time order. */
export function listExpectedReminders(calendar, localTime: string) {
  const today = localTime.slice(0, 10);
  const lastDate = addDays(today, 365);
  const eventReminders = calendar.events.flatMap(listEventReminders).filter(({ date }) => date <= lastDate);
  return [...listSwitchReminders(calendar, today), ...eventReminders]
    .filter(({ dueAt }) => dueAt > localTime)
    .sort((first, second) => second.priority - first.priority || first.dueAt.localeCompare(second.dueAt))
    .slice(0, MAX_PENDING_COUNT)
    .map(({ dueAt, id }) => `${dueAt} ${id}`)
    .sort();
}

function listSwitchReminders(calendar, today: string) {
  const { switchReminderOn, switchReminderTime } = calendar.settings;
  if (!switchReminderOn) return [];
  const lastPriorityDate = addDays(today, 30);
  // One more than the limit, because the reminder of tomorrow's switch can be past.
  return listSwitchDates(calendar, today, MAX_PENDING_COUNT + 1).map((date) => ({
    id: `switch-${date}`,
    dueAt: `${addDays(date, -1)}T${switchReminderTime}`,
    priority: date <= lastPriorityDate ? 1 : 0,
  }));
}

/** A model event occurs once, or weekly until `endDate`. */
function listEventReminders({ id, date: firstDate, endDate = firstDate, time = "09:00", remindMinutesBefore }) {
  if (remindMinutesBefore === undefined) return [];
  const reminders = [];
  for (let date = firstDate; date <= endDate; date = addDays(date, 7)) {
    const dueAt = new Date(Date.parse(`${date}T${time}Z`) - remindMinutesBefore * 60_000).toISOString().slice(0, 16);
    reminders.push({ id: `event-${id}-${date}`, date, dueAt, priority: 0 });
  }
  return reminders;
}
