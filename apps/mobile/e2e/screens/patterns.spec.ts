import { expect, test, type Page } from "@playwright/test";
import { createCalendarData, LONG_NAMES } from "@test/scenario";
import { buildPattern, createPatternDraft, EMPTY_CALENDAR_DATA, setPreset } from "@two-skies/core";
import { createPattern } from "@two-skies/core/test";
import { captureScreen } from "../support/captureScreen";
import { openApp } from "../support/openApp";
import { openParentScreen } from "../support/passParentalGate";
import { chooseExtendedPreset, clickControl, HOME_NAMES, openPatternStep } from "../support/setupSteps";

const [currentPattern] = createCalendarData().patterns;
const patterns = [
  createPattern({ id: "earlier", startDate: "2026-03-02" }),
  currentPattern,
  buildPattern(setPreset(createPatternDraft("2027-06-07"), "two_weeks"), { ...currentPattern, id: "upcoming" }),
];

async function scrollToText(page: Page, text: string) {
  await page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

test("setup with the basic presets", async ({ page }) => {
  await openApp(page, { storedJson: null });
  await captureScreen(page, "setup-names");

  await page.getByLabel("Sun home").fill("Home");
  await page.getByLabel("Moon home").fill("home");
  await clickControl(page, "Choose a schedule");
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "setup-names-duplicate");

  await page.getByLabel("Sun home").fill(HOME_NAMES.A);
  await page.getByLabel("Moon home").fill(HOME_NAMES.B);
  await clickControl(page, "Choose a schedule");
  await clickControl(page, "2-2-3", "radio");
  await page.getByLabel("Start date").fill("2027-01-11");
  await captureScreen(page, "setup-pattern");

  await clickControl(page, "Custom", "radio");
  await scrollToText(page, "Repeats every");
  await captureScreen(page, "setup-pattern-custom");

  await clickControl(page, "More schedules");
  await page.getByRole("dialog").waitFor();
  await captureScreen(page, "setup-pattern-more");
});

test("the other presets with long names", async ({ page }) => {
  await openPatternStep(page, { A: LONG_NAMES.homeAName, B: LONG_NAMES.homeBName });
  await chooseExtendedPreset(page, "Every other weekend");
  await captureScreen(page, "setup-pattern-alternate-weekends");

  await chooseExtendedPreset(page, "Weekends of the month");
  await clickControl(page, "Times by weekday", "switch");
  await scrollToText(page, "Weekends at");
  await captureScreen(page, "setup-pattern-monthly-weekends");

  await clickControl(page, "Times by weekday", "switch");
  await chooseExtendedPreset(page, "Your own days on and off");
  await scrollToText(page, "Days on duty");
  await captureScreen(page, "setup-pattern-shifts");

  await chooseExtendedPreset(page, "Even and odd weeks");
  await clickControl(page, "Previous 4 weeks");
  await page.getByRole("alert").scrollIntoViewIfNeeded();
  await captureScreen(page, "setup-pattern-odd-weeks");
});

test("pattern list and its sheets", async ({ page }) => {
  await openParentScreen(page, "/parent/patterns", { calendar: { patterns } });
  await captureScreen(page, "patterns-list");

  await clickControl(page, "Remove Two weeks each from Jun 7");
  await page.getByRole("dialog").waitFor();
  await captureScreen(page, "patterns-remove");
  await clickControl(page, "Cancel");

  await clickControl(page, "Edit 2-2-3 since Dec 28, 2026");
  await clickControl(page, "2-2-5-5", "radio");
  await clickControl(page, "Save pattern");
  await page.getByRole("dialog").waitFor();
  await captureScreen(page, "patterns-save-new-schedule");

  await clickControl(page, "A correction", "radio");
  await captureScreen(page, "patterns-save-correction");

  await clickControl(page, "Close");
  await captureScreen(page, "patterns-edit");

  await page.getByLabel("Start date").fill("2027-06-07");
  await clickControl(page, "Save pattern");
  await clickControl(page, "Save new schedule");
  await page.getByText("Replace this pattern?").waitFor();
  await captureScreen(page, "patterns-replace");
});

test("even and odd weeks in German", async ({ page }) => {
  const settings = { ...EMPTY_CALENDAR_DATA.settings, language: "de" as const };
  await openParentScreen(page, "/parent/pattern-editor", { calendar: { settings } });
  await captureScreen(page, "patterns-german");

  await clickControl(page, "Weitere Pläne");
  await clickControl(page, "Gerade und ungerade Wochen", "radio");
  await clickControl(page, "Freitag", "radio");
  await scrollToText(page, "Beginn");
  await captureScreen(page, "patterns-german-week-parity");
});
