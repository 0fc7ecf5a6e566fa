import { expect, test, type Page } from "@playwright/test";
import { clickControl, finishSetup, openPatternStep } from "../support/setupSteps";

async function expectTonightAtHomeA(page: Page) {
  await expect(page.getByText("Mom's house", { exact: true })).toBeVisible();
  await expect(page.getByText("3 sleeps until Dad's house")).toBeVisible();
}

async function expectFebruarySchedule(page: Page) {
  await clickControl(page, "Calendar");
  await clickControl(page, "Next month");
  await expect(page.getByLabel("Monday, February 1, Dad's house, switch day")).toBeVisible();
  await expect(page.getByLabel("Wednesday, February 3, Mom's house, switch day")).toBeVisible();
}

test("a new user's 2-2-3 shows on Today and in the calendar, also after a relaunch", async ({ page }) => {
  await openPatternStep(page);
  await clickControl(page, "2-2-3", "radio");
  await page.getByLabel("Start date").fill("2027-01-11");
  await finishSetup(page);

  await expectTonightAtHomeA(page);
  await expectFebruarySchedule(page);

  await clickControl(page, "Back");
  await page.waitForURL("/");
  await page.reload();

  await expectTonightAtHomeA(page);
  await expectFebruarySchedule(page);
});
