import { test } from "@playwright/test";
import { createSignedInOptions } from "@test/accountScenario";
import { createProfile, LONG_NAMES } from "@test/scenario";
import { EMPTY_CALENDAR_DATA } from "@two-skies/core";
import { createOverride, createPattern } from "@two-skies/core/test";
import { STORAGE_KEY } from "@/storage/storageKey";
import { pressButton } from "../support/accountSteps";
import { captureState } from "../support/captureState";
import { openApp } from "../support/openApp";
import { openParentScreen, passParentalGate, submitGateAnswer } from "../support/passParentalGate";

test("gate, hub, reset, settings and privacy", async ({ page }) => {
  const override = createOverride({ label: "Ski weekend", startDate: "2027-01-30", endDate: "2027-01-31" });
  await openApp(page, { path: "/parent", calendar: { overrides: [override] } });
  await pressButton(page, "5");
  await captureState(page, "gate-question", "Answer to open");
  await submitGateAnswer(page, "");
  await captureState(page, "gate-wrong-answer", "Not quite");
  await submitGateAnswer(page, "1");
  await submitGateAnswer(page, "1");
  await page.clock.fastForward(8000);
  await captureState(page, "gate-lockout", "short break");

  await page.clock.fastForward(30_000);
  await passParentalGate(page);
  await captureState(page, "hub", "Next switch");
  await pressButton(page, "Reset all data");
  await passParentalGate(page);
  await captureState(page, "reset-no-backup", "Erase everything?");
  await pressButton(page, "Cancel");

  await pressButton(page, /^Settings/);
  await captureState(page, "settings", "Preferences");
  await pressButton(page, /^Language/);
  await captureState(page, "settings-language", "Deutsch");
  await pressButton(page, "Close");
  await page.getByLabel("Moon home").fill("Mom's house");
  await page.clock.fastForward("05:01");
  await captureState(page, "gate-over-form", "Answer to continue");
  await passParentalGate(page);
  await pressButton(page, "Save names");
  await captureState(page, "settings-name-error", "different names");
  await pressButton(page, /^Privacy/);
  await captureState(page, "privacy", "Your calendar is yours");
});

test("German with long names, a backup and no switch", async ({ page }) => {
  const signedInOptions = createSignedInOptions();
  const calendar = {
    ...signedInOptions.calendar,
    profile: createProfile(LONG_NAMES),
    patterns: [createPattern({ kind: "custom", cycle: ["A"] })],
    settings: { ...EMPTY_CALENDAR_DATA.settings, language: "de" as const },
  };
  await openParentScreen(page, "/parent", { ...signedInOptions, calendar });
  await captureState(page, "hub-no-switch-german", "Nächster Wechsel");
  await pressButton(page, "Alle Daten löschen");
  await passParentalGate(page);
  await captureState(page, "reset-backed-up-german", "Dieser Kalender ist gesichert");
  await pressButton(page, "Abbrechen");
  await pressButton(page, /^Einstellungen/);
  await pressButton(page, /^Dieses Gerät/);
  await captureState(page, "settings-device-home-german", "Bleibt dieses Gerät");
});

test("recovery", async ({ page }) => {
  await openApp(page, { storedJson: '{"schemaVersion":2}' });
  await captureState(page, "recovery-newer-version", "needs an update");

  await page.evaluate((key) => localStorage.setItem(key, "{"), STORAGE_KEY);
  await pressButton(page, "Try again");
  await captureState(page, "recovery-damaged-after-retry", "We tried again");
});
