import { expect, test, type Page } from "@playwright/test";
import { addUtcDays, expectCalendarToMatch, MILLISECONDS_PER_DAY } from "../support/calendarOracle";
import { passParentalGate } from "../support/passParentalGate";
import { chooseExtendedPreset, clickControl, finishSetup, HOME_NAMES, openPatternStep } from "../support/setupSteps";

const THURSDAY = 4;
const FRIDAY = 5;

/** Clicks a row or a picker, whose label continues with its current value. */
async function clickRow(page: Page, title: string) {
  await page.getByRole("button", { name: `${title},` }).click();
}

async function selectOption(page: Page, fieldLabel: string, optionLabel: string) {
  await clickRow(page, fieldLabel);
  await clickControl(page, optionLabel, "radio");
}

async function addThursdayDinners(page: Page) {
  await clickRow(page, "Events and reminders");
  await clickControl(page, "Add event");
  await page.getByLabel("Title").fill("Dinner with Dad");
  await page.getByLabel("Date", { exact: true }).fill("2027-01-07");
  await selectOption(page, "Repeat", "Every week");
  await clickControl(page, "Save event");
  await clickControl(page, "Back");
}

async function addThanksgivingAndJuly(page: Page) {
  await clickRow(page, "Holidays");
  await clickControl(page, "Add holiday");
  await clickRow(page, "Thanksgiving (US)");
  await page.getByLabel("Last night").fill("2027-11-27");
  await selectOption(page, "Odd years", HOME_NAMES.B);
  await clickControl(page, "Save holiday");

  await clickControl(page, "Add holiday");
  await clickRow(page, "Yearly date range");
  await clickControl(page, "Always the same", "radio");
  await clickControl(page, HOME_NAMES.B, "radio");
  await clickControl(page, "Save holiday");
  await clickControl(page, "Back");
}

function findTexasHoliday(date: Date) {
  const isoDate = date.toISOString().slice(0, 10);
  return [
    { label: "Vacation", startDate: "2027-07-01", endDate: "2027-07-31", homeName: HOME_NAMES.B },
    { label: "Thanksgiving", startDate: "2027-11-25", endDate: "2027-11-27", homeName: HOME_NAMES.B },
    { label: "Vacation", startDate: "2028-07-01", endDate: "2028-07-31", homeName: HOME_NAMES.B },
    { label: "Thanksgiving", startDate: "2028-11-23", endDate: "2028-11-25", homeName: HOME_NAMES.A },
  ].find(({ startDate, endDate }) => startDate <= isoDate && isoDate <= endDate);
}

function isFirstThirdOrFifthFriday(date: Date) {
  const day = date.getUTCDate();
  return date.getUTCDay() === FRIDAY && (day <= 7 || (day >= 15 && day <= 21) || day >= 29);
}

test("a Texas standard order is right for 24 months", async ({ page }) => {
  await openPatternStep(page, HOME_NAMES, "2027-01-15T09:00");
  await chooseExtendedPreset(page, "Weekends of the month");
  await page.getByLabel("Switch time").fill("18:00");
  await finishSetup(page);
  await clickControl(page, "For grown-ups");
  await passParentalGate(page);
  await addThursdayDinners(page);
  await addThanksgivingAndJuly(page);
  await clickControl(page, "Back");

  await expect(page.getByText("Switching today · 6:00 PM")).toBeVisible();
  await expectCalendarToMatch(page, "2027-01", {
    getHomeName(date) {
      const isWeekendNight = [date, addUtcDays(date, -1)].some(isFirstThirdOrFifthFriday);
      return findTexasHoliday(date)?.homeName ?? (isWeekendNight ? HOME_NAMES.B : HOME_NAMES.A);
    },
    listNotes: (date) => [findTexasHoliday(date)?.label, date.getUTCDay() === THURSDAY && "1 event"].filter(Boolean),
  });
});

test("French even weeks with a Friday switch are right for 24 months, across week 53", async ({ page }) => {
  await openPatternStep(page, HOME_NAMES, "2026-11-18T09:00");
  await chooseExtendedPreset(page, "Even and odd weeks");
  await clickControl(page, HOME_NAMES.B, "radio");
  await clickControl(page, "Friday", "radio");
  await clickControl(page, "The Friday before", "radio");
  await finishSetup(page);

  await expectCalendarToMatch(page, "2026-11", {
    getHomeName(date) {
      // The nights from a Friday end on a Thursday, and ISO week n contains the nth Thursday of its year.
      const thursday = addUtcDays(date, (THURSDAY - date.getUTCDay() + 7) % 7);
      const dayOfYearIndex = (thursday.getTime() - Date.UTC(thursday.getUTCFullYear())) / MILLISECONDS_PER_DAY;
      const weekNumber = Math.floor(dayOfYearIndex / 7) + 1;
      return weekNumber % 2 === 0 ? HOME_NAMES.B : HOME_NAMES.A;
    },
  });
});

test("a firefighter's 48/96 is right for 24 months", async ({ page }) => {
  await openPatternStep(page);
  await chooseExtendedPreset(page, "48/96");
  await page.getByLabel("First duty day of a rotation").fill("2027-01-17");
  await clickControl(page, HOME_NAMES.B, "radio");
  await finishSetup(page);

  await expectCalendarToMatch(page, "2027-01", {
    getHomeName(date) {
      // The rotation of 2026-12-30 is three rotations before the one that was entered.
      const elapsedHours = (date.getTime() - Date.parse("2026-12-30")) / 3_600_000;
      const isOnDuty = elapsedHours % (48 + 96) < 48;
      return isOnDuty ? HOME_NAMES.A : HOME_NAMES.B;
    },
  });
});
