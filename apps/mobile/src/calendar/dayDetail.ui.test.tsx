import { pressControl, renderApp, resumeApp } from "@test/renderApp";
import { swipeScreen } from "@test/swipeScreen";
import { screen } from "@testing-library/react-native";
import { createEvent, createHolidayRule, createOverride } from "@two-skies/core/test";

const renderDay = (date: string, options = {}) => renderApp({ path: `/day/${date}`, ...options });
const createMoodEntry = (date: string) => ({ date, mood: "sad", loggedAt: `${date}T15:00:00.000Z` });
const skiWeekend = createOverride({ startDate: "2027-01-16", endDate: "2027-01-17", startTime: "09:30" });

describe("home and distance", () => {
  it.each([
    ["2027-01-12", "You slept at", "Mom's house", "That was 3 sleeps ago"],
    ["2027-01-14", "You slept at", "Dad's house", "That was yesterday"],
    ["2027-01-15", "Tonight you sleep at", "Mom's house", "That’s today"],
    ["2027-01-16", "You will sleep at", "Mom's house", "Tomorrow, in 1 sleep"],
    ["2027-01-19", "You will sleep at", "Dad's house", "In 4 sleeps"],
  ])("shows %s as: %s %s. %s", async (date, ...expectedTexts) => {
    await renderDay(date);

    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("has a bed for each night until the day", async () => {
    await renderDay("2027-01-19");

    expect(screen.getAllByLabelText(/^Sleep \d$/)).toHaveLength(4);
  });

  it("counts one sleep fewer after midnight", async () => {
    const services = await renderDay("2027-01-19");

    await resumeApp(services, "2027-01-16T07:00");

    expect(screen.getByText("In 3 sleeps")).toBeOnTheScreen();
  });
});

describe("switch", () => {
  it.each([
    ["16:59", "Switch at 5:00 PM"],
    ["17:00", "Switched at 5:00 PM"],
  ])("at %s shows today's switch as: %s", async (time, expected) => {
    await renderDay("2027-01-15", { localTime: `2027-01-15T${time}` });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("gives the direction and an override's own time", async () => {
    await renderDay("2027-01-16", { calendar: { overrides: [skiWeekend] } });

    expect(screen.getByLabelText("At 9:30 AM you switch from Mom's house to Dad's house.")).toBeOnTheScreen();
  });

  it("is absent in the middle of a stay", async () => {
    await renderDay("2027-01-16");

    expect(screen.queryByText(/Switch/)).toBeNull();
  });
});

describe("records of the day", () => {
  it("shows a holiday's label", async () => {
    await renderDay("2027-12-25", { calendar: { holidayRules: [createHolidayRule()] } });

    expect(screen.getByText("Christmas")).toBeOnTheScreen();
  });

  it("shows an event with its time", async () => {
    await renderDay("2027-01-15", { calendar: { events: [createEvent({ time: "09:00" })] } });

    expect(screen.getByRole("listitem")).toHaveTextContent(/^Swim lesson9:00\sAM$/);
  });

  it("shows the mood of a past day", async () => {
    await renderDay("2027-01-14", { calendar: { moodEntries: [createMoodEntry("2027-01-14")] } });

    expect(screen.getByText("You felt sad")).toBeOnTheScreen();
  });

  it.each(["2027-01-15", "2027-01-16"])("hides the mood of %s, which is not past", async (date) => {
    await renderDay(date, { calendar: { moodEntries: [createMoodEntry(date)] } });

    expect(screen.queryByText("You felt sad")).toBeNull();
  });
});

describe("navigation", () => {
  it.each([
    ["Previous day", "Saturday, January 30"],
    ["Next day", "Monday, February 1"],
    ["Today", "Friday, January 15"],
  ])("goes with %s from January 31 to %s", async (name, expectedDate) => {
    await renderDay("2027-01-31");

    await pressControl(name);

    expect(screen.getByLabelText(expectedDate)).toBeOnTheScreen();
  });

  it("goes to the next day on a swipe to the left", async () => {
    await renderDay("2027-01-31");

    await swipeScreen(-160);

    expect(screen.getByLabelText("Monday, February 1")).toBeOnTheScreen();
  });

  it.each([
    ["Previous day", "2026-01-01"],
    ["Next day", "2029-01-31"],
  ])("disables %s on %s", async (name, date) => {
    await renderDay(date);

    expect(screen.getByRole("button", { name })).toBeDisabled();
  });

  it("goes back to the calendar, not through the visited days", async () => {
    await renderDay("2027-01-20");
    await pressControl("Next day");

    await pressControl("Back");

    expect(screen).toHavePathname("/calendar");
  });

  it.each(["2027-02-30", "2025-12-31", "2029-02-01"])("shows the not-found screen for %s", async (date) => {
    await renderDay(date);

    expect(screen.getByText("Nothing here")).toBeOnTheScreen();
  });
});

describe("text to speech", () => {
  const calendar = { overrides: [skiWeekend], events: [createEvent({ date: "2027-01-17" })] };

  it("reads everything on the screen", async () => {
    const { speech } = await renderDay("2027-01-17", { calendar });

    await pressControl("Read aloud");

    expect(speech.utterances[0].text).toBe(
      "Sunday, January 17. In 2 sleeps. You will sleep at Dad's house. Ski weekend. Swim lesson.",
    );
  });

  it("leaves private text out of the anonymous version", async () => {
    const { speech } = await renderDay("2027-01-17", { calendar });

    await pressControl("Read aloud");

    expect(speech.utterances[0].anonymousText).toBe(
      "Sunday, January 17. In 2 sleeps. You will sleep at the moon house. Special day. This day has one event.",
    );
  });
});

it("stops reading a day aloud when the next one is shown", async () => {
  const { speech } = await renderDay("2027-01-17");
  await pressControl("Read aloud");

  await pressControl("Next day");

  expect(speech.isSpeaking).toBe(false);
});

it("gives a voice that may be online no past mood", async () => {
  const { speech } = await renderDay("2027-01-12", { calendar: { moodEntries: [createMoodEntry("2027-01-12")] } });

  await pressControl("Read aloud");

  expect(speech.utterances[0].anonymousText).toBe(
    "Tuesday, January 12. That was 3 sleeps ago. You slept at the sun house.",
  );
});
