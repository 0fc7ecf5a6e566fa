import { PARENT_EMAIL } from "@test/accountScenario";
import { readStoredData } from "@test/readStoredData";
import { createProfile } from "@test/scenario";
import { startSignedInPhone, startSignedOutPhone } from "@test/startAccountStore";
import { advanceTime } from "@test/startStore";
import { EMPTY_DEVICE_STATE } from "@two-skies/core";
import { createPattern } from "@two-skies/core/test";
import { describe, expect, it } from "vitest";
import { logMood } from "@/mood/moodEntriesSlice";
import { settingsChanged } from "@/settings/settingsSlice";
import { setupSaved } from "@/setup/setupSlice";
import { dataReset } from "@/store/appEvents";
import { uploadApproved } from "./accountEvents";
import { crashReportingToggled } from "./accountSlice";
import { requestCode } from "./accountThunks";
import { restoreStarted, uploadRequested } from "./backupSlice";
import { signOut } from "./signOut";

const OTHER_EMAIL = "other@example.com";

describe("a sign-in", () => {
  it("keeps the backup intact after a reinstall, a new setup and a mood", async () => {
    const { server } = await startSignedInPhone();
    const backup = structuredClone(server.backups.get(PARENT_EMAIL));
    const phone = await startSignedOutPhone(server, { storedJson: null });

    await phone.dispatch(setupSaved({ profile: createProfile(), pattern: createPattern() }));
    await phone.signIn();
    await phone.dispatch(logMood("happy"));
    await advanceTime(60_000);

    expect(server.backups.get(PARENT_EMAIL)).toEqual(backup);
    expect(phone.getStatus()).toBe("conflict");
  });

  it("uploads nothing to an empty account before the parent approves", async () => {
    const phone = await startSignedOutPhone();

    await phone.signIn();
    await phone.addEvent("swim");
    await advanceTime(60_000);
    await phone.setForeground(false);

    expect(phone.backend.calls).toEqual(["requestCode", "signIn", "getBackup"]);
  });

  it("uploads at once when the parent approves", async () => {
    const phone = await startSignedOutPhone();
    await phone.addEvent("swim");
    await phone.signIn();

    await phone.dispatch(uploadApproved({ expectedUpdatedAt: null }));

    expect(phone.listCloudEventIds()).toEqual(["swim"]);
  });

  it("repeats a failed fetch once per lifecycle event and uploads nothing", async () => {
    const phone = await startSignedOutPhone();
    phone.backend.errors.getBackup = { reason: "serverError" };
    await phone.signIn();

    await phone.setForeground(false);
    await advanceTime(600_000);

    expect(phone.backend.calls).toEqual(["requestCode", "signIn", "getBackup", "getBackup"]);
  });

  it("fetches on launch if the app was closed before the fetch succeeded", async () => {
    const { server } = await startSignedInPhone();
    const phone = await startSignedOutPhone(server);
    phone.backend.errors.getBackup = { reason: "offline" };
    await phone.signIn();
    phone.backend.errors = {};

    const relaunchedPhone = await phone.relaunchApp();

    expect(relaunchedPhone.getStatus()).toBe("conflict");
    expect(relaunchedPhone.countUploads()).toBe(0);
  });

  it("requests the e-mail in the app's language", async () => {
    const phone = await startSignedOutPhone();
    await phone.dispatch(settingsChanged({ language: "fr" }));

    await phone.dispatch(requestCode(PARENT_EMAIL, "signIn"));

    expect(phone.server.sentEmails[0].language).toBe("fr");
  });

  it.each([
    ["a sign-out", signOut],
    ["a reset", dataReset],
  ])("is undone if it succeeds after %s", async (_description, createAction) => {
    const phone = await startSignedOutPhone();
    phone.backend.responseDelayMs = 5000;
    await phone.signIn();

    await phone.dispatch(createAction());
    await advanceTime(5000);

    expect(phone.getStatus()).toBe("signedOut");
    expect(phone.backend.session).toBeNull();
  });
});

describe("a sign-out", () => {
  it("cancels the pending upload", async () => {
    const phone = await startSignedInPhone();
    await phone.addEvent("swim");

    await phone.dispatch(signOut());
    await advanceTime(60_000);

    expect(phone.backend.calls).toEqual(["signOut"]);
  });

  it("does not call the backend when already signed out", async () => {
    const phone = await startSignedOutPhone();

    await phone.dispatch(signOut());

    expect(phone.backend.calls).toEqual([]);
  });

  it("takes effect even if the backend fails", async () => {
    const phone = await startSignedInPhone();
    phone.backend.errors.signOut = { reason: "serverError" };

    await phone.dispatch(signOut());

    expect(readStoredData(phone.services).device.account).toBeNull();
  });

  it("clears the approval, so the same user is asked again", async () => {
    const phone = await startSignedInPhone();

    await phone.dispatch(signOut());
    await phone.signIn();

    expect(phone.getStatus()).toBe("conflict");
  });

  it("keeps a late upload response out of the next user's account", async () => {
    const phone = await startSignedInPhone();
    phone.backend.responseDelayMs = 5000;
    await phone.dispatch(uploadRequested());
    phone.backend.responseDelayMs = 0;

    await phone.dispatch(signOut());
    await phone.signIn(OTHER_EMAIL);
    await advanceTime(5000);

    expect(phone.getState().device.account).toMatchObject({ lastBackupAt: null, hasPendingChanges: true });
  });

  it("keeps a late fetch response from the next user", async () => {
    const phone = await startSignedInPhone();
    phone.backend.responseDelayMs = 5000;
    await phone.dispatch(restoreStarted());
    phone.backend.responseDelayMs = 0;

    await phone.dispatch(signOut());
    await phone.signIn(OTHER_EMAIL);
    await advanceTime(5000);

    expect(phone.getBackupState().cloudCopy).toEqual({ status: "missing" });
  });
});

