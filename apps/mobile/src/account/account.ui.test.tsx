import { createBackup, createSignedInOptions, PARENT_EMAIL } from "@test/accountScenario";
import { createFakeBackend } from "@test/fakes/createFakeBackend";
import { createFakeNotifier } from "@test/fakes/createFakeNotifier";
import { renderParentScreen } from "@test/passParentalGate";
import { readStoredData } from "@test/readStoredData";
import { advanceTime, fillField, pressControl, renderApp, resumeApp } from "@test/renderApp";
import { createCalendarData } from "@test/scenario";
import { signInWithCode, submitEmail } from "@test/signInWithCode";
import { screen } from "@testing-library/react-native";
import { createEvent } from "@two-skies/core/test";

const OFFLINE_MESSAGE = "No connection, your calendar is safe on this device.";
const BACKUP_EVENTS = [createEvent({ id: "swim" }), createEvent({ id: "dentist" })];

function createBackendWithBackup(fields = {}) {
  const backend = createFakeBackend();
  const payload = createCalendarData({ events: BACKUP_EVENTS });
  backend.server.backups.set(PARENT_EMAIL, createBackup({ payload, updatedAt: "2027-01-12T14:30:00.000Z", ...fields }));
  return backend;
}

const renderAccount = (options = createSignedInOptions()) => renderParentScreen("/parent/account", options);

async function openSignIn(backend = createFakeBackend()) {
  const services = await renderAccount({ services: { backend } });
  await pressControl("Sign up or sign in");
  return services;
}

async function signInToAccount(backend) {
  const services = await openSignIn(backend);
  await signInWithCode(backend);
  return services;
}

it("says that backup is not available in a build without a backend", async () => {
  await renderAccount({});

  expect(screen.getByText("Backup is not available")).toBeOnTheScreen();
});

it("opens the privacy page before a sign-in", async () => {
  await renderAccount({ services: { backend: createFakeBackend() } });

  await pressControl(/^Privacy/);

  expect(screen).toHavePathname("/parent/privacy");
});

