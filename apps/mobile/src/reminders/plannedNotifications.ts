import { createSelector } from "@reduxjs/toolkit";
import { planReminders, type PlannedReminder, type TimeOfDay } from "@two-skies/core";
import { selectTimeZone } from "@/clock/clockSlice";
import { selectEvents } from "@/events/eventsSlice";
import { i18n } from "@/i18n/i18n";
import { selectDateFormatter } from "@/locale/localeSelectors";
import { selectHomeNames, selectIsMuted } from "@/profile/profileSelectors";
import { selectSchedule } from "@/schedule/scheduleSelectors";
import type { ScheduledNotification } from "@/services/Notifier";
import { selectSettings } from "@/settings/settingsSlice";
import type { RootState } from "@/store/types";
import { areNotificationsEqual } from "./reconcileNotifier";

/** How late Android may deliver an inexact alarm. */
const DELIVERY_WINDOW_MS = 3_600_000;

/** Null when the switch reminder is off. */
export function selectSwitchReminderTime(state: RootState): TimeOfDay | null {
  const { switchReminderOn, switchReminderTime } = selectSettings(state);
  return switchReminderOn ? switchReminderTime : null;
}

export function selectUsesReminders(state: RootState): boolean {
  const hasEventReminder = selectEvents(state).some((event) => event.remindMinutesBefore !== undefined);
  return selectSettings(state).switchReminderOn || hasEventReminder;
}

/** Everything that the notifications depend on. `dateFormatter` changes with the language and with the date. */
export const selectNotificationSources = createSelector(
  [
    selectSchedule,
    selectEvents,
    selectSwitchReminderTime,
    selectTimeZone,
    selectHomeNames,
    selectIsMuted,
    selectDateFormatter,
  ],
  (schedule, events, switchReminderTime, timeZone, homeNames, isMuted, dateFormatter) => ({
    schedule,
    events,
    switchReminderTime,
    timeZone,
    homeNames,
    isMuted,
    dateFormatter,
  }),
);

type NotificationSources = ReturnType<typeof selectNotificationSources>;

export function planNotifications(sources: NotificationSources, epochMs: number): ScheduledNotification[] {
  return planReminders(sources, epochMs).map((reminder) => ({
    id: reminder.id,
    at: new Date(reminder.dueEpochMs),
    isSilent: sources.isMuted,
    ...describeReminder(reminder, sources),
  }));
}

/** True for a notification that has just become due and is still correct for `sources`. */
export function isAwaitingDelivery(
  notification: ScheduledNotification,
  sources: NotificationSources,
  epochMs: number,
): boolean {
  const overdueMs = epochMs - notification.at.getTime();
  if (overdueMs < 0 || overdueMs >= DELIVERY_WINDOW_MS) return false;
  const plannedBeforeDue = planNotifications(sources, notification.at.getTime() - 1);
  return plannedBeforeDue.some((planned) => areNotificationsEqual(planned, notification));
}

/** The text names the day and never says "tomorrow", because an overdue alarm fires after a reboot. */
function describeReminder(
  reminder: PlannedReminder,
  { homeNames, dateFormatter }: NotificationSources,
): { title: string; body: string } {
  const { formatDate, formatTime } = dateFormatter;
  if (reminder.kind === "switch") {
    return {
      title: i18n.t("reminders.notification.switchTitle", { date: formatDate(reminder.date, "long") }),
      body: i18n.t("reminders.notification.switchBody", {
        home: homeNames[reminder.home],
        time: formatTime(reminder.switchTime),
      }),
    };
  }
  const { title, time } = reminder.event;
  const date = formatDate(reminder.date, "long");
  return { title, body: time ? i18n.t("reminders.dateWithTime", { date, time: formatTime(time) }) : date };
}
