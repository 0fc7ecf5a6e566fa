import { PARENT_EMAIL } from "@test/accountScenario";
import { readStoredData } from "@test/readStoredData";
import { startSignedInDevice, startSignedOutDevice } from "@test/startAccountStore";
import { advanceTime } from "@test/startStore";
import { createEvent } from "@two-skies/core/test";
import { describe, expect, it } from "vitest";
import { eventSaved } from "@/events/eventsSlice";
import { uploadApproved } from "../accountEvents";
import { uploadRequested } from "./backupSlice";

describe("a change", () => {
  it("is not uploaded before 60 s", async () => {
    const device = await startSignedInDevice();

    await device.addEvent("swim");
    await advanceTime(59_000);

    expect(device.listBackupEventIds()).toEqual([]);
    expect(device.getStatus()).toBe("pending");
  });

  it("is uploaded after 60 s", async () => {
    const device = await startSignedInDevice();

    await device.addEvent("swim");
    await advanceTime(60_000);

    expect(device.listBackupEventIds()).toEqual(["swim"]);
    expect(device.getStatus()).toBe("upToDate");
  });

  it("restarts the 60 s of an earlier change", async () => {
    const device = await startSignedInDevice();
    await device.addEvent("swim");
    await advanceTime(40_000);

    await device.addEvent("dentist");
    await advanceTime(59_000);

    expect(device.countUploads()).toBe(0);
  });

  it("is uploaded when the app goes to the background", async () => {
    const device = await startSignedInDevice();
    await device.addEvent("swim");

    await device.setForeground(false);

    expect(device.listBackupEventIds()).toEqual(["swim"]);
  });

  it("is uploaded on foreground after an offline visit", async () => {
    const device = await startSignedInDevice();
    device.services.network.isConnected = false;
    await device.addEvent("swim");
    await device.setForeground(false);

    device.services.network.isConnected = true;
    await device.setForeground(true);

    expect(device.listBackupEventIds()).toEqual(["swim"]);
  });

  it("is uploaded on launch if the app was closed first", async () => {
    const device = await startSignedInDevice();
    await device.addEvent("swim");

    await device.relaunchApp();

    expect(device.listBackupEventIds()).toEqual(["swim"]);
  });

  it("is uploaded with the next change after a server error", async () => {
    const device = await startSignedInDevice();
    device.backend.errors.putBackup = { reason: "serverError" };
    await device.addEvent("swim");
    await advanceTime(60_000);
    expect(device.getStatus()).toBe("failed");

    device.backend.errors = {};
    await device.addEvent("dentist");
    await advanceTime(60_000);

    expect(device.listBackupEventIds()).toEqual(["swim", "dentist"]);
  });
});

describe("a change during an upload", () => {
  async function startDeviceWithChangeDuringUpload() {
    const device = await startSignedInDevice();
    device.backend.responseDelayMs = 5000;
    await device.dispatch(uploadRequested());
    await device.addEvent("swim");
    return device;
  }

  it("stays pending when that upload succeeds", async () => {
    const device = await startDeviceWithChangeDuringUpload();

    await advanceTime(5000);

    expect(device.getStatus()).toBe("pending");
  });

  it("is uploaded after 60 s", async () => {
    const device = await startDeviceWithChangeDuringUpload();

    await advanceTime(60_000);

    expect(device.listBackupEventIds()).toEqual(["swim"]);
  });

  it("is uploaded next if the app goes to the background meanwhile", async () => {
    const device = await startDeviceWithChangeDuringUpload();

    await device.setForeground(false);
    expect(device.countUploads()).toBe(1);
    await advanceTime(5000);

    expect(device.listBackupEventIds()).toEqual(["swim"]);
  });
});

it.each([
  ["unchanged", "2027-01-15T18:05"],
  ["set back", "2027-01-15T17:00"],
])("stores the upload after one that timed out but arrived, with the clock %s", async (_description, localTime) => {
  let device = await startSignedInDevice();
  device.backend.dropsResponses = true;
  await device.dispatch(uploadRequested());
  device.backend.dropsResponses = false;
  device.services.clock.setLocalTime(localTime);
  device = await device.relaunchApp();

  await device.addEvent("swim");
  await advanceTime(60_000);

  expect(device.listBackupEventIds()).toEqual(["swim"]);
  expect(device.getStatus()).toBe("upToDate");
});

describe("after a backup with the clock in 2030", () => {
  async function backUpWithCorrectedClock() {
    const device = await startSignedInDevice();
    device.services.clock.setLocalTime("2030-06-01T12:00");
    await device.dispatch(uploadRequested());
    device.services.clock.setLocalTime("2027-01-15T18:30");
    await device.addEvent("swim");
    await device.dispatch(uploadRequested());
    return device;
  }

  it("stores the next backup", async () => {
    const device = await backUpWithCorrectedClock();

    expect(device.listBackupEventIds()).toEqual(["swim"]);
  });

  it("records the corrected time as that of the last backup", async () => {
    const device = await backUpWithCorrectedClock();

    expect(device.getState().device.account.lastBackupAt).toMatch(/^2027-01-15T23:30/);
  });
});

describe("a manual backup while offline", () => {
  it("fails without a request", async () => {
    const device = await startSignedInDevice();
    device.services.network.isConnected = false;

    await device.dispatch(uploadRequested());

    expect(device.getBackupState().error).toBe("offline");
    expect(device.backend.calls).toEqual([]);
  });

  it("leaves the stored data unchanged", async () => {
    const device = await startSignedInDevice();
    const storedData = readStoredData(device.services);
    device.services.network.isConnected = false;

    await device.dispatch(uploadRequested());

    expect(readStoredData(device.services)).toEqual(storedData);
  });
});

it("keeps the earlier backup when the payload is above 2 MB", async () => {
  const device = await startSignedInDevice();
  await device.dispatch(eventSaved(createEvent({ id: "x".repeat(2_000_000) })));

  await device.dispatch(uploadRequested());

  expect(device.getBackupState().error).toBe("payloadTooLarge");
  expect(device.listBackupEventIds()).toEqual([]);
});

it("keeps the device state out of the payload", async () => {
  const device = await startSignedInDevice();
  device.server.backups.clear();

  await device.dispatch(uploadRequested());

  expect(JSON.stringify(device.server.backups.get(PARENT_EMAIL).payload)).not.toMatch(
    /user-1|device-1|example\.com|gateLockUntil/,
  );
});

it("uploads nothing before a pattern exists", async () => {
  const device = await startSignedOutDevice(undefined, { storedJson: null });
  await device.signIn();

  await device.dispatch(uploadApproved({ expectedUpdatedAt: null }));

  expect(device.countUploads()).toBe(0);
});

it("makes no request during a signed-in visit without changes", async () => {
  const device = await startSignedInDevice();

  await advanceTime(60_000);
  await device.setForeground(false);

  expect(device.backend.calls).toEqual([]);
});

it("makes no request during a signed-out visit with changes", async () => {
  const device = await startSignedOutDevice();

  await device.addEvent("swim");
  await advanceTime(60_000);
  await device.setForeground(false);

  expect(device.backend.calls).toEqual([]);
});
