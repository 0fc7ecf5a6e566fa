import { renderParentScreen } from "@test/passParentalGate";
import { readStoredData } from "@test/readStoredData";
import { advanceTime, fillField, pressControl } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { listDates, listPatternDays } from "@two-skies/core";
import { createPattern } from "@two-skies/core/test";

const earlier = createPattern({ id: "earlier", startDate: "2026-03-02" });
const current = createPattern({ id: "current", startDate: "2026-11-02" });
const upcoming = createPattern({ id: "upcoming", startDate: "2027-06-07" });

const renderList = (patterns = [current]) => renderParentScreen("/parent/patterns", { calendar: { patterns } });
const readPatterns = (services) => readStoredData(services).calendar.patterns;
const readHomes = (services, startDate, dayCount) =>
  listPatternDays(readPatterns(services), startDate, dayCount)
    .map((day) => day.home)
    .join("");

async function editCurrentPattern() {
  const services = await renderList();
  await pressControl(/^Edit /);
  return services;
}

async function chooseExtendedPreset(name, options = {}) {
  const services = await renderParentScreen("/parent/pattern-editor", options);
  await pressControl("More schedules");
  await pressControl(name, "radio");
  return services;
}

async function saveNewSchedule() {
  await pressControl("Save pattern");
  await pressControl("Save new schedule");
}

describe("list", () => {
  it("shows the dates of the current, upcoming and earlier patterns", async () => {
    await renderList([earlier, current, upcoming]);

    expect(screen.getByText("Mon, Nov 2, 2026 to Sun, Jun 6")).toBeOnTheScreen();
    expect(screen.getByText("From Mon, Jun 7")).toBeOnTheScreen();
    expect(screen.getByText("Until Sun, Nov 1, 2026")).toBeOnTheScreen();
  });

  it("removes a pattern after a confirmation", async () => {
    const services = await renderList([current, upcoming]);
    await pressControl("Remove Alternating weeks from Jun 7");
    await pressControl("Remove pattern");

    expect(readPatterns(services)).toEqual([current]);
  });

  it("offers no removal of the last pattern", async () => {
    await renderList();

    expect(screen.queryByRole("button", { name: /^Remove/ })).toBeNull();
  });
});

describe("changing the current pattern", () => {
  it("leaves last month unchanged after a change to 2-2-3 from today as a new schedule", async () => {
    const services = await editCurrentPattern();
    await pressControl("2-2-3", "radio");
    await fillField("Start date", "2027-01-15");
    await saveNewSchedule();

    expect(readHomes(services, "2027-01-15", 7)).toBe("AABBAAA");
    expect(readHomes(services, "2026-12-01", 31)).toBe("AAAAAABBBBBBBAAAAAAABBBBBBBAAAA");
  });

  it("reports that no night changes when only the switch time was changed", async () => {
    await editCurrentPattern();
    await fillField("Switch time", "18:00");
    await pressControl("Save pattern");

    expect(screen.getByText("Nights from today on stay the same.")).toBeOnTheScreen();
  });

  it("names the past nights that a correction changes", async () => {
    await editCurrentPattern();
    await pressControl("2-2-3", "radio");
    await pressControl("Save pattern");
    await pressControl("A correction", "radio");

    expect(screen.getByLabelText("Thursday, January 14: Dad's house")).toBeOnTheScreen();
  });

  it("changes the past after a correction", async () => {
    const services = await editCurrentPattern();
    await pressControl("Dad's house", "radio");
    await pressControl("Save pattern");
    await pressControl("A correction", "radio");
    await pressControl("Save correction");

    expect(readHomes(services, "2026-11-02", 8)).toBe("BBBBBBBA");
  });

  it("returns to the list after saving", async () => {
    await editCurrentPattern();
    await pressControl("2-2-5-5", "radio");
    await saveNewSchedule();

    expect(screen.getByRole("button", { name: "Edit 2-2-5-5 since Jan 15" })).toBeOnTheScreen();
  });

  it("saves once on a double tap", async () => {
    const services = await editCurrentPattern();
    await pressControl("2-2-5-5", "radio");
    await pressControl("Save pattern");
    const saveButton = screen.getByRole("button", { name: "Save new schedule" });

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();

    expect(readPatterns(services)).toHaveLength(2);
  });

  it("asks before leaving with unsaved changes", async () => {
    await editCurrentPattern();
    await pressControl("2-2-3", "radio");
    await pressControl("Back");

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });
});

