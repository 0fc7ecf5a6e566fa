import { createBackup, createSignedInOptions, PARENT_EMAIL } from "@test/accountScenario";
import { readStoredData } from "@test/readStoredData";
import { createCalendarData } from "@test/scenario";
import { startSignedInPhone, startSignedOutPhone } from "@test/startAccountStore";
import { advanceTime } from "@test/startStore";
import { EMPTY_CALENDAR_DATA } from "@two-skies/core";
import { createEvent } from "@two-skies/core/test";
import { describe, expect, it } from "vitest";
import { STORAGE_KEY } from "@/storage/storageKey";
import { createSampleData } from "../../dev/sample-data/createSampleData";
import { uploadApproved } from "./accountEvents";
import { accountScreenClosed, restoreCancelled, restoreStarted, uploadRequested } from "./backupSlice";
import { restoreCloudCopy, signOutUnlessRestored } from "./restoreThunks";

async function restoreOnNewPhone(server, options = {}) {
  const phone = await startSignedOutPhone(server, { storedJson: null, ...options });
  await phone.signIn();
  await phone.dispatch(restoreCloudCopy());
  return phone;
}

it("restores 15 years of data identically", async () => {
  const calendar = createSampleData({ today: "2027-01-15", dayCount: 5479 });
  const oldPhone = await startSignedInPhone({ ...createSignedInOptions(), calendar });
  await oldPhone.dispatch(uploadRequested());

  const newPhone = await restoreOnNewPhone(oldPhone.server);

  expect(readStoredData(newPhone.services).calendar).toEqual(oldPhone.getState().calendar);
});

it("signs out after an abandoned restore although setup has saved a pattern", async () => {
  const phone = await startSignedOutPhone();
  await phone.signIn();

  await phone.dispatch(signOutUnlessRestored());

  expect(phone.getStatus()).toBe("signedOut");
});

it("takes over a backup that is dated after the new phone's clock", async () => {
  const { server } = await startSignedInPhone();
  server.backups.get(PARENT_EMAIL).updatedAt = "2030-06-01T00:00:00.000Z";

  const { getState } = await restoreOnNewPhone(server);

  expect(server.backups.get(PARENT_EMAIL)).toMatchObject({
    deviceId: getState().device.deviceId,
    updatedAt: "2030-06-01T00:00:00.001Z",
  });
});

it("takes over the backup on the next launch if the upload after the restore failed", async () => {
  const { server } = await startSignedInPhone();
  const phone = await startSignedOutPhone(server, { storedJson: null });
  await phone.signIn();
  phone.services.network.isConnected = false;
  await phone.dispatch(restoreCloudCopy());
  phone.services.network.isConnected = true;

  const { getState } = await phone.relaunchApp();

  expect(server.backups.get(PARENT_EMAIL).deviceId).toBe(getState().device.deviceId);
});

describe("the old phone, opened after the new one has restored,", () => {
  async function startBothPhones() {
    const oldPhone = await startSignedInPhone();
    const newPhone = await restoreOnNewPhone(oldPhone.server);
    await newPhone.addEvent("new-phone-event");
    await newPhone.setForeground(false);
    oldPhone.services.clock.setLocalTime("2027-01-20T09:00");
    await oldPhone.addEvent("old-phone-event");
    await oldPhone.setForeground(false);
    return { oldPhone, newPhone };
  }

  it("leaves the new phone's backup in place", async () => {
    const { oldPhone } = await startBothPhones();

    expect(oldPhone.listCloudEventIds()).toEqual(["new-phone-event"]);
  });

  it("keeps its own calendar", async () => {
    const { oldPhone } = await startBothPhones();

    expect(oldPhone.listLocalEventIds()).toEqual(["old-phone-event"]);
  });

  it("pauses automatic backup, also after a relaunch", async () => {
    const phone = await (await startBothPhones()).oldPhone.relaunchApp();

    await phone.addEvent("swim");
    await advanceTime(60_000);

    expect(phone.getStatus()).toBe("conflict");
    expect(phone.backend.calls).toEqual(["putBackup"]);
  });

  it("does not replace a backup that is newer than the one that the parent saw", async () => {
    const { oldPhone, newPhone } = await startBothPhones();
    const { updatedAt } = oldPhone.server.backups.get(PARENT_EMAIL);
    await newPhone.addEvent("later-event");
    await newPhone.setForeground(true);

    await oldPhone.dispatch(uploadApproved({ expectedUpdatedAt: updatedAt }));

    expect(oldPhone.listCloudEventIds()).toEqual(["new-phone-event", "later-event"]);
    expect(oldPhone.getStatus()).toBe("conflict");
  });
});

describe("from the tap on Restore", () => {
  async function startRestoreWithPendingChange(errors = {}) {
    const phone = await startSignedInPhone();
    phone.backend.errors = errors;
    await phone.addEvent("mistake");
    await phone.dispatch(restoreStarted());
    return phone;
  }

  it.each([
    ["the confirmation is open", {}],
    ["the fetch has failed", { getBackup: { reason: "offline" } }],
  ])("no upload runs while %s", async (_description, errors) => {
    const phone = await startRestoreWithPendingChange(errors);

    await advanceTime(60_000);
    await phone.setForeground(false);
    await phone.setForeground(true);

    expect(phone.countUploads()).toBe(0);
  });

  it("an upload that was requested but not yet sent does not run", async () => {
    const phone = await startSignedInPhone();
    await phone.addEvent("mistake");

    await phone.dispatch((dispatch) => {
      dispatch(uploadRequested());
      dispatch(restoreStarted());
    });

    expect(phone.backend.calls).toEqual(["getBackup"]);
  });

  it("confirming undoes the pending change", async () => {
    const phone = await startRestoreWithPendingChange();

    await phone.dispatch(restoreCloudCopy());

    expect(readStoredData(phone.services).calendar.events).toEqual([]);
  });

  it.each([
    ["cancelling", restoreCancelled()],
    ["leaving the screen", accountScreenClosed()],
  ])("%s uploads the pending change 60 s later", async (_description, action) => {
    const phone = await startRestoreWithPendingChange();
    await advanceTime(120_000);

    await phone.dispatch(action);
    expect(phone.countUploads()).toBe(0);
    await advanceTime(60_000);

    expect(phone.listCloudEventIds()).toEqual(["mistake"]);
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
  it(`is refused as ${expectedStatus} and changes no stored data`, async () => {
    const phone = await startSignedInPhone();
    const storedData = readStoredData(phone.services);
    phone.server.backups.set(PARENT_EMAIL, createBackup(fields));

    await phone.dispatch(restoreStarted());
    await phone.dispatch(restoreCloudCopy());

    expect(phone.getBackupState().cloudCopy.status).toBe(expectedStatus);
    expect(readStoredData(phone.services)).toEqual(storedData);
  });
});

describe("unreadable stored data", () => {
  it("is not overwritten by a sign-in", async () => {
    const { server } = await startSignedInPhone();
    const phone = await startSignedOutPhone(server, { storedJson: "{" });

    await phone.signIn();

    expect(phone.services.storage.values.get(STORAGE_KEY)).toBe("{");
  });

  it("is replaced by the restored calendar and its account", async () => {
    const { server } = await startSignedInPhone();

    const phone = await restoreOnNewPhone(server, { storedJson: "{" });

    expect(readStoredData(phone.services)).toMatchObject({
      calendar: { profile: { childName: "Mia" } },
      device: { account: { email: "parent@example.com", uploadState: "approved" } },
    });
  });
});
