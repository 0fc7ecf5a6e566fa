import { createFakeNotifier } from "@test/fakes/createFakeNotifier";
import { advanceTime, startStore } from "@test/startStore";
import { createEvent, createHolidayRule, createOverride, createPattern } from "@two-skies/core/test";
import { describe, expect, it, vi } from "vitest";
import { eventDeleted } from "@/events/eventsSlice";
import { overrideSaved } from "@/overrides/overridesSlice";
import { muteToggled } from "@/profile/profileSlice";
import { resetAllData } from "@/settings/resetAllData";
import { settingsChanged } from "@/settings/settingsSlice";
import { selectHasNotifierFailed, selectPermissionStatus } from "./remindersSlice";
import { requestNotificationPermission } from "./reminderThunks";

const listPendingIds = async ({ notifier }) => (await notifier.listScheduled()).map(({ id }) => id);

async function findPending({ notifier }, id = "switch-2027-01-18") {
  return (await notifier.listScheduled()).find((notification) => notification.id === id);
}

it("names the day, the home and the time of a switch", async () => {
  const { services } = await startStore();

  expect(await findPending(services)).toMatchObject({
    at: new Date("2027-01-17T19:00-05:00"),
    title: "Switch on Monday, January 18",
    body: expect.stringMatching(/^To Dad's house at 5:00\sPM$/),
  });
});

it("uses the start time of a holiday", async () => {
  const holidayRules = [createHolidayRule({ anchor: { kind: "fixed_date", month: 1, day: 17 }, startTime: "10:00" })];

  const { services } = await startStore({ calendar: { holidayRules } });

  expect((await findPending(services, "switch-2027-01-17")).body).toMatch(/10:00\sAM$/);
});

it("rewrites the reminders when the language changes", async () => {
  const { store, services } = await startStore();

  store.dispatch(settingsChanged({ language: "de" }));
  await advanceTime();

  expect((await findPending(services)).title).toBe("Wechsel am Montag, 18. Januar");
});

it("silences the reminders on mute", async () => {
  const { store, services } = await startStore();

  store.dispatch(muteToggled());
  await advanceTime();

  expect((await findPending(services)).isSilent).toBe(true);
});

it("moves the reminders when the time zone changes", async () => {
  const { services } = await startStore();

  services.clock.timeZone = "America/Los_Angeles";
  await advanceTime(60_000);

  expect((await findPending(services)).at).toEqual(new Date("2027-01-17T19:00-08:00"));
});

it("schedules the following 30 days when opened after 200 days", async () => {
  const { services, relaunchStore } = await startStore({ calendar: { patterns: [createPattern()] } });

  services.clock.setLocalTime("2027-08-03T09:00");
  await relaunchStore();

  expect((await listPendingIds(services)).sort().slice(0, 4)).toEqual([
    "switch-2027-08-09",
    "switch-2027-08-16",
    "switch-2027-08-23",
    "switch-2027-08-30",
  ]);
});

it("cancels the reminder of a switch that an override removes", async () => {
  const { store, services } = await startStore();

  store.dispatch(overrideSaved(createOverride({ startDate: "2027-01-18", endDate: "2027-01-19", home: "A" })));
  await advanceTime();

  expect((await listPendingIds(services)).sort()[0]).toBe("switch-2027-01-22");
});

it("cancels the reminder of a deleted event", async () => {
  const { store, services } = await startStore({
    calendar: { events: [createEvent({ date: "2027-01-16", remindMinutesBefore: 0 })] },
  });
  expect(await listPendingIds(services)).toContain("event-event-1-2027-01-16");

  store.dispatch(eventDeleted("event-1"));
  await advanceTime();

  expect(await listPendingIds(services)).not.toContain("event-event-1-2027-01-16");
});

describe("a reminder that was due at 19:00 and is not yet delivered", () => {
  async function resumeAt(time) {
    const { store, services } = await startStore({ localTime: "2027-01-17T18:00" });
    services.clock.setLocalTime(`2027-01-17T${time}`);
    services.lifecycle.setForeground(true);
    await advanceTime();
    return { store, services };
  }

  it("stays pending at 19:05", async () => {
    const { services } = await resumeAt("19:05");

    expect(await listPendingIds(services)).toContain("switch-2027-01-18");
  });

  it("is cancelled at 20:05", async () => {
    const { services } = await resumeAt("20:05");

    expect(await listPendingIds(services)).not.toContain("switch-2027-01-18");
  });

  it("is cancelled when an override removes its switch", async () => {
    const { store, services } = await resumeAt("19:05");

    store.dispatch(overrideSaved(createOverride({ startDate: "2027-01-18", endDate: "2027-01-19", home: "A" })));
    await advanceTime();

    expect(await listPendingIds(services)).not.toContain("switch-2027-01-18");
  });

  it("is cancelled on mute, because it would chime", async () => {
    const { store, services } = await resumeAt("19:05");

    store.dispatch(muteToggled());
    await advanceTime();

    expect(await listPendingIds(services)).not.toContain("switch-2027-01-18");
  });

  it("is cancelled by a reset", async () => {
    const { store, services } = await resumeAt("19:05");

    await store.dispatch(resetAllData());

    expect(await listPendingIds(services)).toEqual([]);
  });
});

it("schedules nothing again on foreground when nothing changed", async () => {
  const { services } = await startStore();
  const schedule = vi.spyOn(services.notifier, "schedule");

  services.lifecycle.setForeground(true);
  await advanceTime();

  expect(schedule).not.toHaveBeenCalled();
});

it("schedules every reminder again on launch", async () => {
  const { services, relaunchStore } = await startStore();
  const schedule = vi.spyOn(services.notifier, "schedule");

  await relaunchStore();

  expect(schedule).toHaveBeenCalledTimes(50);
});

it("keeps the pending reminders while the stored data is unreadable", async () => {
  const { services, relaunchStore } = await startStore();

  services.storage.failsToRead = true;
  await relaunchStore();

  expect(await listPendingIds(services)).toHaveLength(50);
});

it("reports a reminder that could not be scheduled", async () => {
  const notifier = createFakeNotifier("granted");
  vi.spyOn(notifier, "schedule").mockRejectedValue(new Error("native error"));

  const { store } = await startStore({ services: { notifier } });

  expect(selectHasNotifierFailed(store.getState())).toBe(true);
});

it("treats Android's denial as undetermined before the first request", async () => {
  const { store } = await startStore({ services: { notifier: createFakeNotifier("deniedOrUndetermined") } });

  expect(selectPermissionStatus(store.getState())).toBe("undetermined");
});

it("treats Android's denial as denied after a request and a relaunch", async () => {
  const firstLaunch = await startStore({ services: { notifier: createFakeNotifier("deniedOrUndetermined") } });
  await firstLaunch.store.dispatch(requestNotificationPermission());
  await advanceTime();

  const { store } = await firstLaunch.relaunchStore();

  expect(selectPermissionStatus(store.getState())).toBe("denied");
});
