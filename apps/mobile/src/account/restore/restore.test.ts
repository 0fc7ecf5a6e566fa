import { createBackup, createSignedInOptions, PARENT_EMAIL } from "@test/accountScenario";
import { readStoredData } from "@test/readStoredData";
import { createCalendarData } from "@test/scenario";
import { startSignedInDevice, startSignedOutDevice } from "@test/startAccountStore";
import { advanceTime } from "@test/startStore";
import { EMPTY_CALENDAR_DATA } from "@two-skies/core";
import { createEvent } from "@two-skies/core/test";
import { describe, expect, it } from "vitest";
import { STORAGE_KEY } from "@/storage/storageKey";
import { createSampleData } from "../../../dev/sample-data/createSampleData";
import { uploadApproved } from "../accountEvents";
import { accountScreenClosed, restoreCancelled, restoreStarted, uploadRequested } from "../backup/backupSlice";
import { restoreFetchedBackup, signOutUnlessRestored } from "./restoreThunks";

async function restoreOnNewDevice(server, options = {}) {
  const device = await startSignedOutDevice(server, { storedJson: null, ...options });
  await device.signIn();
  await device.dispatch(restoreFetchedBackup());
  return device;
}

it("restores 15 years of data identically", async () => {
  const calendar = createSampleData({ today: "2027-01-15", dayCount: 5479 });
  const oldDevice = await startSignedInDevice({ ...createSignedInOptions(), calendar });
  await oldDevice.dispatch(uploadRequested());

  const newDevice = await restoreOnNewDevice(oldDevice.server);

  expect(readStoredData(newDevice.services).calendar).toEqual(oldDevice.getState().calendar);
});

it("signs out after an abandoned restore although setup has saved a pattern", async () => {
  const device = await startSignedOutDevice();
  await device.signIn();

  await device.dispatch(signOutUnlessRestored());

  expect(device.getStatus()).toBe("signedOut");
});

it("takes over a backup that is dated after the new device's clock", async () => {
  const { server } = await startSignedInDevice();
  server.backups.get(PARENT_EMAIL).updatedAt = "2030-06-01T00:00:00.000Z";

  const { getState } = await restoreOnNewDevice(server);

  expect(server.backups.get(PARENT_EMAIL)).toMatchObject({
    deviceId: getState().device.deviceId,
    updatedAt: "2030-06-01T00:00:00.001Z",
  });
});

it("takes over the backup on the next launch if the upload after the restore failed", async () => {
  const { server } = await startSignedInDevice();
  const device = await startSignedOutDevice(server, { storedJson: null });
  await device.signIn();
  device.services.network.isConnected = false;
  await device.dispatch(restoreFetchedBackup());
  device.services.network.isConnected = true;

  const { getState } = await device.relaunchApp();

  expect(server.backups.get(PARENT_EMAIL).deviceId).toBe(getState().device.deviceId);
});

describe("the old device, opened after the new one has restored,", () => {
  async function startBothDevices() {
    const oldDevice = await startSignedInDevice();
    const newDevice = await restoreOnNewDevice(oldDevice.server);
    await newDevice.addEvent("new-device-event");
    await newDevice.setForeground(false);
    oldDevice.services.clock.setLocalTime("2027-01-20T09:00");
    await oldDevice.addEvent("old-device-event");
    await oldDevice.setForeground(false);
    return { oldDevice, newDevice };
  }

  it("leaves the new device's backup in place", async () => {
    const { oldDevice } = await startBothDevices();

    expect(oldDevice.listBackupEventIds()).toEqual(["new-device-event"]);
  });

  it("keeps its own calendar", async () => {
    const { oldDevice } = await startBothDevices();

    expect(oldDevice.listLocalEventIds()).toEqual(["old-device-event"]);
  });

  it("pauses automatic backup, also after a relaunch", async () => {
    const device = await (await startBothDevices()).oldDevice.relaunchApp();

    await device.addEvent("swim");
    await advanceTime(60_000);

    expect(device.getStatus()).toBe("conflict");
    expect(device.backend.calls).toEqual(["putBackup"]);
  });

  it("does not replace a backup that is newer than the one that the parent saw", async () => {
    const { oldDevice, newDevice } = await startBothDevices();
    const { updatedAt } = oldDevice.server.backups.get(PARENT_EMAIL);
    await newDevice.addEvent("later-event");
    await newDevice.setForeground(true);

    await oldDevice.dispatch(uploadApproved({ expectedUpdatedAt: updatedAt }));

    expect(oldDevice.listBackupEventIds()).toEqual(["new-device-event", "later-event"]);
    expect(oldDevice.getStatus()).toBe("conflict");
  });
});

