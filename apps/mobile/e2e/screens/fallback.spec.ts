import { test } from "@playwright/test";
import { captureScreen } from "../support/captureScreen";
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
