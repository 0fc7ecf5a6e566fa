import { expect, test, type Locator, type Page } from "@playwright/test";
import { createOverride } from "@two-skies/core/test";
import { openParentScreen } from "../support/passParentalGate";
import { clickControl, openPatternStep } from "../support/setupSteps";

/** With the timers paused, the second tap is within the double-tap interval however slow the host is. */
async function doubleTapControl(page: Page, control: Locator) {
  await control.click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await control.dblclick({ delay: 50 });
}

test("a double tap on Save pattern does not answer the reminder step", async ({ page }) => {
  await openPatternStep(page);

  await doubleTapControl(page, page.getByRole("button", { name: "Save pattern" }));

  await expect(page.getByRole("button", { name: "Turn on reminders" })).toBeVisible();
});

test("a double tap on the add button does not save the form that it opens", async ({ page }) => {
  await openParentScreen(page, "/parent/overrides", { calendar: { overrides: [createOverride()] } });

  await doubleTapControl(page, page.getByRole("button", { name: "Add override" }));

  await expect(page.getByText("New override")).toBeVisible();
});

test("a double tap on an option does not save the form under it", async ({ page }) => {
  await openParentScreen(page, "/parent/events");
  await clickControl(page, "Add event");
  await page.getByLabel("Title").fill("Swim");
  await clickControl(page, "Repeat, Does not repeat");

  await doubleTapControl(page, page.getByRole("radio", { name: "Every year" }));

  await expect(page.getByRole("button", { name: "Repeat, Every year" })).toBeVisible();
});
