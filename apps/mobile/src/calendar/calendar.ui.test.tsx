import { pressControl, renderApp, resumeApp } from "@test/renderApp";
import { setWindow } from "@test/setWindow";
import { swipeScreen } from "@test/swipeScreen";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { createEvent, createHolidayRule, createOverride } from "@two-skies/core/test";
import { StyleSheet } from "react-native";

const renderCalendar = (options = {}) => renderApp({ path: "/calendar", ...options });
const getHeading = (name: string) => screen.getByRole("heading", { name });
const getButton = (name: string | RegExp) => screen.getByRole("button", { name });

function pressRepeatedly(name: string, pressCount: number) {
  const button = getButton(name);
  for (let index = 0; index < pressCount; index++) fireEvent.press(button);
}

/** "A", "B" or "star" for each `Use` element of the month's canvas. */
function listDrawnSymbols() {
  const elements = screen.getByTestId("swipe-area").findAll((element) => element.type === "Use");
  return elements.map((element) => element.props.href.match(/(A|B|star)$/)[0]);
}

describe("month grid", () => {
  it("labels a day with its home, switch and events", async () => {
    await renderCalendar({ calendar: { events: [createEvent()] } });

    expect(getButton("Friday, January 15, Mom's house, switch day, 1 event")).toBeOnTheScreen();
  });

  it("draws the symbol of each night's home", async () => {
    await renderCalendar();

    expect(listDrawnSymbols().join("")).toBe("AAABBAABBBAABBAAABBAABBBAABBAAA");
  });

  it("draws a star on each night of an override and a holiday", async () => {
    const holidayRules = [createHolidayRule({ anchor: { kind: "fixed_date", month: 1, day: 1 } })];
    await renderCalendar({ calendar: { overrides: [createOverride()], holidayRules } });

    expect(listDrawnSymbols().filter((symbol) => symbol === "star")).toHaveLength(3);
  });

  it("starts the week on the device's first day", async () => {
    const getDeviceLocale = () => ({ languageTags: ["en-GB"], firstDayOfWeek: 1, uses24HourClock: null });
    await renderCalendar({ services: { getDeviceLocale } });

    expect(screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true })[0]).toHaveTextContent("Mon");
  });

  it("keeps a cell at 44 points or more on a 320 × 568 phone", async () => {
    setWindow({ width: 320, height: 568 });
    await renderCalendar();

    const { width, height } = StyleSheet.flatten(getButton(/January 15/).props.style);

    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  });

  it("darkens a cell while it is pressed", async () => {
    await renderCalendar();

    fireEvent(getButton(/January 20/), "pressIn");

    expect(getButton(/January 20/)).toHaveStyle({ backgroundColor: "rgba(38, 42, 77, 0.18)" });
  });

  it("opens the detail of a pressed day", async () => {
    await renderCalendar();

    await pressControl(/January 20/);

    expect(screen).toHavePathname("/day/2027-01-20");
  });

  it("reads the month and the legend aloud", async () => {
    const { speech } = await renderCalendar();

    await pressControl("Read aloud");

    expect(speech.utterances[0].text).toMatch("January 2027. A sun means Mom's house. A moon means Dad's house.");
  });
});

describe("changing the month", () => {
  it.each([
    ["Previous month", 12, "January 2026"],
    ["Next month", 24, "January 2029"],
  ])("disables %s after %i presses, in %s", async (name, pressCount, expectedMonth) => {
    await renderCalendar();

    pressRepeatedly(name, pressCount);

    expect(getHeading(expectedMonth)).toBeOnTheScreen();
    expect(getButton(name)).toBeDisabled();
  });

  it.each([
    ["a swipe to the left", "February 2027", -160, 0],
    ["a swipe to the right", "December 2026", 160, 0],
    ["a short drag", "January 2027", -30, 0],
    ["a mostly vertical drag", "January 2027", -160, 300],
  ])("after %s shows %s", async (_name, expectedMonth, dx, dy) => {
    await renderCalendar();

    await swipeScreen(dx, dy);

    expect(getHeading(expectedMonth)).toBeOnTheScreen();
  });

  it("returns to the current month", async () => {
    await renderCalendar();
    pressRepeatedly("Next month", 3);

    await pressControl("Today");

    expect(getHeading("January 2027")).toBeOnTheScreen();
  });

  it("keeps the month after a visit to one of its days", async () => {
    await renderCalendar();
    await pressControl("Next month");
    await pressControl(/February 10/);

    await pressControl("Back");

    expect(getHeading("February 2027")).toBeOnTheScreen();
  });

  it("follows today into a new month", async () => {
    const services = await renderCalendar({ localTime: "2027-01-31T23:58" });

    await resumeApp(services, "2027-02-01T07:00");

    expect(getHeading("February 2027")).toBeOnTheScreen();
  });
});

describe("on a tablet", () => {
  beforeEach(() => setWindow({ width: 820, height: 1180 }));

  it("shows today's detail with the month", async () => {
    await renderCalendar();

    expect(getHeading("Friday, January 15")).toBeOnTheScreen();
  });

  it("shows a pressed day without leaving the month", async () => {
    await renderCalendar();

    await pressControl(/January 20/);

    expect(screen.getByText("In 5 sleeps")).toBeOnTheScreen();
    expect(getButton(/January 20/)).toBeSelected();
  });

  it("keeps the selected day after a rotation", async () => {
    await renderCalendar();
    await pressControl(/January 20/);

    act(() => setWindow({ width: 1180, height: 820 }));

    expect(getHeading("Wednesday, January 20")).toBeOnTheScreen();
  });
});

it.each([
  [1, 17],
  [2, 34],
  [3, 34],
])("at a font scale of %d sets the day numbers in %d points", async (fontScale, expectedFontSize) => {
  setWindow({ width: 391, fontScale });

  await renderCalendar();

  expect(screen.getByText("15").props.style.fontSize).toBeCloseTo(expectedFontSize);
});

it("tells the screen reader which day is today", async () => {
  await renderCalendar();

  expect(screen.getByHintText("Today")).toHaveAccessibleName(/^Friday, January 15/);
});

it("opens a day's own screen on a tablet with large text", async () => {
  setWindow({ width: 820, height: 1180, fontScale: 2 });
  await renderCalendar();

  await pressControl(/^Saturday, January 16/);

  expect(screen).toHavePathname("/day/2027-01-16");
});
