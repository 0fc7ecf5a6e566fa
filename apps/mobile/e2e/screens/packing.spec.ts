import { test, type Page } from "@playwright/test";
import { createProfile, LONG_NAMES } from "@test/scenario";
import { createPackingList } from "@test/todayScenarios";
import { captureScreen } from "../support/captureScreen";
import { openApp } from "../support/openApp";
import { passParentalGate } from "../support/passParentalGate";

const DAY_BEFORE_SWITCH = { path: "/packing", localTime: "2027-01-17T18:00" };

test("the child's checklist", async ({ page }) => {
  const packing = createPackingList(5, { switchDate: "2027-01-18", checkedItemIds: ["item-1", "item-4"] });
  await openApp(page, { ...DAY_BEFORE_SWITCH, calendar: { packing } });
  await captureScreen(page, "packing");

  for (const name of ["School bag", "Medicine", "Toothbrush"]) await page.getByRole("checkbox", { name }).check();
  await captureScreen(page, "packing-complete");
});

async function openParentList(page: Page) {
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "For grown-ups" }).click();
  await passParentalGate(page);
  await page.getByRole("button", { name: "Packing list" }).click();
  await page.getByRole("button", { name: "Add something to pack" }).waitFor();
}

test("an empty list", async ({ page }) => {
  await openApp(page, { path: "/packing" });
  await captureScreen(page, "packing-empty");

  await openParentList(page);
  await captureScreen(page, "packing-list-empty");

  await page.getByRole("button", { name: "Add something to pack" }).click();
  await page.getByRole("radio", { name: "Blanket" }).check();
  await captureScreen(page, "packing-list-add");
});

test("a full list with long names on a dark background", async ({ page }) => {
  const packing = createPackingList(30);
  packing.items[0].name = "Mister Snuggles the bear";
  const profile = createProfile({ ...LONG_NAMES, backgroundId: "space" });
  await openApp(page, { ...DAY_BEFORE_SWITCH, calendar: { packing, profile } });
  await captureScreen(page, "packing-30-items");

  await openParentList(page);
  await page.getByRole("button", { name: "Mister Snuggles" }).waitFor();
  await captureScreen(page, "packing-list");

  await page.getByRole("button", { name: "Mister Snuggles" }).click();
  await page.getByLabel("Name (optional)").fill("Mister Snuggles the brown bear");
  await page.getByRole("button", { name: "Save to the list" }).click();
  await page.getByText("Please use 24 characters or fewer.").waitFor();
  await captureScreen(page, "packing-list-edit-error");
});
