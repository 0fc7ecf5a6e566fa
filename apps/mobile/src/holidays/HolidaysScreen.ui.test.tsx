import { renderParentScreen } from "@test/passParentalGate";
import { readStoredData } from "@test/readStoredData";
import { fillField, pressControl } from "@test/renderApp";
import { selectOption } from "@test/selectOption";
import { screen } from "@testing-library/react-native";
import { calendarDataSchema } from "@two-skies/core";
import { createHolidayRule, createPattern } from "@two-skies/core/test";

const readRules = (services) => calendarDataSchema.parse(readStoredData(services).calendar).holidayRules;

async function openTemplate(name) {
  const services = await renderParentScreen("/parent/holidays");
  await pressControl("Add holiday");
  await pressControl(name);
  return services;
}

describe("adding", () => {
  it("previews the next three occurrences", async () => {
    await openTemplate(/^Thanksgiving \(US\)/);

    await fillField("Last night", "2027-11-27");
    await selectOption("Even years", "Dad's house");

    for (const text of [
      "2027 · Mom's house",
      "Thu, Nov 25 to Sat, Nov 27",
      "2028 · Dad's house",
      "Thu, Nov 23 to Sat, Nov 25, 2028",
      "2029 · Mom's house",
      "Thu, Nov 22 to Sat, Nov 24, 2029",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("lists a saved date range that is always at one home", async () => {
    await openTemplate(/^Yearly date range/);

    await fillField("First night", "2027-08-01");
    await fillField("Last night", "2027-08-14");
    await pressControl("Always the same", "radio");
    await pressControl("Dad's house", "radio");
    await pressControl("Save holiday");

    expect(screen.getByText("Sun, Aug 1 to Sat, Aug 14\nDad's house · every year")).toBeOnTheScreen();
  });

  it("saves a birthday on February 29", async () => {
    const services = await openTemplate(/^Birthday/);

    await selectOption("Month", "February");
    await selectOption("Day", "29");
    await pressControl("Save holiday");

    expect(readRules(services)).toMatchObject([{ label: "Birthday", anchor: { month: 2, day: 29 }, nightCount: 1 }]);
  });

  it("saves a custom rule on a weekday of a month", async () => {
    const services = await openTemplate(/^Custom rule/);

    await fillField("Name", "Spring fair");
    await selectOption("Counted from", "A weekday of a month");
    await selectOption("Which one", "Last");
    await selectOption("Weekday", "Saturday");
    await selectOption("Month", "March");
    await pressControl("Save holiday");

    expect(readRules(services)).toMatchObject([{ anchor: { kind: "nth_weekday", ordinal: -1, weekday: 6, month: 3 } }]);
  });

  it("saves a custom rule that counts from Easter", async () => {
    const services = await openTemplate(/^Custom rule/);

    await fillField("Name", "Good Friday");
    await selectOption("Counted from", "Easter Sunday");
    await pressControl("Orthodox", "radio");
    await fillField("First night", "2027-04-30");
    await pressControl("Save holiday");

    expect(readRules(services)).toMatchObject([
      { anchor: { calendar: "orthodox" }, startOffsetDays: -2, nightCount: 3 },
    ]);
  });

  it("refuses a holiday that leaves every year to the pattern", async () => {
    await openTemplate(/^Halloween/);

    await selectOption("Even years", "Usual pattern");
    await selectOption("Odd years", "Usual pattern");
    await pressControl("Save holiday");

    expect(screen.getByText("Choose a home for even or odd years.")).toBeOnTheScreen();
  });
});

describe("a holiday with two past occurrences", () => {
  async function openChristmas() {
    const calendar = {
      patterns: [createPattern({ kind: "custom", cycle: ["A"] })],
      holidayRules: [createHolidayRule({ effectiveDate: "2025-01-01" })],
    };
    const services = await renderParentScreen("/parent/holidays", { calendar });
    await pressControl(/^Christmas/);
    return services;
  }

  it("saves a rename without a question", async () => {
    const services = await openChristmas();

    await fillField("Name", "Noël");
    await pressControl("Save holiday");

    expect(readRules(services)).toMatchObject([{ label: "Noël", updatedAt: "2027-01-01T00:00:00.000Z" }]);
  });

  it("saves a change to past nights only after a confirmation", async () => {
    const services = await openChristmas();
    await pressControl("Mom's house", "radio");
    await pressControl("Save holiday");
    expect(readRules(services)).toMatchObject([{ evenYearHome: "B" }]);

    await pressControl("Change every year");

    expect(readRules(services)).toMatchObject([{ evenYearHome: "A" }]);
  });

  it("says which past nights a deletion changes", async () => {
    await openChristmas();

    await pressControl("Delete holiday");

    expect(screen.getByText(/2 past nights, the first on Dec 25, 2025, will show the other home/)).toBeOnTheScreen();
  });

  it("is deleted after the confirmation", async () => {
    const services = await openChristmas();

    await pressControl("Delete holiday");
    await pressControl("Delete");

    expect(readRules(services)).toEqual([]);
  });
});
