import { test } from "@playwright/test";
import { TYPICAL_MONTH } from "../support/calendarRecords";
import { captureScreen } from "../support/captureScreen";
import { openParentScreen } from "../support/passParentalGate";

test("print options", async ({ page }) => {
  await openParentScreen(page, "/parent/print", { calendar: TYPICAL_MONTH });
  await captureScreen(page, "print-one-month");

  await page.getByRole("button", { name: "Months to print: more" }).click({ clickCount: 2 });
  await page.getByRole("radio", { name: "A4" }).click();
  await captureScreen(page, "print-three-months");

  // The browser's printer stand-in appends a frame to the body.
  await page.evaluate(() => {
    document.body.append = () => {
      throw new Error("printer unavailable");
    };
  });
  await page.getByRole("button", { name: "Print 3 pages" }).click();
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "print-failed");
});
