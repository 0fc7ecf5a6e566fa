import { screen } from "@testing-library/react-native";
import { renderParentScreen } from "@test/passParentalGate";
import { pressControl } from "@test/renderApp";
import { createProfile } from "@test/scenario";
import { createEvent, createHolidayRule, createOverride } from "@two-skies/core/test";
import { AccessibilityInfo } from "react-native";

const MARKUP = "<b>Mum & Co</b>";

const renderPrintScreen = (options = {}) => renderParentScreen("/parent/print", options);
const listMonthTitles = (html: string) => [...html.matchAll(/<h1>(.*?)<\/h1>/g)].map((match) => match[1]);

async function printCurrentMonth(calendar = {}) {
  const { printer } = await renderPrintScreen({ calendar });
  await pressControl("Print 1 page");
  return printer.documents[0].html;
}

describe("options", () => {
  it("prints the current month by default", async () => {
    expect(listMonthTitles(await printCurrentMonth())).toEqual(["January 2027"]);
  });

  it("prints consecutive months from the first month", async () => {
    const { printer } = await renderPrintScreen({ localTime: "2027-11-30T12:00" });
    await pressControl("Next month");
    await pressControl("Months to print: more");

    await pressControl("Print 2 pages");

    expect(listMonthTitles(printer.documents[0].html)).toEqual(["December 2027", "January 2028"]);
  });

  it("announces the changed number of months", async () => {
    await renderPrintScreen();

    await pressControl("Months to print: more");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("2 months");
  });

  it("stops at 12 months", async () => {
    await renderPrintScreen();

    for (let index = 0; index < 12; index++) await pressControl("Months to print: more");

    expect(screen.getByText("12 months")).toBeOnTheScreen();
  });

  it("previews the first month", async () => {
    await renderPrintScreen();

    await pressControl("Next month");

    expect(screen.getByLabelText("Preview of the first page: February 2027")).toBeOnTheScreen();
  });

  it("defaults to Letter in the United States", async () => {
    const { printer } = await renderPrintScreen();

    await pressControl("Print 1 page");

    expect(printer.documents[0]).toMatchObject({ width: 612, height: 792 });
  });

  it("prints on A4 when it is chosen", async () => {
    const { printer } = await renderPrintScreen();
    await pressControl("A4", "radio");

    await pressControl("Print 1 page");

    expect(printer.documents[0]).toMatchObject({ width: 595, height: 842 });
  });

  it("leaves events out when they are turned off", async () => {
    const { printer } = await renderPrintScreen({ calendar: { events: [createEvent()] } });
    await pressControl("Include events", "switch");

    await pressControl("Print 1 page");

    expect(printer.documents[0].html).not.toContain("Swim lesson");
  });
});

describe("document", () => {
  it.each([
    ["a home name", { profile: createProfile({ homeAName: MARKUP }) }],
    ["an override label", { overrides: [createOverride({ label: MARKUP })] }],
    ["a holiday label", { holidayRules: [createHolidayRule({ label: MARKUP, nightCount: 10 })] }],
    ["an event title", { events: [createEvent({ title: MARKUP })] }],
  ])("escapes %s", async (_name, calendar) => {
    const html = await printCurrentMonth(calendar);

    expect(html).toContain("&lt;b&gt;Mum &amp; Co&lt;/b&gt;");
    expect(html).not.toContain("<b>");
  });

  it("has an override's switch time", async () => {
    const overrides = [createOverride({ home: "A", startTime: "09:30" })];

    expect(await printCurrentMonth({ overrides })).toMatch(/9:30\sAM/);
  });

  it("is the same with and without moods", async () => {
    const htmlWithoutMoods = await printCurrentMonth();
    screen.unmount();
    const moodEntries = [{ date: "2027-01-14", mood: "sad", loggedAt: "2027-01-14T15:00:00.000Z" }];

    expect(await printCurrentMonth({ moodEntries })).toBe(htmlWithoutMoods);
  });

  it("refers to no external resource", async () => {
    expect(await printCurrentMonth()).not.toMatch(/https?:|src=|href=|url\(|@import/);
  });

  it("is in the app's language", async () => {
    const getDeviceLocale = () => ({ languageTags: ["fr-FR"], firstDayOfWeek: 1, uses24HourClock: null });
    const { printer } = await renderPrintScreen({ services: { getDeviceLocale } });

    await pressControl("Imprimer 1 page");

    expect(printer.documents[0].html).toMatch(/Janvier 2027.*Heure du changement.*lundi/s);
  });
});

describe("printer", () => {
  it("shows a failure", async () => {
    await renderPrintScreen({ services: { printer: { printHtml: () => Promise.reject(new Error("job failed")) } } });

    await pressControl("Print 1 page");

    expect(screen.getByRole("alert")).toHaveTextContent("Printing didn’t work. Check your printer and try again.");
  });

  it("clears the failure after a successful retry", async () => {
    const printHtml = jest.fn().mockRejectedValueOnce(new Error("job failed"));
    await renderPrintScreen({ services: { printer: { printHtml } } });
    await pressControl("Print 1 page");

    await pressControl("Print 1 page");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("starts one job on a double tap", async () => {
    const printHtml = jest.fn(() => new Promise(() => {}));
    await renderPrintScreen({ services: { printer: { printHtml } } });

    await pressControl("Print 1 page");
    await pressControl("Print 1 page");

    expect(printHtml).toHaveBeenCalledTimes(1);
  });
});