describe("adding a pattern", () => {
  it("replaces a pattern with the same start date after a confirmation", async () => {
    const services = await renderList([current, upcoming]);
    await pressControl("Change the schedule");
    await pressControl("2-2-3", "radio");
    await fillField("Start date", "2027-06-07");
    await saveNewSchedule();
    expect(readPatterns(services)).toEqual([current, upcoming]);

    await pressControl("Replace");

    expect(readPatterns(services)).toMatchObject([current, { kind: "p223", startDate: "2027-06-07" }]);
  });

  it("refuses pattern 101", async () => {
    const patterns = listDates("2026-01-01", 100).map((startDate) => createPattern({ id: startDate, startDate }));
    await renderParentScreen("/parent/pattern-editor", { calendar: { patterns } });
    await pressControl("Save pattern");

    expect(screen.getByText(/holds up to 100 patterns/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save new schedule" })).toBeDisabled();
  });
});

describe("editor", () => {
  it("previews a toggled day of a custom cycle", async () => {
    await renderParentScreen("/parent/pattern-editor");
    await pressControl("Custom", "radio");
    await pressControl("Day 2, Saturday: Mom's house");

    expect(screen.getByLabelText("Sat, Jan 30: Dad's house")).toBeOnTheScreen();
  });

  it("limits a custom cycle to 56 days", async () => {
    await renderParentScreen("/parent/pattern-editor");
    await pressControl("Custom", "radio");
    await pressControl("8 weeks", "radio");

    expect(screen.getByRole("button", { name: "Repeats every: more" })).toBeDisabled();
  });

  it("pages the preview by four weeks", async () => {
    await renderParentScreen("/parent/pattern-editor");
    await pressControl("Next 4 weeks");

    expect(screen.getByText("Feb 12 to Mar 11")).toBeOnTheScreen();
  });

  it("counts the nights in each home", async () => {
    await chooseExtendedPreset("Every other weekend");

    expect(screen.getByLabelText("Mom's house: 24 nights")).toBeOnTheScreen();
    expect(screen.getByLabelText("Dad's house: 4 nights")).toBeOnTheScreen();
  });

  it("previews the picked first weekend", async () => {
    await chooseExtendedPreset("Every other weekend");
    await pressControl("Jan 22 to Jan 24", "radio");

    expect(screen.getByLabelText("Fri, Jan 22: Dad's house")).toBeOnTheScreen();
  });

  it("refuses weekends of the month without a weekend", async () => {
    await chooseExtendedPreset("Weekends of the month");
    for (const ordinal of ["1st", "3rd", "5th"]) await pressControl(ordinal, "checkbox");

    expect(screen.getByText("Pick at least one weekend.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save pattern" })).toBeDisabled();
  });

  it("points out two odd weeks in a row", async () => {
    await chooseExtendedPreset("Even and odd weeks", { localTime: "2026-12-21T10:00" });

    expect(screen.getByLabelText("Week 53")).toBeOnTheScreen();
    expect(screen.getByText("Two odd weeks in a row: week 53 is followed by week 1.")).toBeOnTheScreen();
  });

  it("opens the days of a shift preset for adjusting", async () => {
    await chooseExtendedPreset("24/48");
    await pressControl("Adjust day by day");

    expect(screen.getAllByRole("button", { name: /^Day \d/ })).toHaveLength(3);
  });

  it("names saved shifts by their days on and off", async () => {
    await chooseExtendedPreset("Your own days on and off");
    await pressControl("Days off: more");
    await saveNewSchedule();

    expect(screen.getByText("3 on, 5 off")).toBeOnTheScreen();
  });

  it("stores a switch time for one weekday", async () => {
    const services = await chooseExtendedPreset("Every weekend");
    await pressControl("Times by weekday", "switch");
    await fillField("Friday switch", "15:00");
    await saveNewSchedule();

    expect(readPatterns(services)[1].weekdaySwitchTimes).toEqual([{ weekday: 5, time: "15:00" }]);
  });
});

it("keeps the week's start when the selected switch day is pressed again", async () => {
  await chooseExtendedPreset("Even and odd weeks");
  await pressControl("Friday", "radio");
  await pressControl("Friday of that week", "radio");

  await pressControl("Friday", "radio");

  expect(screen.getByRole("radio", { name: "Friday of that week" })).toBeChecked();
});

it("does not say that the only pattern starts later, because it covers today", async () => {
  await renderList([upcoming]);

  expect(screen.getByText("Counted from Mon, Jun 7")).toBeOnTheScreen();
});
