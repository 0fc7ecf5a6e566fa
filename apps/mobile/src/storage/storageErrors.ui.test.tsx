import { createBackup, PARENT_EMAIL } from "@test/accountScenario";
import { createFakeBackend } from "@test/fakes/createFakeBackend";
import { passParentalGate, submitGateAnswer } from "@test/passParentalGate";
import { readStoredData } from "@test/readStoredData";
import { advanceTime, pressControl, relaunchApp, renderApp, resumeApp } from "@test/renderApp";
import { signInWithCode } from "@test/signInWithCode";
import { screen } from "@testing-library/react-native";
import { STORAGE_KEY } from "./storageKey";

const TRUNCATED_JSON = '{"schemaVersion":1,"calendar":{"pro';

const renderDamagedApp = (services?) => renderApp({ storedJson: TRUNCATED_JSON, services });

async function renderAppWithFailingRead() {
  const services = await renderApp();
  services.storage.failsToRead = true;
  await relaunchApp(services);
  return services;
}

async function renderResetConfirmation() {
  const services = await renderDamagedApp();
  await pressControl("Start over");
  await passParentalGate();
  return services;
}

async function renderRestorePreview() {
  const backend = createFakeBackend();
  backend.server.backups.set(PARENT_EMAIL, createBackup());
  const services = await renderDamagedApp({ backend });
  await pressControl("Restore from a backup");
  await passParentalGate();
  await signInWithCode(backend);
  return services;
}

it.each([
  [TRUNCATED_JSON, "The saved calendar is damaged"],
  ['{"schemaVersion":2}', "Two Skies needs an update"],
])("explains the stored value %s", async (storedJson, expectedTitle) => {
  await renderApp({ storedJson });

  expect(screen.getByRole("heading", { name: expectedTitle })).toBeVisible();
});

it("explains a failed read", async () => {
  await renderAppWithFailingRead();

  expect(screen.getByRole("heading", { name: "We can’t open the calendar" })).toBeVisible();
});

describe("retry", () => {
  it("opens Today when the read succeeds", async () => {
    const services = await renderAppWithFailingRead();
    services.storage.failsToRead = false;

    await pressControl("Try again");

    expect(screen).toHavePathname("/");
  });

  it("counts the failures", async () => {
    await renderDamagedApp();

    await pressControl("Try again");
    await pressControl("Try again");

    expect(screen.getByRole("alert")).toHaveTextContent("We tried 2 more times, and it still won’t open.");
  });
});

describe("start over", () => {
  it("keeps the stored value after a wrong answer", async () => {
    const services = await renderDamagedApp();
    await pressControl("Start over");

    await submitGateAnswer("1");

    expect(services.storage.values.get(STORAGE_KEY)).toBe(TRUNCATED_JSON);
  });

  it("keeps the stored value on Cancel", async () => {
    const services = await renderResetConfirmation();

    await pressControl("Cancel");

    expect(services.storage.values.get(STORAGE_KEY)).toBe(TRUNCATED_JSON);
  });

  it("warns that there may be no backup", async () => {
    await renderResetConfirmation();

    expect(screen.getByRole("alert")).toHaveTextContent(/^We can’t tell if this calendar has a backup/);
  });

  it("closes an abandoned confirmation after 5 minutes", async () => {
    await renderResetConfirmation();

    await advanceTime(300_000);

    expect(screen.queryByText("Erase all")).toBeNull();
  });

  it("replaces the stored value and lands on Welcome", async () => {
    const services = await renderResetConfirmation();

    await pressControl("Erase all");

    expect(screen).toHavePathname("/welcome");
    expect(readStoredData(services).calendar.patterns).toEqual([]);
  });
});

describe("restore", () => {
  it("returns from the gate to the recovery screen", async () => {
    await renderDamagedApp();
    await pressControl("Restore from a backup");

    await pressControl("Back");

    expect(screen.getByText("The saved calendar is damaged")).toBeVisible();
  });

  it("replaces the stored value and opens Today", async () => {
    const services = await renderRestorePreview();

    await pressControl("Restore this calendar");

    expect(screen).toHavePathname("/");
    expect(readStoredData(services).calendar.profile.childName).toBe("Mia");
  });
});

describe("a failed write", () => {
  async function failCheckInWrite() {
    const services = await renderApp();
    services.storage.failsToWrite = true;
    await resumeApp(services, "2027-01-16T08:00");
    return services;
  }

  it("is shown", async () => {
    await failCheckInWrite();

    expect(screen.getByText(/is not saved yet/)).toBeOnTheScreen();
  });

  it("is no longer shown after a retry succeeds", async () => {
    const { storage } = await failCheckInWrite();

    storage.failsToWrite = false;
    await advanceTime(5010);

    expect(screen.queryByText(/is not saved yet/)).toBeNull();
  });
});