describe("signing in", () => {
  it("accepts an address with spaces and capitals, and a code pasted with a space", async () => {
    const services = await openSignIn();

    await submitEmail(" Parent@Example.COM ");
    await fillField("6-digit code", "123 456");

    expect(readStoredData(services).device.account.email).toBe("parent@example.com");
  });

  it("refuses an address with a second recipient", async () => {
    await openSignIn();

    await submitEmail("parent@example.com, other@example.com");

    expect(screen.getByText("Please enter one e-mail address, like name@example.com.")).toBeOnTheScreen();
  });

  it("allows another try after a wrong code", async () => {
    await openSignIn();
    await submitEmail();

    await fillField("6-digit code", "000000");
    expect(screen.getByText("That code didn’t work. Try again, or ask for a new one.")).toBeOnTheScreen();
    await fillField("6-digit code", "123456");

    expect(screen.getByText("p•••@example.com")).toBeOnTheScreen();
  });

  it("keeps the code for a retry when offline", async () => {
    const { network } = await openSignIn();
    await submitEmail();
    network.isConnected = false;
    await fillField("6-digit code", "123456");
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

    network.isConnected = true;
    await pressControl("Sign in");

    expect(screen.getByText("No backup yet")).toBeOnTheScreen();
  });

  it("counts down to the resend", async () => {
    await openSignIn();
    await submitEmail();

    await advanceTime(18_000);

    expect(screen.getByText("Send a new code in 42 s")).toBeOnTheScreen();
  });

  it("sends a new code after two minutes in the mail app", async () => {
    const services = await openSignIn();
    await submitEmail();

    await resumeApp(services, "2027-01-15T18:02");
    await advanceTime(1000);
    await pressControl("Send a new code");

    expect(screen.getByText("A new code is on its way.")).toBeOnTheScreen();
    expect(services.backend.server.sentEmails).toHaveLength(2);
  });

  it.each([
    [1450, "Too many tries for now. Please wait 25 minutes."],
    [80_000, "Too many tries for now. Please wait 23 hours."],
  ])("says how long a rate limit of %i s lasts", async (retryAfterSeconds, expectedMessage) => {
    const { backend } = await openSignIn();
    backend.errors.requestCode = { reason: "rateLimited", retryAfterSeconds };

    await submitEmail();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("accepts the code of a request that timed out", async () => {
    const { backend } = await openSignIn();
    backend.dropsResponses = true;
    await submitEmail();
    backend.dropsResponses = false;

    await pressControl("I already have a code");
    await fillField("6-digit code", "123456");

    expect(screen.getByText("No backup yet")).toBeOnTheScreen();
  });

  it("makes the first backup when the parent approves it", async () => {
    await signInToAccount(createFakeBackend());

    await pressControl("Start backing up");

    expect(screen.getByText("Last backup: today at 6:00 PM")).toBeOnTheScreen();
  });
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

describe("a conflict", () => {
  it("shows both copies with their dates and contents", async () => {
    await signInToAccount(createBackendWithBackup());

    for (const text of [
      "Saved Jan 12 at 9:30 AM",
      "2 events",
      "Last entry today at 6:00 PM",
      "0 events",
      "1 sticker",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("shows no date for a backup that is dated in the future", async () => {
    await signInToAccount(createBackendWithBackup({ updatedAt: "2030-06-01T00:00:00.000Z" }));

    expect(screen.getByText("Date unknown")).toBeOnTheScreen();
  });

  it("restores the backup after a confirmation", async () => {
    const services = await signInToAccount(createBackendWithBackup());

    await pressControl("Restore the backup");
    expect(readStoredData(services).calendar.events).toEqual([]);
    await pressControl("Restore this calendar");

    expect(readStoredData(services).calendar.events).toEqual(BACKUP_EVENTS);
  });

  it("offers the choice again after a cancelled restore", async () => {
    await signInToAccount(createBackendWithBackup());

    await pressControl("Restore the backup");
    await pressControl("Cancel");

    expect(screen.getByText("Which calendar stays?")).toBeOnTheScreen();
  });

  it("replaces the backup after a confirmation", async () => {
    const { server } = (await signInToAccount(createBackendWithBackup())).backend;

    await pressControl("Replace it with this phone’s calendar");
    expect(server.backups.get(PARENT_EMAIL).payload.events).toEqual(BACKUP_EVENTS);
    await pressControl("Replace the backup");

    expect(server.backups.get(PARENT_EMAIL).payload.events).toEqual([]);
  });

  it("retries a failed fetch", async () => {
    const options = createSignedInOptions({ uploadState: "conflict" });
    options.services.backend.errors.getBackup = { reason: "offline" };
    const { backend } = await renderAccount(options);

    backend.errors = {};
    await pressControl("Try again");

    expect(screen.getByText("Which calendar stays?")).toBeOnTheScreen();
  });

  it("offers no restore of a damaged backup", async () => {
    await signInToAccount(createBackendWithBackup({ payload: null }));

    expect(screen.getByText("This backup can’t be read")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Restore/ })).toBeNull();
  });

  it("offers neither choice for the backup of a newer app", async () => {
    await signInToAccount(createBackendWithBackup({ schemaVersion: 2 }));

    expect(screen.getByText("Please update the app")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Restore|Replace/ })).toBeNull();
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

describe("restoring from Welcome", () => {
  async function signInFromWelcome(backend, notifier = createFakeNotifier("granted")) {
    const services = await renderApp({ storedJson: null, services: { backend, notifier } });
    await pressControl("Restore from a backup");
    await signInWithCode(backend);
    return services;
  }

  it("opens Today with the restored calendar", async () => {
    await signInFromWelcome(createBackendWithBackup());

    await pressControl("Restore this calendar");

    expect(screen.getByText("3 sleeps until Dad's house")).toBeOnTheScreen();
  });

  it("schedules the reminders on a new device once the parent allows them", async () => {
    const { notifier } = await signInFromWelcome(createBackendWithBackup(), createFakeNotifier("undetermined"));
    await pressControl("Restore this calendar");

    await pressControl("Turn on reminders");

    expect(screen).toHavePathname("/");
    expect(await notifier.listScheduled()).toHaveLength(50);
  });

  it("stays signed in after the restore", async () => {
    const services = await signInFromWelcome(createBackendWithBackup());

    await pressControl("Restore this calendar");

    expect(readStoredData(services).device.account.uploadState).toBe("approved");
  });

  it("signs out when the parent leaves without restoring", async () => {
    const services = await signInFromWelcome(createBackendWithBackup());

    await pressControl("Back");

    expect(readStoredData(services).device.account).toBeNull();
    expect(services.backend.session).toBeNull();
  });

  it("offers another address when the account has no backup", async () => {
    await signInFromWelcome(createFakeBackend());
    expect(screen.getByText("No backup found")).toBeOnTheScreen();

    await pressControl("Use another address");

    expect(screen.getByLabelText("E-mail address")).toBeOnTheScreen();
  });
});
