import { createBackup, PARENT_EMAIL } from "@test/accountScenario";
import { createCalendarData } from "@test/scenario";
import { startSignedInPhone } from "@test/startAccountStore";
import { advanceTime } from "@test/startStore";
import { createEvent } from "@two-skies/core/test";
import { describe, expect, it } from "vitest";
import { restoreStarted, uploadRequested } from "./backupSlice";
import { restoreCloudCopy } from "./restoreThunks";

async function startBackedUpPhone() {
  const phone = await startSignedInPhone();
  await phone.dispatch(uploadRequested());
  return phone;
}

async function relaunchAndBackUp(previousPhone) {
  previousPhone.services.storage.failsToWrite = false;
  const phone = await previousPhone.relaunchApp();
  await phone.dispatch(uploadRequested());
  return phone;
}

describe("a backup of a change that the device failed to store", () => {
  async function backUpUnstoredEvent() {
    const phone = await startBackedUpPhone();
    phone.services.storage.failsToWrite = true;
    await phone.addEvent("swim");
    await phone.dispatch(uploadRequested());
    return phone;
  }

  it("is not replaced by the older calendar of the next launch", async () => {
    const phone = await relaunchAndBackUp(await backUpUnstoredEvent());

    expect(phone.listCloudEventIds()).toEqual(["swim"]);
    expect(phone.getStatus()).toBe("conflict");
  });

  it.each([
    ["still fail", true],
    ["succeed again", false],
  ])("is followed by the next backup when writes %s", async (_description, failsToWrite) => {
    const phone = await backUpUnstoredEvent();

    phone.services.storage.failsToWrite = failsToWrite;
    await phone.addEvent("dentist");
    await advanceTime(60_000);

    expect(phone.listCloudEventIds()).toEqual(["swim", "dentist"]);
  });
});

it("keeps another phone's backup after a restore that the device failed to store", async () => {
  const phone = await startBackedUpPhone();
  const payload = createCalendarData({ events: [createEvent({ id: "swim" })] });
  phone.server.backups.set(PARENT_EMAIL, createBackup({ payload, deviceId: "device-2" }));
  await phone.dispatch(restoreStarted());
  phone.services.storage.failsToWrite = true;
  await phone.dispatch(restoreCloudCopy());

  await relaunchAndBackUp(phone);

  expect(phone.listCloudEventIds()).toEqual(["swim"]);
});

it("keeps a backed-up check-in whose write was the first to fail", async () => {
  const phone = await startBackedUpPhone();
  await phone.setForeground(false);
  phone.services.storage.failsToWrite = true;
  phone.services.clock.setLocalTime("2027-01-16T09:00");
  await phone.setForeground(true);
  phone.services.clock.setLocalTime("2027-01-17T09:00");

  await relaunchAndBackUp(phone);

  const { checkIns } = phone.server.backups.get(PARENT_EMAIL).payload.stickers;
  expect(checkIns.map(({ date }) => date)).toEqual(["2027-01-15", "2027-01-16"]);
});

it("keeps another phone's backup that has the updatedAt of an upload that never arrived", async () => {
  const phone = await startBackedUpPhone();
  phone.services.storage.failsToWrite = true;
  phone.backend.errors = { putBackup: { reason: "serverError" } };
  await phone.dispatch(uploadRequested());
  const updatedAt = phone.getState().device.account.lastSentUpdatedAt;
  phone.server.backups.set(PARENT_EMAIL, createBackup({ updatedAt, deviceId: "device-2" }));
  phone.backend.errors = {};

  await phone.dispatch(uploadRequested());

  expect(phone.server.backups.get(PARENT_EMAIL).deviceId).toBe("device-2");
});