describe("a reset", () => {
  it("leaves the backup untouched when an upload is pending", async () => {
    const phone = await startSignedInPhone();
    const backup = structuredClone(phone.server.backups.get(PARENT_EMAIL));
    await phone.addEvent("swim");

    await phone.dispatch(dataReset());
    await advanceTime(60_000);
    await phone.setForeground(false);

    expect(phone.server.backups.get(PARENT_EMAIL)).toEqual(backup);
  });

  it("ignores the response of an upload in flight", async () => {
    const phone = await startSignedInPhone();
    phone.backend.responseDelayMs = 5000;
    await phone.dispatch(uploadRequested());

    await phone.dispatch(dataReset());
    await advanceTime(5000);

    expect(readStoredData(phone.services).device).toEqual(EMPTY_DEVICE_STATE);
  });
});

describe("after an HTTP 401", () => {
  async function startPhoneWithExpiredSession() {
    const phone = await startSignedInPhone();
    phone.backend.session = null;
    await phone.addEvent("swim");
    await advanceTime(60_000);
    return phone;
  }

  it("makes no further request, even after a relaunch", async () => {
    const phone = await (await startPhoneWithExpiredSession()).relaunchApp();

    expect(phone.getStatus()).toBe("signInRequired");
    expect(phone.backend.calls).toEqual(["putBackup"]);
  });

  it("fetches and then uploads the pending changes when the same user signs in", async () => {
    const phone = await startPhoneWithExpiredSession();

    await phone.signIn();

    expect(phone.backend.calls.slice(-2)).toEqual(["getBackup", "putBackup"]);
    expect(phone.listCloudEventIds()).toEqual(["swim"]);
  });

  it("offers the choice if another phone has taken over the backup meanwhile", async () => {
    const phone = await startPhoneWithExpiredSession();
    phone.server.backups.get(PARENT_EMAIL).deviceId = "device-2";

    await phone.signIn();

    expect(phone.getStatus()).toBe("conflict");
    expect(phone.countUploads()).toBe(1);
  });

  it("does not pass the approval to another user", async () => {
    const phone = await startPhoneWithExpiredSession();

    await phone.signIn(OTHER_EMAIL);
    await phone.setForeground(false);

    expect(phone.getStatus()).toBe("unapproved");
    expect(phone.server.backups.has(OTHER_EMAIL)).toBe(false);
  });
});

it("asks for a sign-in and recreates no backup once the user is deleted", async () => {
  const phone = await startSignedInPhone();
  phone.server.deleteUser(PARENT_EMAIL);

  await phone.dispatch(uploadRequested());

  expect(phone.getStatus()).toBe("signInRequired");
  expect(phone.server.backups.size).toBe(0);
});

it("uploads nothing if Firebase's session belongs to another user than the stored account", async () => {
  const phone = await startSignedInPhone();
  phone.backend.session = { userId: phone.server.findOrCreateUserId(OTHER_EMAIL), email: OTHER_EMAIL };

  await phone.dispatch(uploadRequested());

  expect(phone.server.backups.has(OTHER_EMAIL)).toBe(false);
});

describe("crash reporting", () => {
  it("starts on sign-in and not before", async () => {
    const phone = await startSignedOutPhone();
    expect(phone.services.crashReporter.isRunning).toBe(false);

    await phone.signIn();

    expect(phone.services.crashReporter.isRunning).toBe(true);
  });

  it("starts on a signed-in launch", async () => {
    const phone = await startSignedInPhone();

    expect(phone.services.crashReporter.isRunning).toBe(true);
  });

  it.each([
    ["a sign-out", signOut()],
    ["a reset", dataReset()],
    ["the switch", crashReportingToggled(false)],
  ])("is stopped by %s", async (_description, action) => {
    const phone = await startSignedInPhone();

    await phone.dispatch(action);

    expect(phone.services.crashReporter.isRunning).toBe(false);
  });

  it("stays off after a relaunch once switched off", async () => {
    const phone = await startSignedInPhone();
    await phone.dispatch(crashReportingToggled(false));

    await phone.relaunchApp();

    expect(phone.services.crashReporter.isRunning).toBe(false);
  });
});
