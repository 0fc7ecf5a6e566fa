import { test } from "@playwright/test";
import { createEvent } from "@two-skies/core/test";
import { captureScreen } from "../support/captureScreen";
import { openParentScreen } from "../support/passParentalGate";

test("notifications", async ({ page }) => {
  const events = [createEvent({ date: "2027-01-19", time: "16:30", icon: "swim", remindMinutesBefore: 60 })];
  await openParentScreen(page, "/parent/notifications", { calendar: { events } });
  await captureScreen(page, "notifications-not-asked");

  await page.getByRole("button", { name: "Allow reminders" }).click();
  await page.getByText("Upcoming reminders").waitFor();
  await captureScreen(page, "notifications-allowed");
});

test("notifications denied", async ({ page }) => {
  await openParentScreen(page, "/parent/notifications?notifications=denied");
  await page.getByRole("button", { name: "Open phone settings" }).waitFor();
  await captureScreen(page, "notifications-denied");
});
