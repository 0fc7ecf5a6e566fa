import { createSignedInOptions, PARENT_EMAIL } from "@test/accountScenario";
import { readStoredData } from "@test/readStoredData";
import { startSignedInPhone, startSignedOutPhone } from "@test/startAccountStore";
import { advanceTime } from "@test/startStore";
import { EMPTY_CALENDAR_DATA } from "@two-skies/core";
import { createEvent } from "@two-skies/core/test";
import { describe, expect, it } from "vitest";
import { eventSaved } from "@/events/eventsSlice";
import { uploadRequested } from "./backupSlice";

describe("a change", () => {
  it("is not uploaded before 60 s", async () => {
    const phone = await startSignedInPhone();

    await phone.addEvent("swim");
    await advanceTime(59_000);

    expect(phone.listCloudEventIds()).toEqual([]);
    expect(phone.getStatus()).toBe("pending");
  });

  it("is uploaded after 60 s", async () => {
    const phone = await startSignedInPhone();

    await phone.addEvent("swim");
    await advanceTime(60_000);

    expect(phone.listCloudEventIds()).toEqual(["swim"]);
    expect(phone.getStatus()).toBe("upToDate");
  });

  it("restarts the 60 s of an earlier change", async () => {
    const phone = await startSignedInPhone();
    await phone.addEvent("swim");
    await advanceTime(40_000);

    await phone.addEvent("dentist");
    await advanceTime(59_000);

    expect(phone.countUploads()).toBe(0);
  });

  it("is uploaded when the app goes to the background", async () => {
    const phone = await startSignedInPhone();
    await phone.addEvent("swim");

    await phone.setForeground(false);

    expect(phone.listCloudEventIds()).toEqual(["swim"]);
  });

  it("is uploaded on foreground after an offline visit", async () => {
    const phone = await startSignedInPhone();
    phone.services.network.isConnected = false;
    await phone.addEvent("swim");
    await phone.setForeground(false);

    phone.services.network.isConnected = true;
    await phone.setForeground(true);

    expect(phone.listCloudEventIds()).toEqual(["swim"]);
  });

  it("is uploaded on launch if the app was closed first", async () => {
    const phone = await startSignedInPhone();
    await phone.addEvent("swim");

    await phone.relaunchApp();

    expect(phone.listCloudEventIds()).toEqual(["swim"]);
  });

  it("is uploaded with the next change after a server error", async () => {
    const phone = await startSignedInPhone();
    phone.backend.errors.putBackup = { reason: "serverError" };
    await phone.addEvent("swim");
    await advanceTime(60_000);
    expect(phone.getStatus()).toBe("failed");

    phone.backend.errors = {};
    await phone.addEvent("dentist");
    await advanceTime(60_000);

    expect(phone.listCloudEventIds()).toEqual(["swim", "dentist"]);
  });
});

describe("a change during an upload", () => {
  async function startPhoneWithChangeDuringUpload() {
    const phone = await startSignedInPhone();
    phone.backend.responseDelayMs = 5000;
    await phone.dispatch(uploadRequested());
    await phone.addEvent("swim");
    return phone;
  }

  it("stays pending when that upload succeeds", async () => {
    const phone = await startPhoneWithChangeDuringUpload();

    await advanceTime(5000);

    expect(phone.getStatus()).toBe("pending");
  });

  it("is uploaded after 60 s", async () => {
    const phone = await startPhoneWithChangeDuringUpload();

    await advanceTime(60_000);

    expect(phone.listCloudEventIds()).toEqual(["swim"]);
  });

  it("is uploaded next if the app goes to the background meanwhile", async () => {
    const phone = await startPhoneWithChangeDuringUpload();

    await phone.setForeground(false);
    expect(phone.countUploads()).toBe(1);
    await advanceTime(5000);

    expect(phone.listCloudEventIds()).toEqual(["swim"]);
  });
});

it.each([
  ["unchanged", "2027-01-15T18:05"],
  ["set back", "2027-01-15T17:00"],
])("stores the upload after one that timed out but arrived, with the clock %s", async (_description, localTime) => {
  let phone = await startSignedInPhone();
  phone.backend.dropsResponses = true;
  await phone.dispatch(uploadRequested());
  phone.backend.dropsResponses = false;
  phone.services.clock.setLocalTime(localTime);
  phone = await phone.relaunchApp();

  await phone.addEvent("swim");
  await advanceTime(60_000);

  expect(phone.listCloudEventIds()).toEqual(["swim"]);
  expect(phone.getStatus()).toBe("upToDate");
});

describe("after a backup with the clock in 2030", () => {
  async function backUpWithCorrectedClock() {
    const phone = await startSignedInPhone();
    phone.services.clock.setLocalTime("2030-06-01T12:00");
    await phone.dispatch(uploadRequested());
    phone.services.clock.setLocalTime("2027-01-15T18:30");
    await phone.addEvent("swim");
    await phone.dispatch(uploadRequested());
    return phone;
  }

  it("stores the next backup", async () => {
    const phone = await backUpWithCorrectedClock();

    expect(phone.listCloudEventIds()).toEqual(["swim"]);
  });

  it("records the corrected time as that of the last backup", async () => {
    const phone = await backUpWithCorrectedClock();

    expect(phone.getState().device.account.lastBackupAt).toMatch(/^2027-01-15T23:30/);
  });
});

describe("a manual backup while offline", () => {
  it("fails without a request", async () => {
    const phone = await startSignedInPhone();
    phone.services.network.isConnected = false;

    await phone.dispatch(uploadRequested());

    expect(phone.getBackupState().error).toBe("offline");
    expect(phone.backend.calls).toEqual([]);
  });

  it("leaves the stored data unchanged", async () => {
    const phone = await startSignedInPhone();
    const storedData = readStoredData(phone.services);
    phone.services.network.isConnected = false;

    await phone.dispatch(uploadRequested());

    expect(readStoredData(phone.services)).toEqual(storedData);
  });
});

it("keeps the earlier backup when the payload is above 2 MB", async () => {
  const phone = await startSignedInPhone();
  await phone.dispatch(eventSaved(createEvent({ id: "x".repeat(2_000_000) })));

  await phone.dispatch(uploadRequested());

  expect(phone.getBackupState().error).toBe("payloadTooLarge");
  expect(phone.listCloudEventIds()).toEqual([]);
});

it("keeps the device state out of the payload", async () => {
  const phone = await startSignedInPhone();
  phone.server.backups.clear();

  await phone.dispatch(uploadRequested());

  expect(JSON.stringify(phone.server.backups.get(PARENT_EMAIL).payload)).not.toMatch(
    /user-1|device-1|example\.com|gateLockUntil/,
  );
});

it("uploads nothing before a pattern exists", async () => {
  const phone = await startSignedInPhone({
    ...createSignedInOptions({ hasPendingChanges: true }),
    calendar: EMPTY_CALENDAR_DATA,
  });

  await phone.setForeground(false);

  expect(phone.backend.calls).toEqual([]);
});

it("makes no request during a signed-in visit without changes", async () => {
  const phone = await startSignedInPhone();

  await advanceTime(60_000);
  await phone.setForeground(false);

  expect(phone.backend.calls).toEqual([]);
});

it("makes no request during a signed-out visit with changes", async () => {
  const phone = await startSignedOutPhone();

  await phone.addEvent("swim");
  await advanceTime(60_000);
  await phone.setForeground(false);

  expect(phone.backend.calls).toEqual([]);
});
