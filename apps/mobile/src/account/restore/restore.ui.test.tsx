import { createSignedInOptions, PARENT_EMAIL } from "@test/accountScenario";
import { BACKUP_EVENTS, createBackendWithBackup, renderAccount, signInToAccount } from "@test/accountScreenSteps";
import { createFakeBackend } from "@test/fakes/createFakeBackend";
import { createFakeNotifier } from "@test/fakes/createFakeNotifier";
import { readStoredData } from "@test/readStoredData";
import { pressControl, renderApp } from "@test/renderApp";
import { signInWithCode } from "@test/signInWithCode";
import { screen } from "@testing-library/react-native";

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

    await pressControl("Replace it with this device’s calendar");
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