describe("from the tap on Restore", () => {
  async function startRestoreWithPendingChange(errors = {}) {
    const device = await startSignedInDevice();
    device.backend.errors = errors;
    await device.addEvent("mistake");
    await device.dispatch(restoreStarted());
    return device;
  }

  it.each([
    ["the confirmation is open", {}],
    ["the fetch has failed", { getBackup: { reason: "offline" } }],
  ])("no upload runs while %s", async (_description, errors) => {
    const device = await startRestoreWithPendingChange(errors);

    await advanceTime(60_000);
    await device.setForeground(false);
    await device.setForeground(true);

    expect(device.countUploads()).toBe(0);
  });

  it("an upload that was requested but not yet sent does not run", async () => {
    const device = await startSignedInDevice();
    await device.addEvent("mistake");

    await device.dispatch((dispatch) => {
      dispatch(uploadRequested());
      dispatch(restoreStarted());
    });

    expect(device.backend.calls).toEqual(["getBackup"]);
  });

  it("confirming undoes the pending change", async () => {
    const device = await startRestoreWithPendingChange();

    await device.dispatch(restoreFetchedBackup());

    expect(readStoredData(device.services).calendar.events).toEqual([]);
  });

  it.each([
    ["cancelling", restoreCancelled()],
    ["leaving the screen", accountScreenClosed()],
  ])("%s uploads the pending change 60 s later", async (_description, action) => {
    const device = await startRestoreWithPendingChange();
    await advanceTime(120_000);

    await device.dispatch(action);
    expect(device.countUploads()).toBe(0);
    await advanceTime(60_000);

    expect(device.listBackupEventIds()).toEqual(["mistake"]);
  });
});

describe.each([
  ["has a null payload", { payload: null }, "damaged"],
  [
    "has one invalid record",
    { payload: createCalendarData({ events: [createEvent({ date: "2027-02-30" })] }) },
    "damaged",
  ],
  ["has no pattern", { payload: EMPTY_CALENDAR_DATA }, "damaged"],
  ["has a newer schemaVersion", { schemaVersion: 2 }, "newerVersion"],
])("a backup that %s", (_description, fields, expectedStatus) => {
  it(`is refused as ${expectedStatus} and leaves the stored calendar unchanged`, async () => {
    const device = await startSignedInDevice();
    const { calendar } = readStoredData(device.services);
    device.server.backups.set(PARENT_EMAIL, createBackup(fields));

    await device.dispatch(restoreStarted());
    await device.dispatch(restoreFetchedBackup());

    expect(device.getBackupState().fetchedBackup.status).toBe(expectedStatus);
    expect(readStoredData(device.services).calendar).toEqual(calendar);
  });
});

describe("unreadable stored data", () => {
  it("is not overwritten by a sign-in", async () => {
    const { server } = await startSignedInDevice();
    const device = await startSignedOutDevice(server, { storedJson: "{" });

    await device.signIn();

    expect(device.services.storage.values.get(STORAGE_KEY)).toBe("{");
  });

  it("is replaced by the restored calendar and its account", async () => {
    const { server } = await startSignedInDevice();

    const device = await restoreOnNewDevice(server, { storedJson: "{" });

    expect(readStoredData(device.services)).toMatchObject({
      calendar: { profile: { childName: "Mia" } },
      device: { account: { email: "parent@example.com", uploadState: "approved" } },
    });
  });
});

describe("the upload after a cancelled restore", () => {
  async function cancelRestoreOf(backupFields) {
    const device = await startSignedInDevice();
    Object.assign(device.server.backups.get(PARENT_EMAIL), backupFields);
    await device.dispatch(restoreStarted());
    await device.dispatch(restoreCancelled());
    await advanceTime(60_000);
    return device;
  }

  it("repairs the damaged backup that the restore found", async () => {
    const device = await cancelRestoreOf({ payload: {} });

    expect(device.server.backups.get(PARENT_EMAIL).payload.profile.childName).toBe("Mia");
  });

  it("reports that another device has replaced the backup", async () => {
    const device = await cancelRestoreOf({ deviceId: "device-2", updatedAt: "2027-01-15T22:00:00.000Z" });

    expect(device.getStatus()).toBe("conflict");
  });
});
