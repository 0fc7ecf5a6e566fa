import { expect, test, type Page } from "@playwright/test";
import { STORAGE_KEY } from "@/storage/storageKey";
import { createSampleData } from "../../dev/sample-data/createSampleData";
import { createUniqueEmail, enterEmailedCode, pressButton, signIn, signInToAccount } from "../support/accountSteps";
import { openApp } from "../support/openApp";
import { passParentalGate } from "../support/passParentalGate";

const calendar = createSampleData({ today: "2027-01-15", dayCount: 365 });

function readStoredCalendar(page: Page) {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.calendar, STORAGE_KEY);
}

/** Returns the address of the new account. */
async function backUpToNewAccount(page: Page) {
  const email = createUniqueEmail();
  await signInToAccount(page, email, { calendar });
  await pressButton(page, "Start backing up");
  await page.getByText("Everything is backed up").waitFor();
  return email;
}

test("restores the pattern, overrides, events, moods and stickers after a reinstall", async ({ page, browser }) => {
  const email = await backUpToNewAccount(page);
  const original = await readStoredCalendar(page);
  const { patterns, overrides, events, moodEntries, stickers } = original;
  for (const records of [patterns, overrides, events, moodEntries, stickers.checkIns]) expect(records).not.toEqual([]);

  const reinstalledPage = await browser.newPage();
  await openApp(reinstalledPage, { storedJson: null });
  await pressButton(reinstalledPage, "Restore from a backup");
  await signIn(reinstalledPage, email);
  await pressButton(reinstalledPage, "Restore this calendar");
  await pressButton(reinstalledPage, "Turn on reminders");

  await expect(reinstalledPage.getByText("Tonight you sleep at")).toBeVisible();
  await expect.poll(() => readStoredCalendar(reinstalledPage)).toEqual(original);
  await reinstalledPage.close();
});

test("keeps the session across a relaunch", async ({ page }) => {
  await backUpToNewAccount(page);

  await page.reload();
  await passParentalGate(page);
  await pressButton(page, "Restore from the backup");

  await expect(page.getByRole("button", { name: "Restore this calendar" })).toBeVisible();
});

test("leaves no backup after the account is deleted", async ({ page }) => {
  const email = await backUpToNewAccount(page);

  await pressButton(page, "Delete account");
  await pressButton(page, "Send me a code");
  await enterEmailedCode(page, email);
  await pressButton(page, "Delete account and backup");
  await pressButton(page, "Sign up or sign in");
  await signIn(page, email);

  await expect(page.getByText("No backup yet")).toBeVisible();
});
