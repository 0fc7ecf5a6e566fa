import { createBackup, PARENT_EMAIL } from "@test/accountScenario";
import { createCalendarData } from "@test/scenario";
import { startSignedInDevice } from "@test/startAccountStore";
import { advanceTime } from "@test/startStore";
import { createEvent } from "@two-skies/core/test";
import { describe, expect, it } from "vitest";
import { restoreFetchedBackup } from "../restore/restoreThunks";
import { restoreStarted, uploadRequested } from "./backupSlice";

async function startBackedUpDevice() {
  const device = await startSignedInDevice();
  await device.dispatch(uploadRequested());
  return device;
}

async function relaunchAndBackUp(previousDevice) {
  previousDevice.services.storage.failsToWrite = false;
  const device = await previousDevice.relaunchApp();
  await device.dispatch(uploadRequested());
  return device;
}

describe("a backup of a change that the device failed to store", () => {
  async function backUpUnstoredEvent() {
    const device = await startBackedUpDevice();
    device.services.storage.failsToWrite = true;
    await device.addEvent("swim");
    await device.dispatch(uploadRequested());
    return device;
  }

  it("is not replaced by the older calendar of the next launch", async () => {
    const device = await relaunchAndBackUp(await backUpUnstoredEvent());

    expect(device.listBackupEventIds()).toEqual(["swim"]);
    expect(device.getStatus()).toBe("conflict");
  });

  it.each([
    ["still fail", true],
    ["succeed again", false],
  ])("is followed by the next backup when writes %s", async (_description, failsToWrite) => {
    const device = await backUpUnstoredEvent();

    device.services.storage.failsToWrite = failsToWrite;
    await device.addEvent("dentist");
    await advanceTime(60_000);

    expect(device.listBackupEventIds()).toEqual(["swim", "dentist"]);
  });
});

it("keeps another device's backup after a restore that the device failed to store", async () => {
  const device = await startBackedUpDevice();
  const payload = createCalendarData({ events: [createEvent({ id: "swim" })] });
  device.server.backups.set(PARENT_EMAIL, createBackup({ payload, deviceId: "device-2" }));
  await device.dispatch(restoreStarted());
  device.services.storage.failsToWrite = true;
  await device.dispatch(restoreFetchedBackup());

  await relaunchAndBackUp(device);

  expect(device.listBackupEventIds()).toEqual(["swim"]);
});

it("keeps a backed-up check-in whose write was the first to fail", async () => {
  const device = await startBackedUpDevice();
  await device.setForeground(false);
  device.services.storage.failsToWrite = true;
  device.services.clock.setLocalTime("2027-01-16T09:00");
  await device.setForeground(true);
  device.services.clock.setLocalTime("2027-01-17T09:00");

  await relaunchAndBackUp(device);

  const { checkIns } = device.server.backups.get(PARENT_EMAIL).payload.stickers;
  expect(checkIns.map(({ date }) => date)).toEqual(["2027-01-15", "2027-01-16"]);
});

it("keeps another device's backup that has the updatedAt of an upload that never arrived", async () => {
  const device = await startBackedUpDevice();
  device.services.storage.failsToWrite = true;
  device.backend.errors = { putBackup: { reason: "serverError" } };
  await device.dispatch(uploadRequested());
  const updatedAt = device.getState().device.account.lastSentUpdatedAt;
  device.server.backups.set(PARENT_EMAIL, createBackup({ updatedAt, deviceId: "device-2" }));
  device.backend.errors = {};

  await device.dispatch(uploadRequested());

  expect(device.server.backups.get(PARENT_EMAIL).deviceId).toBe("device-2");
});
