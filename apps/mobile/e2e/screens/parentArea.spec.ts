import { test, type Page } from "@playwright/test";
import { createSignedInOptions } from "@test/accountScenario";
import { createProfile, LONG_NAMES } from "@test/scenario";
import { EMPTY_CALENDAR_DATA } from "@two-skies/core";
import { createOverride, createPattern } from "@two-skies/core/test";
import { captureScreen } from "../support/captureScreen";
import { openApp } from "../support/openApp";
import { openParentScreen, passParentalGate, submitGateAnswer } from "../support/passParentalGate";

const clickButton = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true }).click();

async function captureWithText(page: Page, text: string, name: string) {
  await page.getByText(text).filter({ visible: true }).waitFor();
  await captureScreen(page, name);
}

test("math gate", async ({ page }) => {
  await openApp(page, { path: "/parent" });
  await clickButton(page, "5");
  await captureScreen(page, "gate-question");
  await submitGateAnswer(page, "");
  await captureWithText(page, "Not quite", "gate-wrong-answer");
  await submitGateAnswer(page, "1");
  await submitGateAnswer(page, "1");
  await page.clock.fastForward(8000);
  await captureWithText(page, "short break", "gate-lockout");
});

test("hub and reset", async ({ page }) => {
  const override = createOverride({ label: "Ski weekend", startDate: "2027-01-30", endDate: "2027-01-31" });
  await openParentScreen(page, "/parent", { calendar: { overrides: [override] } });
  await captureWithText(page, "Next switch", "hub");
  await clickButton(page, "Reset all data");
  await passParentalGate(page);
  await captureWithText(page, "Erase everything?", "reset-no-backup");
});

test("reset with a backup", async ({ page }) => {
  await openParentScreen(page, "/parent/reset", createSignedInOptions());
  await passParentalGate(page);
  await captureWithText(page, "This calendar is backed up", "reset-backed-up");
});

test("settings and privacy", async ({ page }) => {
  await openParentScreen(page, "/parent/settings");
  await captureWithText(page, "Preferences", "settings");
  await clickButton(page, /^Language/);
  await captureWithText(page, "Deutsch", "settings-language");
  await clickButton(page, "Close");
  await page.getByLabel("Moon home").fill("Mom's house");
  await page.clock.fastForward("05:01");
  await captureWithText(page, "Answer to continue", "gate-over-form");
  await passParentalGate(page);
  await clickButton(page, "Save names");
  await captureScreen(page, "settings-name-error");
  await clickButton(page, /^Privacy/);
  await captureWithText(page, "Your calendar is yours", "privacy");
});

test("German with long names and no switch", async ({ page }) => {
  const calendar = {
    profile: createProfile(LONG_NAMES),
    patterns: [createPattern({ kind: "custom", cycle: ["A"] })],
    settings: { ...EMPTY_CALENDAR_DATA.settings, language: "de" as const },
  };
  await openParentScreen(page, "/parent", { calendar });
  await captureWithText(page, "Nächster Wechsel", "hub-no-switch-german");
  await clickButton(page, "Alle Daten löschen");
  await passParentalGate(page);
  await captureWithText(page, "Alles löschen?", "reset-german");
  await clickButton(page, "Abbrechen");
  await clickButton(page, /^Einstellungen/);
  await clickButton(page, /^Dieses Handy/);
  await captureWithText(page, "Bleibt dieses Handy", "settings-device-home-german");
});

test("recovery from damaged data", async ({ page }) => {
  await openApp(page, { storedJson: "{" });
  await captureScreen(page, "recovery-damaged");
  await clickButton(page, "Try again");
  await captureWithText(page, "We tried again", "recovery-retry-failed");
});

test("recovery from newer data", async ({ page }) => {
  await openApp(page, { storedJson: '{"schemaVersion":2}' });
  await captureScreen(page, "recovery-newer-version");
});
