import { createSignedInOptions } from "@test/accountScenario";
import { passParentalGate, renderParentScreen } from "@test/passParentalGate";
import { readStoredData } from "@test/readStoredData";
import { advanceTime, fillField, pressControl, renderApp } from "@test/renderApp";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

// The native module embeds the app config at build time.
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { version: "1.2.3" } },
}));

const renderSettings = () => renderParentScreen("/parent/settings");

async function selectOption(rowLabel, optionLabel) {
  await pressControl(rowLabel);
  await pressControl(optionLabel, "radio");
}

async function renderResetConfirmation(options?) {
  const services = await renderApp(options);
  act(() => router.navigate("/parent"));
  await passParentalGate();
  await pressControl("Reset all data");
  await passParentalGate();
  return services;
}

describe("names", () => {
  it("stores a trimmed home name", async () => {
    const services = await renderSettings();

    await fillField("Sun home", "  Mama ");
    await pressControl("Save names");

    expect(readStoredData(services).calendar.profile.homeAName).toBe("Mama");
  });

  it("removes the child's name when its field is cleared", async () => {
    const services = await renderSettings();

    await fillField(/^Child’s first name/, "");
    await pressControl("Save names");

    expect(readStoredData(services).calendar.profile).not.toHaveProperty("childName");
  });

  it("refuses two identical home names", async () => {
    const services = await renderSettings();

    await fillField("Moon home", "MOM'S HOUSE");
    await pressControl("Save names");

    expect(screen.getByRole("alert")).toBeVisible();
    expect(readStoredData(services).calendar.profile.homeBName).toBe("Dad's house");
  });

  it("asks before leaving with an unsaved name", async () => {
    await renderSettings();
    await fillField("Sun home", "Mama");

    await pressControl("Back");

    expect(screen.getByText("Leave without saving?")).toBeVisible();
  });

  it("leaves without a question after a save", async () => {
    await renderSettings();
    await fillField("Sun home", "Mama ");
    await pressControl("Save names");

    await pressControl("Back");

    expect(screen).toHavePathname("/parent");
  });
});

describe("preferences", () => {
  it.each([
    ["Monday", /^First day of the week/, { firstDayOfWeek: 1 }],
    ["Stays at Dad's house", /^This device/, { deviceHome: "B" }],
    ["Français", /^Language/, { language: "fr" }],
  ])("stores the option %s", async (optionLabel, rowLabel, expectedSettings) => {
    const services = await renderSettings();

    await selectOption(rowLabel, optionLabel);

    expect(readStoredData(services).calendar.settings).toMatchObject(expectedSettings);
  });

  it("applies a language at once", async () => {
    await renderSettings();

    await selectOption(/^Language/, "Deutsch");

    expect(screen.getByRole("heading", { name: "Einstellungen" })).toBeVisible();
  });

  it("returns to the device's language", async () => {
    await renderSettings();
    await selectOption(/^Language/, "Español");

    await selectOption(/^Idioma/, "Idioma del dispositivo");

    expect(screen.getByRole("heading", { name: "Settings" })).toBeVisible();
  });
});

describe("about", () => {
  it("shows the version of the app config", async () => {
    await renderSettings();

    expect(screen.getByText("1.2.3")).toBeVisible();
  });

  it("opens the privacy page while offline", async () => {
    const services = await renderSettings();
    services.network.isConnected = false;

    await pressControl(/^Privacy/);

    expect(screen.getByText(/any adult holding this device can pass it/)).toBeVisible();
  });
});

describe("reset", () => {
  it("asks another question during a parent session", async () => {
    await renderParentScreen("/parent/reset");

    expect(screen.getByText("Answer to continue. Nothing is erased yet.")).toBeVisible();
    expect(screen.queryByText("Erase all")).toBeNull();
  });

  it("warns when there is no backup", async () => {
    await renderResetConfirmation();

    expect(screen.getByRole("alert")).toHaveTextContent(/^This calendar is not backed up/);
  });

  it("keeps the data on Cancel", async () => {
    const services = await renderResetConfirmation();

    await pressControl("Cancel");

    expect(screen).toHavePathname("/parent");
    expect(readStoredData(services).calendar.patterns).toHaveLength(1);
  });

  it("lands on Welcome without a render error", async () => {
    const services = await renderResetConfirmation(createSignedInOptions());
    const captureError = jest.spyOn(services.crashReporter, "captureError");

    await pressControl("Erase all");

    expect(screen).toHavePathname("/welcome");
    expect(captureError).not.toHaveBeenCalled();
  });

  it("cannot be closed while the sign-out runs", async () => {
    const services = await renderResetConfirmation(createSignedInOptions());
    services.backend.responseDelayMs = 1000;

    await pressControl("Erase all");
    await pressControl("Close");
    await advanceTime(500);

    expect(screen.getByRole("alert")).toHaveTextContent(/^This calendar is backed up/);
  });
});
