import { PARENT_EMAIL } from "@test/accountScenario";
import { readStoredData } from "@test/readStoredData";
import { createProfile } from "@test/scenario";
import { startSignedInDevice, startSignedOutDevice } from "@test/startAccountStore";
import { advanceTime } from "@test/startStore";
import { EMPTY_DEVICE_STATE } from "@two-skies/core";
import { createPattern } from "@two-skies/core/test";
import { describe, expect, it } from "vitest";
import { logMood } from "@/mood/moodEntriesSlice";
import { settingsChanged } from "@/settings/settingsSlice";
import { setupSaved } from "@/setup/setupSlice";
import { dataReset } from "@/store/appEvents";
import { uploadApproved } from "./accountEvents";
import { deleteAccount, requestCode } from "./accountThunks";
import { restoreStarted, uploadRequested } from "./backup/backupSlice";
import { signOut } from "./signOut";

const OTHER_EMAIL = "other@example.com";

describe("a sign-in", () => {
  it("keeps the backup intact after a reinstall, a new setup and a mood", async () => {
    const { server } = await startSignedInDevice();
    const backup = structuredClone(server.backups.get(PARENT_EMAIL));
    const device = await startSignedOutDevice(server, { storedJson: null });

    await device.dispatch(setupSaved({ profile: createProfile(), pattern: createPattern() }));
    await device.signIn();
    await device.dispatch(logMood("happy"));
    await advanceTime(60_000);

    expect(server.backups.get(PARENT_EMAIL)).toEqual(backup);
    expect(device.getStatus()).toBe("conflict");
  });

  it("uploads nothing to an empty account before the parent approves", async () => {
    const device = await startSignedOutDevice();

    await device.signIn();
    await device.addEvent("swim");
    await advanceTime(60_000);
    await device.setForeground(false);

    expect(device.backend.calls).toEqual(["requestCode", "signIn", "getBackup"]);
  });

  it("uploads at once when the parent approves", async () => {
    const device = await startSignedOutDevice();
    await device.addEvent("swim");
    await device.signIn();

    await device.dispatch(uploadApproved({ expectedUpdatedAt: null }));

    expect(device.listBackupEventIds()).toEqual(["swim"]);
  });

  it("repeats a failed fetch once per lifecycle event and uploads nothing", async () => {
    const device = await startSignedOutDevice();
    device.backend.errors.getBackup = { reason: "serverError" };
    await device.signIn();

    await device.setForeground(false);
    await advanceTime(600_000);

    expect(device.backend.calls).toEqual(["requestCode", "signIn", "getBackup", "getBackup"]);
  });

  it("fetches on launch if the app was closed before the fetch succeeded", async () => {
    const { server } = await startSignedInDevice();
    const device = await startSignedOutDevice(server);
    device.backend.errors.getBackup = { reason: "offline" };
    await device.signIn();
    device.backend.errors = {};

    const relaunchedDevice = await device.relaunchApp();

    expect(relaunchedDevice.getStatus()).toBe("conflict");
    expect(relaunchedDevice.countUploads()).toBe(0);
  });

  it("requests the e-mail in the app's language", async () => {
    const device = await startSignedOutDevice();
    await device.dispatch(settingsChanged({ language: "fr" }));

    await device.dispatch(requestCode(PARENT_EMAIL, "signIn"));

    expect(device.server.sentEmails[0].language).toBe("fr");
  });

  it.each([
    ["a sign-out", signOut],
    ["a reset", dataReset],
  ])("is undone if it succeeds after %s", async (_description, createAction) => {
    const device = await startSignedOutDevice();
    device.backend.responseDelayMs = 5000;
    await device.signIn();

    await device.dispatch(createAction());
    await advanceTime(5000);

    expect(device.getStatus()).toBe("signedOut");
    expect(device.backend.session).toBeNull();
  });
});

