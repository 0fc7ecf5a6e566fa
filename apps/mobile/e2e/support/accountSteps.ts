import type { Page } from "@playwright/test";
import { SCHEMA_VERSION, type ServerErrorDetails } from "@two-skies/core";
import { getCallableUrl } from "../../../functions/dev/emulatorAddresses";
import {
  createEmulatorClient,
  createUniqueEmail,
  signInWithEmailedCode,
  unwrapResult,
} from "../../../functions/dev/emulatorClient";
import { readLatestCode } from "../../../functions/dev/inboxClient";
import { openParentScreen } from "./passParentalGate";

export { createUniqueEmail, getCallableUrl };

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

export async function submitEmail(page: Page, email: string) {
  await page.getByLabel("E-mail address").fill(email);
  await pressButton(page, "Send me a code");
}

/** Enters the code of the e-mail that the local inbox has received. */
export async function enterEmailedCode(page: Page, email: string) {
  const codeField = page.getByLabel("6-digit code");
  await codeField.waitFor();
  await codeField.fill(await readLatestCode(email));
}

export async function signIn(page: Page, email: string) {
  await submitEmail(page, email);
  await enterEmailedCode(page, email);
}

export async function signInToAccount(page: Page, email: string, scenario = {}) {
  await openParentScreen(page, "/parent/account", scenario);
  await pressButton(page, "Sign up or sign in");
  await signIn(page, email);
}

/** Creates an account whose backup another device has uploaded, and returns its address. */
export async function createAccountWithBackup(payload) {
  const email = createUniqueEmail();
  const client = createEmulatorClient();
  await signInWithEmailedCode(client, email);
  unwrapResult(
    await client.putBackup({
      schemaVersion: SCHEMA_VERSION,
      payload,
      updatedAt: "2027-01-12T14:30:00.000Z",
      deviceId: "other-device",
    }),
  );
  return email;
}

/** Answers the page's next call of the function `name` with an error. */
export function failNextCall(page: Page, name: string, details: ServerErrorDetails) {
  const json = { error: { status: "INTERNAL", message: details.reason, details } };
  return page.route(getCallableUrl(name), (route) => route.fulfill({ status: 500, json }), { times: 1 });
}
