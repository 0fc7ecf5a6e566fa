import { PARENT_EMAIL } from "@test/accountScenario";
import { HOUR_MS } from "@test/durations";
import {
  calendarDataSchema,
  countDaysBetween,
  deviceStateSchema,
  EMPTY_CALENDAR_DATA,
  EMPTY_DEVICE_STATE,
} from "@two-skies/core";
import { expect } from "vitest";
import { selectBackupStatus } from "@/account/backup/backupSelectors";
import { STORAGE_KEY } from "@/storage/storageKey";
import { selectWriteError } from "@/storage/storageSlice";
import { selectTodayStatus } from "@/schedule/todaySelectors";
import { describeData, describeModel } from "./calendarModel";
import type { Run } from "./Command";
import { listExpectedReminders } from "./reminderModel";
import { getExpectedHome, listSwitchDates } from "./scheduleModel";

function expectEqualCalendars(data, calendarModel, name: string) {
  expect(describeData(data), name).toBe(describeModel(calendarModel));
}

/** The model keys check-ins by date and never removes a pack, so a second check-in or a locked pack fails here. */
export function checkMemory({ model, device }: Run) {
  expectEqualCalendars(device.getState().calendar, model.calendar, "calendar in memory");
}

/** A change is acknowledged once no write is running and the app shows no write error. */
export function checkStorage({ model, device }: Run) {
  if (!device.storage.isWriting && selectWriteError(device.getState()) === null) {
    model.stored = { calendar: structuredClone(model.calendar), mayUpload: model.mayUpload };
  }
  const json = device.storage.values.get(STORAGE_KEY);
  const stored = json ? JSON.parse(json) : { calendar: EMPTY_CALENDAR_DATA, device: EMPTY_DEVICE_STATE };
  expect(deviceStateSchema.safeParse(stored.device).error, "parse error of the stored device state").toBeUndefined();
  expectEqualCalendars(calendarDataSchema.parse(stored.calendar), model.stored.calendar, "stored calendar");
}

/** The backup changes only with the parent's approval, and only to the calendar from before or after the step. */
export function checkCloud({ model, device }: Run, previousCalendar) {
  const backup = device.backend.server.backups.get(PARENT_EMAIL);
  if (!backup) return;
  const description = describeData(calendarDataSchema.parse(backup.payload));
  const isBackedUp = (calendar) => calendar !== null && describeModel(calendar) === description;

  if (!isBackedUp(model.cloudCalendar)) {
    expect(model.mayUpload, "permission to replace the backup").toBe(true);
    model.cloudCalendar = structuredClone(isBackedUp(previousCalendar) ? previousCalendar : model.calendar);
    expect(description, "uploaded calendar").toBe(describeModel(model.cloudCalendar));
    // A relaunch would now return to a calendar that is older than the backup.
    if (!isBackedUp(model.stored.calendar)) model.stored.mayUpload = false;
  }
  if (model.mayUpload && selectBackupStatus(device.getState()) === "upToDate") {
    expect(description, "backup that is shown as up to date").toBe(describeModel(model.calendar));
  }
}

export function checkToday({ model: { calendar }, device }: Run) {
  const today = device.getToday();
  const [switchDate] = listSwitchDates(calendar, today, 1);
  const { day, nextSwitch } = selectTodayStatus(device.getState());

  expect({ date: day.date, home: day.home, daysUntilSwitch: nextSwitch?.daysUntilSwitch }, "Today").toEqual({
    date: today,
    home: getExpectedHome(calendar, today),
    daysUntilSwitch: switchDate && countDaysBetween(today, switchDate),
  });
}

export async function checkReminders({ model: { calendar }, device }: Run) {
  // The fake delivers nothing, and the app leaves a reminder of the last hour for Android to deliver.
  const nowMs = device.clock.getEpochMs();
  const listed = await device.notifier.listScheduled();
  const pending = listed.filter(({ at }) => at > nowMs || at <= nowMs - HOUR_MS);
  const canRemind = calendar.profile !== null && device.notifier.status === "granted";

  expect(pending.map(({ at, id }) => `${device.formatLocalTime(at)} ${id}`).sort(), "pending reminders").toEqual(
    canRemind ? listExpectedReminders(calendar, device.getLocalTime()) : [],
  );
  expect(
    listed.filter(({ isSilent }) => isSilent !== calendar.profile.muted),
    "reminders that ignore the mute setting",
  ).toEqual([]);
}
