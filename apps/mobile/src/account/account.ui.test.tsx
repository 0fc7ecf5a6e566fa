import { createSignedInOptions } from "@test/accountScenario";
import { renderAccount } from "@test/accountScreenSteps";
import { createFakeBackend } from "@test/fakes/createFakeBackend";
import { renderParentScreen } from "@test/passParentalGate";
import { readStoredData } from "@test/readStoredData";
import { advanceTime, fillField, pressControl, renderApp } from "@test/renderApp";
import { signInWithCode } from "@test/signInWithCode";
import { screen } from "@testing-library/react-native";

it("says that backup is not available in a build without a backend", async () => {
  await renderAccount({});

  expect(screen.getByText("Backup is not available")).toBeOnTheScreen();
});

it("opens the privacy page before a sign-in", async () => {
  await renderAccount({ services: { backend: createFakeBackend() } });

  await pressControl(/^Privacy/);

  expect(screen).toHavePathname("/parent/privacy");
});

describe("Back up now", () => {
  it("shows its progress", async () => {
    const { backend } = await renderAccount();
    backend.responseDelayMs = 2000;

    await pressControl("Back up now");
    expect(screen.getByRole("heading", { name: "Backing up…" })).toBeOnTheScreen();
    await advanceTime(2000);

    expect(screen.getByText("Everything is backed up")).toBeOnTheScreen();
  });

  it.each([
    ["serverError", /^Something went wrong on our side/],
    ["payloadTooLarge", /^The calendar is too large to back up/],
  ])("explains the failure %s", async (reason, expectedMessage) => {
    const { backend } = await renderAccount();
    backend.errors.putBackup = { reason };

    await pressControl("Back up now");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("asks to sign in again after an HTTP 401", async () => {
    const { backend } = await renderAccount();
    backend.session = null;
    await pressControl("Back up now");

    await pressControl("Sign in again");
    await signInWithCode(backend);

    expect(screen.getByText("Everything is backed up")).toBeOnTheScreen();
  });
});

describe("the account's settings", () => {
  it("turn crash reports off", async () => {
    const { crashReporter } = await renderAccount();

    await pressControl("Send crash reports", "switch");

    expect(crashReporter.isRunning).toBe(false);
  });

  it("sign out after a confirmation", async () => {
    await renderAccount();

    await pressControl("Sign out");
    await pressControl("Yes, sign out");

    expect(screen.getByText("Keep the calendar safe")).toBeOnTheScreen();
  });

  async function submitDeletionCode(code) {
    await pressControl("Delete account");
    await pressControl("Send me a code");
    await fillField("6-digit code", code);
    await pressControl("Delete account and backup");
  }

  it("delete the account with a fresh code and keep the device's calendar", async () => {
    const services = await renderAccount();

    await submitDeletionCode("123456");

    expect(services.backend.server.backups.size).toBe(0);
    expect(readStoredData(services)).toMatchObject({
      calendar: { profile: { childName: "Mia" } },
      device: { account: null },
    });
  });

  it("start a deletion with a sign-in when the session has expired", async () => {
    await renderAccount(createSignedInOptions({ isSessionExpired: true }));

    await pressControl("Delete account");

    expect(screen.getByLabelText("E-mail address")).toBeOnTheScreen();
  });

  it("ask for a sign-in when the session expires during a deletion", async () => {
    const { backend } = await renderAccount();
    backend.session = null;

    await submitDeletionCode("123456");

    expect(screen.getByRole("button", { name: "Sign in again" })).toBeOnTheScreen();
  });
});

it.each([
  ["Backed up today at 4:12 PM", {}],
  ["Paused: choose which calendar to keep", { uploadState: "conflict" }],
  ["Paused: please sign in again", { isSessionExpired: true }],
])("shows “%s” in the Hub", async (expectedStatus, accountFields) => {
  await renderParentScreen("/parent", createSignedInOptions(accountFields));

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

describe("Today", () => {
  it("does not wait for the upload at launch", async () => {
    const options = createSignedInOptions({ hasPendingChanges: true });
    options.services.backend.responseDelayMs = 15_000;

    const { backend } = await renderApp(options);

    expect(backend.calls).toEqual(["putBackup"]);
    expect(screen.getByText("3 sleeps until Dad's house")).toBeOnTheScreen();
  });

  it("shows no backup error", async () => {
    const options = createSignedInOptions({ hasPendingChanges: true });
    options.services.backend.errors.putBackup = { reason: "serverError" };

    await renderApp(options);

    expect(screen.queryByText(/backup|went wrong/i)).toBeNull();
  });
});
