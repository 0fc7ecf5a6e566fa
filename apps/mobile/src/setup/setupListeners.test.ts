import { createFakeNotifier } from "@test/fakes/createFakeNotifier";
import { createCalendarData } from "@test/scenario";
import { startStore } from "@test/startStore";
import { EMPTY_CALENDAR_DATA } from "@two-skies/core";
import { createEvent } from "@two-skies/core/test";
import { describe, expect, it } from "vitest";
import { backupRestored } from "@/store/appEvents";
import { selectIsReminderStepPending } from "./setupSlice";

const settings = { ...EMPTY_CALENDAR_DATA.settings, switchReminderOn: false };

async function restoreBackup({ calendar = {}, permissionStatus = "undetermined", scenario = { storedJson: null } }) {
  const { store } = await startStore({ ...scenario, services: { notifier: createFakeNotifier(permissionStatus) } });
  store.dispatch(backupRestored(createCalendarData(calendar)));
  return store.getState();
}

describe("the reminder step after a restore", () => {
  it.each([
    ["the switch reminder is on", {}],
    ["only an event has a reminder", { calendar: { settings, events: [createEvent({ remindMinutesBefore: 0 })] } }],
    ["Android has never been asked", { permissionStatus: "deniedOrUndetermined" }],
  ])("is shown when %s", async (_condition, options) => {
    expect(selectIsReminderStepPending(await restoreBackup(options))).toBe(true);
  });

  it.each([
    ["the calendar has no reminder", { calendar: { settings, events: [createEvent()] } }],
    ["permission is granted", { permissionStatus: "granted" }],
    ["permission is denied", { permissionStatus: "denied" }],
    ["setup is already finished", { scenario: {} }],
  ])("is skipped when %s", async (_condition, options) => {
    expect(selectIsReminderStepPending(await restoreBackup(options))).toBe(false);
  });
});
