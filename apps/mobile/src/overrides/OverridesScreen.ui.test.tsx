import { renderParentScreen } from "@test/passParentalGate";
import { readStoredData } from "@test/readStoredData";
import { fillField, pressControl } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
import { calendarDataSchema, getHomeForDate } from "@two-skies/core";
import { createOverride } from "@two-skies/core/test";

const skiWeekend = createOverride({ startDate: "2027-01-30", endDate: "2027-01-31" });

const renderOverrides = (overrides = []) => renderParentScreen("/parent/overrides", { calendar: { overrides } });
const readCalendar = (services) => calendarDataSchema.parse(readStoredData(services).calendar);

async function enterNights(startDate, endDate) {
  await pressControl("Add override");
  await fillField("First night", startDate);
  await fillField("Last night", endDate);
}

describe("adding", () => {
  it("swaps this weekend in two taps", async () => {
    const services = await renderOverrides();

    await pressControl("Add override");
    await pressControl("Save override");

    expect(readCalendar(services).overrides).toMatchObject([
      { startDate: "2027-01-15", endDate: "2027-01-17", home: "B" },
    ]);
    expect(screen.getByText("Override saved")).toBeOnTheScreen();
  });

  it("previews next weekend at the home that changes it", async () => {
    await renderOverrides();

    await pressControl("Add override");
    await pressControl("Next weekend", "radio");

    expect(screen.getByText("3 nights change")).toBeOnTheScreen();
    expect(screen.getByText("Fri, Jan 22 to Sun, Jan 24")).toBeOnTheScreen();
    expect(screen.getByText("Mom's house instead of Dad's house")).toBeOnTheScreen();
  });

  it("shows an overlap before saving", async () => {
    await renderOverrides([skiWeekend]);

    await enterNights("2027-01-31", "2027-02-02");

    expect(screen.getByText("Jan 31: this replaces “Ski weekend”.")).toBeOnTheScreen();
  });

  it("saves start and end times", async () => {
    const services = await renderOverrides();

    await pressControl("Add override");
    await pressControl("Start time, Usual time");
    await fillField("Start time", "15:00");
    await pressControl("End time, Usual time");
    await fillField("End time", "08:00");
    await pressControl("Save override");

    expect(readCalendar(services).overrides).toMatchObject([{ startTime: "15:00", endTime: "08:00" }]);
  });

  it.each([
    ["ends before it starts", "2027-01-31", "That date is before the first night."],
    ["has 367 nights", "2028-02-02", "Please choose 366 nights or fewer."],
  ])("refuses an override that %s", async (_description, endDate, message) => {
    const services = await renderOverrides();

    await enterNights("2027-02-01", endDate);
    await pressControl("Save override");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(readCalendar(services).overrides).toEqual([]);
  });
});

describe("editing", () => {
  it("keeps July 16 at home A when the July override around it is renamed", async () => {
    const july = createOverride({ label: "July", startDate: "2027-07-01", endDate: "2027-07-31" });
    const services = await renderOverrides([july]);
    await enterNights("2027-07-16", "2027-07-17");
    await pressControl("Mom's house", "radio");
    await pressControl("Save override");

    await pressControl(/^July,/);
    await fillField("Label (optional)", "Summer");
    await pressControl("Save override");

    expect(screen.getByText("Summer")).toBeOnTheScreen();
    expect(getHomeForDate(readCalendar(services), "2027-07-16")).toBe("A");
  });

  it("removes a start time", async () => {
    const services = await renderOverrides([{ ...skiWeekend, startTime: "15:00" }]);

    await pressControl(/^Ski weekend/);
    await pressControl("Start time: remove");
    await pressControl("Save override");

    expect(readCalendar(services).overrides).toEqual([skiWeekend]);
  });

  it.each([
    ["Delete", 0],
    ["Cancel", 1],
  ])("answers the delete question with %s and leaves %i overrides", async (answer, expectedCount) => {
    const services = await renderOverrides([skiWeekend]);

    await pressControl(/^Ski weekend/);
    await pressControl("Delete override");
    await pressControl(answer);

    expect(readCalendar(services).overrides).toHaveLength(expectedCount);
  });
});

it("opens from a hub row that names the next override", async () => {
  await renderParentScreen("/parent", { calendar: { overrides: [skiWeekend] } });

  await pressControl("Overrides, Next: Ski weekend, Jan 30 to Jan 31");

  expect(screen.getByRole("heading", { name: "Coming up" })).toBeOnTheScreen();
});

it("keeps the suggested home that the parent pressed when the dates change", async () => {
  await renderParentScreen("/parent/overrides");
  await pressControl("Add override");
  await pressControl("Dad's house", "radio");

  await pressControl("Next weekend", "radio");

  expect(screen.getByRole("radio", { name: "Dad's house" })).toBeChecked();
});

it("says in the list which nights a later override has replaced", async () => {
  const nights = { startDate: "2027-01-30", endDate: "2027-01-31" };
  const later = createOverride({ ...nights, id: "later", home: "A", updatedAt: "2027-01-14T00:00:00.000Z" });

  await renderParentScreen("/parent/overrides", { calendar: { overrides: [createOverride(nights), later] } });

  expect(screen.getByText(/2 nights replaced by a newer override/)).toBeOnTheScreen();
});
