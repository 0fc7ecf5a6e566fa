import { test } from "@playwright/test";
import { captureScreen } from "../support/captureScreen";
import { openApp } from "../support/openApp";

test("not-found screen", async ({ page }) => {
  await openApp(page, { path: "/no-such-screen" });
  await captureScreen(page, "not-found");
});
