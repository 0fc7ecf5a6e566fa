import { MINUTE_MS } from "@test/durations";
import { advanceTime, pressControl, renderApp, resumeApp } from "@test/renderApp";
import { setWindow } from "@test/setWindow";
import { createProfile } from "@test/scenario";
import { createLongStay, createPackingList } from "@test/todayScenarios";
import { screen } from "@testing-library/react-native";
import { createEvent, createOverride, createPattern } from "@two-skies/core/test";

const SWITCH_MORNING = "2027-01-18T09:00";
const SWITCH_BADGE = /^Switching today · 5:00\sPM$/;
const BUSY_DAY = {
  overrides: [createOverride({ startDate: "2027-01-15", endDate: "2027-01-15", home: "B", label: "Ski night" })],
  events: [createEvent({ title: "Swim lesson" })],
  packing: createPackingList(2),
};

describe("tonight's home", () => {
  it("shows the home's name and house", async () => {
    await renderApp();

    expect(screen.getByText("Mom's house")).toBeOnTheScreen();
    expect(screen.getByTestId("home-scene-A")).toBeOnTheScreen();
  });

  it("shows the switch and the sleeps after it before the switch time", async () => {
    await renderApp({ localTime: SWITCH_MORNING });

    expect(screen.getByText(SWITCH_BADGE)).toBeOnTheScreen();
    expect(screen.getByTestId("previous-home")).toBeOnTheScreen();
    expect(screen.getByText("Dad's house")).toBeOnTheScreen();
    expect(screen.getByText("Then 2 sleeps until Mom's house")).toBeOnTheScreen();
  });

  it("says staying for a cycle with one home", async () => {
    await renderApp({ calendar: { patterns: [createPattern({ kind: "custom", cycle: ["B"] })] } });

    expect(screen.getByText("Staying at Dad's house")).toBeOnTheScreen();
  });

  it("shows the label of an override", async () => {
    await renderApp({ calendar: BUSY_DAY });

    expect(screen.getByText("Ski night")).toBeOnTheScreen();
  });
});

describe("clock", () => {
  it("ends the switch when its time passes with the app open", async () => {
    await renderApp({ localTime: "2027-01-18T16:59" });

    await advanceTime(MINUTE_MS);

    expect(screen.queryByText(SWITCH_BADGE)).toBeNull();
    expect(screen.getByText("2 sleeps until Mom's house")).toBeOnTheScreen();
  });

  it("shows the new day when left open over midnight", async () => {
    await renderApp({ localTime: "2027-01-16T23:59" });

    await advanceTime(MINUTE_MS);

    expect(screen.getByText("Sunday, January 17")).toBeOnTheScreen();
    expect(screen.getByText("1 sleep until Dad's house")).toBeOnTheScreen();
  });

  it("shows the new day when sent to the background at 23:58 and resumed at 07:00", async () => {
    const services = await renderApp({ localTime: "2027-01-15T23:58" });

    await resumeApp(services, "2027-01-16T07:00");

    expect(screen.getByText("Saturday, January 16")).toBeOnTheScreen();
    expect(screen.getByText("2 sleeps until Dad's house")).toBeOnTheScreen();
  });

  it("shows the date of a new time zone", async () => {
    const { clock } = await renderApp();

    clock.timeZone = "Pacific/Auckland";
    await advanceTime(MINUTE_MS);

    expect(screen.getByText("Saturday, January 16")).toBeOnTheScreen();
    expect(screen.getByText("2 sleeps until Dad's house")).toBeOnTheScreen();
  });
});

describe("header", () => {
  it.each([
    ["Mia", "Hi, Mia!"],
    [undefined, "Hi there!"],
  ])("greets the child name %s with %s", async (childName, expected) => {
    await renderApp({ calendar: { profile: createProfile({ childName }) } });

    expect(screen.getByRole("heading", { name: expected })).toBeOnTheScreen();
  });

  it("mutes without a sound", async () => {
    const { soundPlayer } = await renderApp();
    soundPlayer.playedSounds.length = 0;

    await pressControl("Turn sound off");

    expect(soundPlayer.playedSounds).toEqual([]);
  });
});