describe("a sign-out", () => {
  it("cancels the pending upload", async () => {
    const device = await startSignedInDevice();
    await device.addEvent("swim");

    await device.dispatch(signOut());
    await advanceTime(60_000);

    expect(device.backend.calls).toEqual(["signOut"]);
  });

  it("does not call the backend when already signed out", async () => {
    const device = await startSignedOutDevice();

    await device.dispatch(signOut());

    expect(device.backend.calls).toEqual([]);
  });

  it("takes effect even if the backend fails", async () => {
    const device = await startSignedInDevice();
    device.backend.errors.signOut = { reason: "serverError" };

    await device.dispatch(signOut());

    expect(readStoredData(device.services).device.account).toBeNull();
  });

  it("clears the approval, so the same user is asked again", async () => {
    const device = await startSignedInDevice();

    await device.dispatch(signOut());
    await device.signIn();

    expect(device.getStatus()).toBe("conflict");
  });

  it("keeps a late upload response out of the next user's account", async () => {
    const device = await startSignedInDevice();
    device.backend.responseDelayMs = 5000;
    await device.dispatch(uploadRequested());
    device.backend.responseDelayMs = 0;

    await device.dispatch(signOut());
    await device.signIn(OTHER_EMAIL);
    await advanceTime(5000);

    expect(device.getState().device.account).toMatchObject({ lastBackupAt: null, hasPendingChanges: true });
  });

  it("keeps a late fetch response from the next user", async () => {
    const device = await startSignedInDevice();
    device.backend.responseDelayMs = 5000;
    await device.dispatch(restoreStarted());
    device.backend.responseDelayMs = 0;

    await device.dispatch(signOut());
    await device.signIn(OTHER_EMAIL);
    await advanceTime(5000);

    expect(device.getBackupState().fetchedBackup).toEqual({ status: "missing" });
  });
});

describe("a reset", () => {
  it("leaves the backup untouched when an upload is pending", async () => {
    const device = await startSignedInDevice();
    const backup = structuredClone(device.server.backups.get(PARENT_EMAIL));
    await device.addEvent("swim");

    await device.dispatch(dataReset());
    await advanceTime(60_000);
    await device.setForeground(false);

    expect(device.server.backups.get(PARENT_EMAIL)).toEqual(backup);
  });

  it("ignores the response of an upload in flight", async () => {
    const device = await startSignedInDevice();
    device.backend.responseDelayMs = 5000;
    await device.dispatch(uploadRequested());

    await device.dispatch(dataReset());
    await advanceTime(5000);

    expect(readStoredData(device.services).device).toEqual(EMPTY_DEVICE_STATE);
  });
});

describe("after an HTTP 401", () => {
  async function startDeviceWithExpiredSession() {
    const device = await startSignedInDevice();
    device.backend.session = null;
    await device.addEvent("swim");
    await advanceTime(60_000);
    return device;
  }

  it("makes no further request, even after a relaunch", async () => {
    const device = await (await startDeviceWithExpiredSession()).relaunchApp();

    expect(device.getStatus()).toBe("signInRequired");
    expect(device.backend.calls).toEqual(["putBackup"]);
  });

  it("fetches and then uploads the pending changes when the same user signs in", async () => {
    const device = await startDeviceWithExpiredSession();

    await device.signIn();

    expect(device.backend.calls.slice(-2)).toEqual(["getBackup", "putBackup"]);
    expect(device.listBackupEventIds()).toEqual(["swim"]);
  });

  it("offers the choice if another device has taken over the backup meanwhile", async () => {
    const device = await startDeviceWithExpiredSession();
    device.server.backups.get(PARENT_EMAIL).deviceId = "device-2";

    await device.signIn();

    expect(device.getStatus()).toBe("conflict");
    expect(device.countUploads()).toBe(1);
  });

  it("does not pass the approval to another user", async () => {
    const device = await startDeviceWithExpiredSession();

    await device.signIn(OTHER_EMAIL);
    await device.setForeground(false);

    expect(device.getStatus()).toBe("unapproved");
    expect(device.server.backups.has(OTHER_EMAIL)).toBe(false);
  });
});

it("asks for a sign-in and recreates no backup once the user is deleted", async () => {
  const device = await startSignedInDevice();
  device.server.deleteUser(PARENT_EMAIL);

  await device.dispatch(uploadRequested());

  expect(device.getStatus()).toBe("signInRequired");
  expect(device.server.backups.size).toBe(0);
});

it("uploads nothing if Firebase's session belongs to another user than the stored account", async () => {
  const device = await startSignedInDevice();
  device.backend.session = { userId: device.server.findOrCreateUserId(OTHER_EMAIL), email: OTHER_EMAIL };

  await device.dispatch(uploadRequested());

  expect(device.server.backups.has(OTHER_EMAIL)).toBe(false);
});

it("signs out on launch if the app was closed before a restore from Welcome", async () => {
  const { server } = await startSignedInDevice();
  const device = await startSignedOutDevice(server, { storedJson: null });
  await device.signIn();

  const relaunchedDevice = await device.relaunchApp();

  expect(relaunchedDevice.getStatus()).toBe("signedOut");
});

it("finds out that the account is gone when the response to its deletion is lost", async () => {
  const device = await startSignedInDevice();
  await device.dispatch(requestCode(PARENT_EMAIL, "deleteAccount"));
  device.backend.dropsResponses = true;
  await device.dispatch(deleteAccount(device.server.sentEmails[0].code));

  device.backend.dropsResponses = false;
  await advanceTime(60_000);

  expect(device.getStatus()).toBe("signInRequired");
});
