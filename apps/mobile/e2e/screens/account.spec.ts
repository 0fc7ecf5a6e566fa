import { test } from "@playwright/test";
import { createProfile, LONG_NAMES } from "@test/scenario";
import { createSampleData } from "../../dev/sample-data/createSampleData";
import {
  createAccountWithBackup,
  createUniqueEmail,
  enterEmailedCode,
  failNextCall,
  getCallableUrl,
  pressButton,
  signIn,
  signInToAccount,
  submitEmail,
} from "../support/accountSteps";
import { captureState } from "../support/captureState";
import { openApp } from "../support/openApp";
import { openParentScreen } from "../support/passParentalGate";

const sampleData = createSampleData({ today: "2027-01-12", dayCount: 365 });

test("a new account", async ({ page }) => {
  const email = createUniqueEmail();
  await openParentScreen(page, "/parent/account");
  await captureState(page, "account-signed-out", "Keep the calendar safe");

  await pressButton(page, "Sign up or sign in");
  await captureState(page, "account-email", "Your e-mail address");
  await failNextCall(page, "requestCode", { reason: "rateLimited", retryAfterSeconds: 1500 });
  await submitEmail(page, email);
  await captureState(page, "account-rate-limited", "Too many tries");

  await submitEmail(page, email);
  await page.getByLabel("6-digit code").fill("4821");
  await captureState(page, "account-code", "Check your inbox");
  await failNextCall(page, "verifyCode", { reason: "invalidCode" });
  await page.getByLabel("6-digit code").fill("482100");
  await captureState(page, "account-wrong-code", "That code didn’t work");

  await failNextCall(page, "getBackup", { reason: "serverError" });
  await enterEmailedCode(page, email);
  await captureState(page, "account-fetch-failed", "Something went wrong");
  await pressButton(page, "Try again");
  await captureState(page, "account-no-backup", "No backup yet");

  await pressButton(page, "Start backing up");
  await captureState(page, "account-backed-up", "Everything is backed up");

  await pressButton(page, "Sign out");
  await captureState(page, "account-sign-out", "Yes, sign out");
  await pressButton(page, "Cancel");
  await pressButton(page, "Delete account");
  await captureState(page, "account-delete", "Delete your account?");
  await pressButton(page, "Send me a code");
  await page.getByLabel("6-digit code").fill("482100");
  await captureState(page, "account-delete-code", "Delete account and backup");
  await pressButton(page, "Back");
  await pressButton(page, "Back");

  await page.route(
    getCallableUrl("putBackup"),
    async (route) => {
      await captureState(page, "account-backing-up", "Backing up…");
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, "Back up now");
  await captureState(page, "account-offline", "No connection");

  await failNextCall(page, "putBackup", { reason: "signInRequired" });
  await pressButton(page, "Back up now");
  await captureState(page, "account-sign-in-again", "Backup is paused");
});

test("a build without a backend", async ({ page }) => {
  await openParentScreen(page, "/parent/account?without-backend");
  await captureState(page, "account-unavailable", "Backup is not available");
});

test("conflict", async ({ page }) => {
  await signInToAccount(page, await createAccountWithBackup({ ...sampleData, profile: createProfile(LONG_NAMES) }));
  await captureState(page, "account-conflict", "Which calendar stays?");

  await pressButton(page, "Restore the backup");
  await captureState(page, "account-restore", "Restore this calendar");
  await pressButton(page, "Cancel");
  await pressButton(page, "Replace it with this device’s calendar");
  await captureState(page, "account-replace", "Replace the backup?");

  await failNextCall(page, "putBackup", { reason: "serverError" });
  await pressButton(page, "Replace the backup");
  await captureState(page, "account-server-error", "Something went wrong");
});

test("damaged backup", async ({ page }) => {
  await signInToAccount(page, await createAccountWithBackup({}));
  await captureState(page, "account-damaged", "This backup can’t be read");
});

test("restore from Welcome", async ({ page }) => {
  await openApp(page, { storedJson: null });
  await pressButton(page, "Restore from a backup");
  await captureState(page, "restore-email", "turns on crash reports");
  await signIn(page, createUniqueEmail());
  await captureState(page, "restore-no-backup", "No backup found");

  await pressButton(page, "Use another address");
  await signIn(page, await createAccountWithBackup(sampleData));
  await captureState(page, "restore-found", "We found your calendar");
  await pressButton(page, "Restore this calendar");
  await captureState(page, "restore-reminder-step", "A reminder the evening before");
});