describe("night counter", () => {
  const listCheckedLabels = () =>
    screen.queryAllByRole("checkbox", { checked: true }).map(({ props }) => props.accessibilityLabel);

  it("marks the beds up to the tapped one", async () => {
    await renderApp();

    await pressControl("Sleep 2", "checkbox");

    expect(listCheckedLabels()).toEqual(["Sleep 1", "Sleep 2"]);
  });

  it("plays the counting sound", async () => {
    const { soundPlayer } = await renderApp();

    await pressControl("Sleep 1", "checkbox");

    expect(soundPlayer.playedSounds.at(-1)).toBe("count");
  });

  it("counts aloud and ends with the total", async () => {
    const { speech } = await renderApp();

    for (const label of ["Sleep 1", "Sleep 2", "Sleep 3"]) await pressControl(label, "checkbox");

    expect(speech.utterances.map(({ text }) => text)).toEqual(["1", "2", "3 sleeps"]);
  });

  it("counts a group of a long stay with one tap", async () => {
    const { speech } = await renderApp({ calendar: createLongStay(23) });

    await pressControl("Sleeps 6 to 10", "checkbox");

    expect(speech.utterances[0].text).toBe("10");
  });

  it("starts again on a new day", async () => {
    const services = await renderApp();
    await pressControl("Sleep 2", "checkbox");

    await resumeApp(services, "2027-01-16T07:00");

    expect(listCheckedLabels()).toEqual([]);
  });
});

describe("text to speech", () => {
  it("says the home and the sleeps", async () => {
    const { speech } = await renderApp({ localTime: "2027-01-18T18:00" });

    await pressControl("Read aloud");

    expect(speech.utterances[0].text).toBe("Tonight you sleep at Dad's house. 2 sleeps until Mom's house.");
  });

  it("says a pending switch first", async () => {
    const { speech } = await renderApp({ localTime: SWITCH_MORNING });

    await pressControl("Read aloud");

    expect(speech.utterances[0].text).toMatch(/^You switch today at 5:00\sPM\. Tonight you sleep at Dad's house\./);
  });

  it("says the label, the packing status and the events", async () => {
    const { speech } = await renderApp({ calendar: BUSY_DAY });

    await pressControl("Read aloud");

    expect(speech.utterances[0].text).toBe(
      "Tonight you sleep at Dad's house. Ski night. 1 sleep until Mom's house. " +
        "Pack your bag: 2 things to go. Swim lesson.",
    );
  });

  it("leaves everything that a parent typed out of the anonymous text", async () => {
    const { speech } = await renderApp({ calendar: BUSY_DAY });

    await pressControl("Read aloud");

    expect(speech.utterances[0].anonymousText).toContain("the moon house");
    expect(speech.utterances[0].anonymousText).not.toMatch(/Mia|Mom|Dad|Ski|Swim/);
  });
});

describe("cards and buttons", () => {
  it("lists the day's events", async () => {
    await renderApp({ calendar: BUSY_DAY });

    expect(screen.getByText("Swim lesson")).toBeOnTheScreen();
  });

  it("shows the homes of the next seven nights", async () => {
    await renderApp({ calendar: { events: [createEvent({ date: "2027-01-21" })] } });

    expect(screen.getAllByRole("button", { name: /January/ }).map(({ props }) => props.accessibilityLabel)).toEqual([
      "Friday, January 15, Mom's house, switch day",
      "Saturday, January 16, Mom's house",
      "Sunday, January 17, Mom's house",
      "Monday, January 18, Dad's house, switch day",
      "Tuesday, January 19, Dad's house",
      "Wednesday, January 20, Mom's house, switch day",
      "Thursday, January 21, Mom's house, 1 event",
    ]);
  });

  it("shows today's mood on the mood button", async () => {
    const moodEntries = [{ date: "2027-01-15", mood: "sad", loggedAt: "2027-01-15T13:00:00.000Z" }];
    await renderApp({ calendar: { moodEntries } });

    expect(screen.getByTestId("today-mood-sad")).toBeOnTheScreen();
  });

  it.each([
    ["Feelings", "/mood"],
    ["Stickers", "/stickers"],
    ["Calendar", "/calendar"],
    ["Scenes", "/backgrounds"],
    ["For grown-ups", "/parent"],
    ["Tuesday, January 19, Dad's house", "/day/2027-01-19"],
  ])("navigates from the button %s to %s", async (label, expectedPath) => {
    await renderApp();

    await pressControl(label);

    expect(screen).toHavePathname(expectedPath);
  });
});

it("names the new sticker on a card of its own with large text", async () => {
  setWindow({ fontScale: 2 });

  await renderApp();

  expect(screen.getByText("New sticker! Fox.")).toBeOnTheScreen();
});
