import { test } from "@playwright/test";
import { createProfile, LONG_NAMES } from "@test/scenario";
import { createPackingList } from "@test/todayScenarios";
import { captureScreen } from "../support/captureScreen";
import { openApp } from "../support/openApp";
import { openParentScreen } from "../support/passParentalGate";

const DAY_BEFORE_SWITCH = { path: "/packing", localTime: "2027-01-17T18:00" };

test("the child's checklist", async ({ page }) => {
  const packing = createPackingList(5, { switchDate: "2027-01-18", checkedItemIds: ["item-1", "item-4"] });
  await openApp(page, { ...DAY_BEFORE_SWITCH, calendar: { packing } });
  await captureScreen(page, "packing");

  for (const name of ["School bag", "Medicine", "Toothbrush"]) await page.getByRole("checkbox", { name }).check();
  await captureScreen(page, "packing-complete");
});

test("a full checklist with long names on a dark background", async ({ page }) => {
  const packing = createPackingList(30);
  packing.items[0].name = "Mister Snuggles the bear";
  const profile = createProfile({ ...LONG_NAMES, backgroundId: "space" });
  await openApp(page, { ...DAY_BEFORE_SWITCH, calendar: { packing, profile } });
  await captureScreen(page, "packing-30-items");
});

test("the checklist with nothing to pack", async ({ page }) => {
  await openApp(page, { path: "/packing", calendar: { packing: createPackingList(5) } });
  await captureScreen(page, "packing-empty");
});

test("the parent's empty list", async ({ page }) => {
  await openParentScreen(page, "/parent/packing-list");
  await captureScreen(page, "packing-list-empty");

  await page.getByRole("button", { name: "Add something to pack" }).click();
  await page.getByRole("radio", { name: "Blanket" }).check();
  await captureScreen(page, "packing-list-add");
});

test("the parent's list with items", async ({ page }) => {
  await openParentScreen(page, "/parent/packing-list", { calendar: { packing: createPackingList(30) } });
  await page.getByRole("button", { name: "Teddy" }).first().waitFor();
  await captureScreen(page, "packing-list");

  await page.getByRole("button", { name: "Teddy" }).first().click();
  await page.getByLabel("Name (optional)").fill("Mister Snuggles the brown bear");
  await page.getByRole("button", { name: "Save to the list" }).click();
  await page.getByText("Please use 24 characters or fewer.").waitFor();
  await captureScreen(page, "packing-list-edit-error");
});
