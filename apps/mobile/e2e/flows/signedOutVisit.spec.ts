import { expect, test, type Page } from "@playwright/test";
import { createUniqueEmail, pressButton, signInToAccount } from "../support/accountSteps";
import { openApp } from "../support/openApp";
import { passParentalGate } from "../support/passParentalGate";

const HUB_BUTTON_NAMES = [
  /^Pattern/,
  /^Overrides/,
  /^Holidays/,
  /^Events/,
  /^Packing list/,
  /^Fridge calendar/,
  /^Notifications/,
  /^Settings/,
  /^Reset all data/,
];

/** Returns a function that reads which SDKs have started. The dev entry's crash reporter logs in place of Sentry. */
function watchSdks(page: Page) {
  const messages = [];
  page.on("console", (message) => messages.push(message.text()));
  return async () => {
    // Firebase opens its heartbeat database when an app is initialized.
    const databases = await page.evaluate(() => indexedDB.databases());
    return {
      hasFirebaseStarted: databases.some(({ name }) => name.startsWith("firebase")),
      hasCrashReporterStarted: messages.includes("Crash reporting started"),
    };
  };
}

async function visitChildAndParentScreens(page: Page) {
  for (const name of ["Stickers", "Scenes", "Calendar"]) {
    await pressButton(page, name);
    await pressButton(page, "Back");
  }
  await pressButton(page, "Feelings");
  await page.getByLabel("Happy", { exact: true }).click();
  await pressButton(page, "Today");
  // Past the delay of an automatic backup.
  await page.clock.fastForward(61_000);

  await pressButton(page, "For grown-ups");
  await passParentalGate(page);
  for (const name of HUB_BUTTON_NAMES) {
    await pressButton(page, name);
    await pressButton(page, "Back");
  }
  await pressButton(page, /^Account and backup/);
  await pressButton(page, "Sign up or sign in");
  await page.getByLabel("E-mail address").fill("parent@example.com");
}

test("a signed-out visit makes no request and starts neither Firebase nor crash reporting", async ({
  page,
  baseURL,
}) => {
  const readSdkState = watchSdks(page);
  const unexpectedUrls = [];
  page.context().on("request", (request) => {
    const isAsset =
      request.url().startsWith(`${baseURL}/`) &&
      ["document", "script", "font", "image", "media"].includes(request.resourceType());
    if (!isAsset) unexpectedUrls.push(request.url());
  });
  page.on("websocket", (socket) => unexpectedUrls.push(socket.url()));

  await openApp(page);
  await visitChildAndParentScreens(page);

  expect(unexpectedUrls).toEqual([]);
  expect(await readSdkState()).toEqual({ hasFirebaseStarted: false, hasCrashReporterStarted: false });
});

test("a sign-in starts Firebase and crash reporting", async ({ page }) => {
  const readSdkState = watchSdks(page);

  await signInToAccount(page, createUniqueEmail());

  await expect.poll(readSdkState).toEqual({ hasFirebaseStarted: true, hasCrashReporterStarted: true });
});
