import { test, type Page } from "@playwright/test";
import { createProfile, LONG_NAMES } from "@test/scenario";
import { EMPTY_CALENDAR_DATA, HOLIDAY_TEMPLATES } from "@two-skies/core";
import { createEvent, createHolidayRule, createOverride } from "@two-skies/core/test";
import { captureScreen } from "../support/captureScreen";
import { openParentScreen } from "../support/passParentalGate";

const overrides = [
  createOverride({ id: "ski", startDate: "2027-01-30", endDate: "2027-01-31" }),
  createOverride({ id: "swap", label: "", startDate: "2027-02-19", endDate: "2027-02-21", home: "A" }),
  createOverride({ id: "spring", label: "Spring break", startDate: "2027-03-26", endDate: "2027-04-03" }),
  createOverride({ id: "winter", label: "Winter break", startDate: "2026-12-28", endDate: "2027-01-02", home: "A" }),
];

const holidayRules = [
  createHolidayRule({ id: "christmas", ...HOLIDAY_TEMPLATES.christmasEveAndDay, oddYearHome: "A" }),
  createHolidayRule({ id: "father", label: "Father’s Day", ...HOLIDAY_TEMPLATES.fathersDay }),
  createHolidayRule({
    id: "easter",
    label: "Easter",
    ...HOLIDAY_TEMPLATES.easterWestern,
    evenYearHome: null,
    oddYearHome: "A",
  }),
];

const events = [
  createEvent({
    id: "dinner",
    title: "Dinner with Dad",
    date: "2027-01-07",
    time: "18:00",
    icon: "dinner",
    remindMinutesBefore: 60,
    recurrence: { frequency: "weekly", endDate: "2027-12-30", skippedDates: ["2027-02-04"] },
  }),
  createEvent({ id: "party", title: "Leo’s birthday party", date: "2027-01-23", time: "14:00", icon: "birthday" }),
  createEvent({ id: "photo", title: "School photo", date: "2027-02-02" }),
  createEvent({ id: "dentist", title: "Dentist", date: "2027-01-05", time: "15:30", icon: "dentist" }),
];

async function pressControl(page: Page, name: string | RegExp, role: "button" | "radio" = "button") {
  await page.getByRole(role, { name }).click();
}

async function captureText(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).first().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

/** Goes back to the hub and opens its row with `title`. */
async function openHubRow(page: Page, title: string) {
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await pressControl(page, `${title},`);
}

test("the first override, event and holiday", async ({ page }) => {
  await openParentScreen(page, "/parent/overrides");
  await captureText(page, "Plans changed?", "overrides-empty");
  await pressControl(page, "Add override");
  await captureText(page, "New override", "overrides-new");
  await pressControl(page, "Next weekend", "radio");
  await pressControl(page, "Close");
  await captureText(page, "Leave without saving?", "overrides-discard");
  await pressControl(page, "Discard changes");

  await openHubRow(page, "Events and reminders");
  await captureText(page, "Things to look forward to", "events-empty");
  await pressControl(page, "Add event");
  await captureText(page, "New event", "events-new");
  await pressControl(page, /^Reminder,/);
  await captureText(page, "That day at", "events-reminder");
  await pressControl(page, "No reminder", "radio");
  await pressControl(page, "Close");

  await openHubRow(page, "Holidays");
  await captureText(page, "Set each holiday once", "holidays-empty");
  await pressControl(page, "Add holiday");
  await captureText(page, "Choose a holiday", "holidays-templates");
  await pressControl(page, "Thanksgiving (US)");
  await page.getByLabel("First night").fill("2027-11-24");
  await page.getByLabel("Last night").fill("2027-11-27");
  await captureText(page, "New holiday", "holidays-new");
});

test("stored overrides and holidays with long names", async ({ page }) => {
  const calendar = { overrides, holidayRules, profile: createProfile(LONG_NAMES) };
  await openParentScreen(page, "/parent/holidays", { calendar });
  await captureText(page, "Christmas", "holidays-list");
  await pressControl(page, "Father’s Day");
  await pressControl(page, LONG_NAMES.homeAName, "radio");
  await pressControl(page, "Save holiday");
  await captureText(page, "Change the past too?", "holidays-past-change");
  await pressControl(page, "Change every year");

  await openHubRow(page, "Overrides");
  await pressControl(page, "Add override");
  await page.getByLabel("First night").fill("2027-01-25");
  await page.getByLabel("Last night").fill("2027-01-20");
  await pressControl(page, "Save override");
  await captureText(page, "Not saved yet", "overrides-error");
  await page.getByLabel("Last night").fill("2027-02-03");
  await pressControl(page, LONG_NAMES.homeAName, "radio");
  await pressControl(page, /^Start time/);
  await captureText(page, "this replaces", "overrides-overlap");
  await pressControl(page, "Save override");
  await captureText(page, "Override saved", "overrides-saved");
});

test("stored events, and a full list of holidays", async ({ page }) => {
  const fullList = Array.from({ length: 100 }, (_, index) => createHolidayRule({ id: `rule-${index}` }));
  await openParentScreen(page, "/parent/events", { calendar: { events, holidayRules: fullList } });
  await captureText(page, "Dinner with Dad", "events-list");
  await pressControl(page, "Dinner with Dad");
  await captureText(page, "Edit event", "events-repeating");
  await pressControl(page, "Skip dates");
  await captureText(page, "Skipped", "events-skip");
  await pressControl(page, "Done");
  await pressControl(page, "Delete event");
  await captureText(page, "Delete this event?", "events-delete");
  await pressControl(page, "Cancel");
  await pressControl(page, "Close");

  await openHubRow(page, "Holidays");
  await pressControl(page, "Add holiday");
  await captureText(page, "This list is full", "holidays-full");
});

test("a custom holiday in German", async ({ page }) => {
  const settings = { ...EMPTY_CALENDAR_DATA.settings, language: "de" as const };
  await openParentScreen(page, "/parent/holidays", { calendar: { settings, profile: createProfile(LONG_NAMES) } });
  await pressControl(page, "Feiertag hinzufügen");
  await pressControl(page, "Eigene Regel");
  await pressControl(page, /^Tag,/);
  await captureText(page, /^31$/, "holidays-day-german");
  await pressControl(page, "10", "radio");
  await captureText(page, "Neuer Feiertag", "holidays-custom-german");
  await captureText(page, /^2030/, "holidays-preview-german");
});
