import { describe, expect, it } from "vitest";
import { createHolidayRule, createOverride, createPattern, createSchedule } from "../../test/builders";
import { setHolidayNights, toHolidayDraft } from "./holidayDraft";
import { HOLIDAY_TEMPLATES } from "./holidayTemplates";
import { previewHoliday, previewHolidayDeletion } from "./previewHoliday";

const TODAY = "2027-01-15";
const christmas = createHolidayRule({ effectiveDate: "2025-01-01" });
const draft = toHolidayDraft(christmas, TODAY);

describe("occurrences", () => {
  it("lists the next three with their homes", () => {
    expect(previewHoliday(createSchedule(), { ...draft, evenYearHome: "A" }, TODAY).occurrences).toMatchObject([
      { startDate: "2027-12-25", home: "B" },
      { startDate: "2028-12-25", home: "A" },
      { startDate: "2029-12-25", home: "B" },
    ]);
  });

  it("lists three when every other year is left to the pattern", () => {
    const easterDraft = { ...draft, ...HOLIDAY_TEMPLATES.easterWestern, evenYearHome: null };
    const { occurrences } = previewHoliday(createSchedule(), easterDraft, "2027-03-29");

    expect(occurrences.map(({ startDate }) => startDate)).toEqual(["2029-04-01", "2031-04-13", "2033-04-17"]);
  });

  it("counts the nights that an override gives to the other home", () => {
    const overrides = [createOverride({ startDate: "2028-12-20", endDate: "2028-12-26", home: "A" })];
    const { occurrences } = previewHoliday(createSchedule({ overrides }), draft, TODAY);

    expect(occurrences.map(({ overriddenNightCount }) => overriddenNightCount)).toEqual([0, 1, 0]);
  });
});

describe("a yearly date range", () => {
  it.each([
    ["2027-07-01", "2027-07-31", ["2027-07-31", "2028-07-31", "2029-07-31"]],
    ["2027-02-20", "2027-02-28", ["2027-02-28", "2028-02-28", "2029-02-28"]],
    ["2027-02-20", "2027-03-05", ["2027-03-05", "2028-03-05", "2029-03-05"]],
    ["2028-02-20", "2028-03-05", ["2027-03-05", "2028-03-05", "2029-03-05"]],
    ["2028-02-20", "2028-02-29", ["2027-02-28", "2028-02-29", "2029-02-28"]],
    ["2028-02-28", "2028-02-29", ["2027-02-28", "2028-02-29", "2029-02-28"]],
    ["2027-12-20", "2028-03-05", ["2027-03-05", "2028-03-05", "2029-03-05"]],
    ["2027-02-01", "2028-01-01", ["2028-01-01", "2029-01-01", "2030-01-01"]],
    ["2028-02-01", "2028-12-31", ["2027-12-31", "2028-12-31", "2029-12-31"]],
  ])("from %s to %s ends on %j", (startDate, endDate, expectedEndDates) => {
    const rangeDraft = setHolidayNights({ ...draft, entryMode: "dateRange" }, { startDate, endDate });
    const { occurrences } = previewHoliday(createSchedule(), rangeDraft, TODAY);

    expect(occurrences.map((occurrence) => occurrence.endDate)).toEqual(expectedEndDates);
  });
});

describe("past nights", () => {
  const patterns = [createPattern({ kind: "custom", cycle: ["A"] })];
  const schedule = createSchedule({ patterns, holidayRules: [christmas] });

  it("changes none for a new rule", () => {
    expect(previewHoliday(createSchedule({ patterns }), draft, TODAY).pastChange).toBeNull();
  });

  it("changes none for a rename", () => {
    expect(previewHoliday(schedule, { ...draft, label: "Noël" }, TODAY).pastChange).toBeNull();
  });

  it("reports those that an edit changes", () => {
    expect(previewHoliday(schedule, { ...draft, evenYearHome: "A" }, TODAY).pastChange).toEqual({
      nightCount: 1,
      firstDate: "2026-12-25",
    });
  });

  it("reports those that a deletion changes", () => {
    expect(previewHolidayDeletion(schedule, christmas.id, TODAY)).toEqual({ nightCount: 2, firstDate: "2025-12-25" });
  });
});
