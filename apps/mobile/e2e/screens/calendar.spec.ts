import { test, type Page } from "@playwright/test";
import { MAXIMUM_CONTENT_MONTH, TYPICAL_MONTH } from "../support/calendarRecords";
import { captureScreen } from "../support/captureScreen";
import { openApp } from "../support/openApp";

async function pressButton(page: Page, name: string, expectedText: string) {
  await page.getByRole("button", { name, exact: true }).click();
  await page.getByText(expectedText).waitFor();
}

test("calendar", async ({ page }) => {
  await openApp(page, { path: "/calendar", calendar: TYPICAL_MONTH });
  await captureScreen(page, "calendar-current-month");
  await pressButton(page, "Next month", "February 2027");
  await captureScreen(page, "calendar-next-month");
});

test("day detail", async ({ page }) => {
  await openApp(page, { path: "/day/2027-01-08", calendar: TYPICAL_MONTH });
  await captureScreen(page, "day-past-with-mood");
  await pressButton(page, "Next day", "6 sleeps ago");
  await captureScreen(page, "day-past");
  await pressButton(page, "Today", "That’s today");
  await captureScreen(page, "day-today");
  await pressButton(page, "Next day", "Tomorrow");
  await captureScreen(page, "day-tomorrow");
});

test("day detail of a distant holiday", async ({ page }) => {
  await openApp(page, { path: "/day/2028-12-25", calendar: TYPICAL_MONTH });
  await captureScreen(page, "day-distant-holiday");
});

test("calendar and day detail with long texts", async ({ page }) => {
  await openApp(page, { path: "/calendar", calendar: MAXIMUM_CONTENT_MONTH });
  await captureScreen(page, "calendar-long-names");
  await page.getByRole("button", { name: /January 30/ }).click();
  await page.getByText("In 15 sleeps").waitFor();
  await captureScreen(page, "day-long-names");
  await page.getByRole("listitem").last().scrollIntoViewIfNeeded();
  await captureScreen(page, "day-eight-events");
});

test.describe("in German", () => {
  test.use({ locale: "de-DE" });

  test("calendar and day detail", async ({ page }) => {
    await openApp(page, { path: "/calendar", calendar: TYPICAL_MONTH, localTime: "2027-02-02T09:00" });
    await captureScreen(page, "calendar-german");
    await page.getByRole("button", { name: /Freitag, 5. Februar/ }).click();
    await page.getByText("Noch 3-mal schlafen").waitFor();
    await captureScreen(page, "day-german");
  });
});
