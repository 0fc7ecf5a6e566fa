import { test } from "@playwright/test";
import { captureScreen } from "../support/captureScreen";
import { captureState } from "../support/captureState";
import { openApp } from "../support/openApp";

test("not-found screen and failed write", async ({ page }) => {
  await openApp(page, { path: "/no-such-screen" });
  await captureScreen(page, "not-found");

  await page.getByRole("button", { name: "Today" }).click();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("quota exceeded");
    };
  });
  await page.getByRole("button", { name: "Feelings" }).click();
  await page.getByLabel("Happy").click();
  await page.getByText("is not saved yet").waitFor();
  await captureScreen(page, "write-error");
});

test("a screen that throws", async ({ page }) => {
  await openApp(page);
  // The calendar needs a date format that Today has not created.
  await page.evaluate(() => {
    Intl.DateTimeFormat = function () {
      throw new Error("format unavailable");
    };
  });

  await page.getByRole("button", { name: "Calendar" }).click();

  await captureState(page, "render-error", "Oops!");
});
