import { expect, test, type Page } from "@playwright/test";
import { createUniqueEmail, pressButton, submitEmail } from "../support/accountSteps";
import { openApp } from "../support/openApp";
import { openParentScreen, passParentalGate } from "../support/passParentalGate";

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

/** Firebase opens its heartbeat database when an app is initialized, and Sentry keeps its client on a global carrier. */
function readSdkState(page: Page) {
  return page.evaluate(async () => ({
    isFirebaseInitialized: (await indexedDB.databases()).some(({ name }) => name.startsWith("firebase")),
    isSentryInitialized: Object.values(globalThis.__SENTRY__ ?? {}).some((carrier) =>
      carrier.defaultCurrentScope?.getClient(),
    ),
  }));
}

async function visitEveryScreen(page: Page) {
  for (const name of ["Stickers", "Scenes", "Calendar"]) {
    await pressButton(page, name);
    await pressButton(page, "Back");
  }
  await pressButton(page, "Feelings");
  await page.getByLabel("Happy", { exact: true }).click();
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

test("a signed-out visit makes no request and initializes neither Firebase nor Sentry", async ({ page, baseURL }) => {
  const unexpectedUrls = [];
  page.context().on("request", (request) => {
    const isAsset =
      request.url().startsWith(`${baseURL}/`) &&
      ["document", "script", "font", "image", "media"].includes(request.resourceType());
    if (!isAsset) unexpectedUrls.push(request.url());
  });
  page.on("websocket", (socket) => unexpectedUrls.push(socket.url()));

  await openApp(page);
  await visitEveryScreen(page);

  expect(unexpectedUrls).toEqual([]);
  expect(await readSdkState(page)).toEqual({ isFirebaseInitialized: false, isSentryInitialized: false });
});

test("requesting a code initializes Firebase", async ({ page }) => {
  await openParentScreen(page, "/parent/account");

  await pressButton(page, "Sign up or sign in");
  await submitEmail(page, createUniqueEmail());

  await expect.poll(() => readSdkState(page)).toEqual({ isFirebaseInitialized: true, isSentryInitialized: false });
});
