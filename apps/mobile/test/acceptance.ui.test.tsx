import { screen } from "@testing-library/react-native";
import { createSampleData } from "../dev/sample-data/createSampleData";
import { createSignedInOptions } from "./accountScenario";
import { createFakeBackend } from "./fakes/createFakeBackend";
import { createFakeNotifier } from "./fakes/createFakeNotifier";
import { passParentalGate, renderParentScreen, submitGateAnswer } from "./passParentalGate";
import { readStoredData } from "./readStoredData";
import { advanceTime, fillField, pressControl, relaunchApp, renderApp, resumeApp } from "./renderApp";
import { signInWithCode } from "./signInWithCode";

const MONDAY = "2027-01-11";

/** Goes through setup on `MONDAY` morning, with the first night at home A. */
async function completeSetup(presetName: string) {
  const services = await renderApp({
    storedJson: null,
    localTime: `${MONDAY}T09:00`,
    services: { notifier: createFakeNotifier("undetermined") },
  });
  await fillField("Sun home", "Sun house");
  await fillField("Moon home", "Moon house");
  await pressControl("Choose a schedule");
  await pressControl(presetName, "radio");
  await fillField("Start date", MONDAY);
  await pressControl("Save pattern");
  await pressControl("Turn on reminders");
  return services;
}

async function openParentHub() {
  await pressControl("For grown-ups");
  await passParentalGate();
}

async function logMood() {
  await pressControl(/^Feelings/);
  await pressControl("Happy", "radio");
  await advanceTime(1000);
  await pressControl("Today");
}

it("1. shows Welcome Setup and no calendar on a fresh install", async () => {
  await renderApp({ storedJson: null });

  expect(screen.getByText("Welcome to Two Skies")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Calendar" })).toBeNull();
});

it("2. shows the moon home on day 8 of alternating weeks", async () => {
  await completeSetup("Alternating weeks");

  await pressControl("Calendar");

  expect(screen.getByLabelText("Monday, January 18, Moon house, switch day")).toBeOnTheScreen();
});

it.each([
  ["before", "08:00", "Then 2 sleeps until Sun house"],
  ["after", "20:00", "2 sleeps until Sun house"],
])(
  "3. shows the moon home and 2 sleeps on Wednesday of 2-2-3, %s the switch time",
  async (_when, time, expectedText) => {
    const services = await completeSetup("2-2-3");

    await resumeApp(services, `2027-01-13T${time}`);

    expect(screen.getByText("Moon house")).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

describe("4. an override of Saturday and Sunday to home B", () => {
  beforeEach(async () => {
    await renderApp();
    await openParentHub();
    await pressControl(/^Overrides/);
    await pressControl("Add override");
    await fillField("First night", "2027-01-16");
    await fillField("Last night", "2027-01-17");
    await pressControl("Dad's house", "radio");
    await pressControl("Save override");
    await pressControl("Back");
    await pressControl("Back");
  });

  it("marks both days as special days at the moon home", async () => {
    await pressControl("Calendar");

    expect(screen.getByLabelText("Saturday, January 16, Dad's house, switch day, Special day")).toBeOnTheScreen();
    expect(screen.getByLabelText("Sunday, January 17, Dad's house, Special day")).toBeOnTheScreen();
  });

  it("updates the sleep count", () => {
    expect(screen.getByText("1 sleep until Dad's house")).toBeOnTheScreen();
  });
});

describe("5. three wrong answers at the math gate", () => {
  async function submitWrongAnswers() {
    const services = await renderApp();
    await pressControl("For grown-ups");
    services.soundPlayer.playedSounds.length = 0;
    for (const answer of ["1", "1", "1"]) await submitGateAnswer(answer);
    return services;
  }

  it("play only the soft tone", async () => {
    const { soundPlayer } = await submitWrongAnswers();

    expect(soundPlayer.playedSounds).toEqual(["tryAgain", "tryAgain", "tryAgain"]);
  });

  it("block input for 30 seconds", async () => {
    await submitWrongAnswers();

    await advanceTime(29_000);
    expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
    await advanceTime(1000);
    expect(screen.getByRole("button", { name: "1" })).toBeEnabled();
  });
});

it("6. unlocks the 3-day pack after moods on 3 consecutive days", async () => {
  const services = await renderApp();

  for (const date of ["2027-01-15", "2027-01-16", "2027-01-17"]) {
    await resumeApp(services, `${date}T19:00`);
    await logMood();
  }
  await pressControl(/^Stickers/);

  expect(screen.getByRole("tab", { name: "Ocean pals" })).toBeOnTheScreen();
});

it("7. awards one sticker when the app is opened twice in one day", async () => {
  const services = await renderApp();

  await relaunchApp(services);
  await pressControl(/^Stickers/);

  expect(screen.getByText("1 of 12")).toBeOnTheScreen();
});

describe("8. mute", () => {
  it("silences a mood", async () => {
    const { soundPlayer, speech } = await renderApp();
    soundPlayer.playedSounds.length = 0;

    await pressControl("Turn sound off");
    await logMood();

    expect([...soundPlayer.playedSounds, ...speech.utterances]).toEqual([]);
  });

  it("is still on after a relaunch", async () => {
    const services = await renderApp();
    await pressControl("Turn sound off");

    await relaunchApp(services);

    expect(screen.getByRole("button", { name: "Turn sound on" })).toBeOnTheScreen();
  });
});

it("9. schedules a reminder for today at 19:00 when the switch is tomorrow", async () => {
  const services = await completeSetup("2-2-3");

  await resumeApp(services, "2027-01-12T09:00");

  expect(await services.notifier.listScheduled()).toContainEqual(
    expect.objectContaining({ at: new Date("2027-01-12T19:00-05:00") }),
  );
});

it("10. shows the offline message and changes no data when backing up in flight mode", async () => {
  const services = await renderParentScreen("/parent/account", createSignedInOptions());
  const dataBefore = readStoredData(services);
  services.network.isConnected = false;

  await pressControl("Back up now");

  expect(screen.getByText("No connection, your calendar is safe on this device.")).toBeOnTheScreen();
  expect(readStoredData(services)).toEqual(dataBefore);
});

it("11. restores every record after a reinstall", async () => {
  const calendar = createSampleData({ today: "2027-01-15", dayCount: 60 });
  const original = await renderParentScreen("/parent/account", {
    calendar,
    services: { backend: createFakeBackend() },
  });
  await pressControl("Sign up or sign in");
  await signInWithCode(original.backend);
  await pressControl("Start backing up");
  screen.unmount();

  const reinstalled = await renderApp({
    storedJson: null,
    services: { backend: createFakeBackend(original.backend.server) },
  });
  await pressControl("Restore from a backup");
  await signInWithCode(reinstalled.backend);
  await pressControl("Restore this calendar");

  expect(readStoredData(reinstalled).calendar).toEqual(readStoredData(original).calendar);
});

describe("12. with notifications denied", () => {
  beforeEach(() => renderApp({ services: { notifier: createFakeNotifier("denied") } }));

  it("shows the denial on the Notifications screen", async () => {
    await openParentHub();
    await pressControl(/^Notifications/);

    expect(screen.getByText(/reminders are off in phone settings/)).toBeOnTheScreen();
  });

  it("still shows the calendar", async () => {
    await pressControl("Calendar");

    expect(screen.getByLabelText("Friday, January 15, Mom's house, switch day")).toBeOnTheScreen();
  });
});
