import { afterEach, describe, expect, it, vi } from "vitest";
import { createEvent, createHolidayRule, createOverride, createSchedule } from "../../test/builders";
import { buildMonth, type MonthSource } from "./buildMonth";

function createSource(fields: Partial<MonthSource> = {}): MonthSource {
  return { schedule: createSchedule(), events: [], firstDayOfWeek: 7, ...fields };
}

afterEach(() => vi.unstubAllEnvs());

describe("buildMonth", () => {
  it.each([
    [7, 5],
    [1, 4],
    [6, 6],
  ] as const)("with firstDayOfWeek %i puts Friday, January 1 in column %i", (firstDayOfWeek, columnIndex) => {
    const { days } = buildMonth(createSource({ firstDayOfWeek }), "2027-01-15");

    expect(days[0]).toMatchObject({ date: "2027-01-01", dayOfMonth: 1, rowIndex: 0, columnIndex });
  });

  it.each([
    ["2027-02-01", 1, 4],
    ["2027-01-01", 1, 5],
    ["2027-01-01", 7, 6],
  ] as const)("gives the month of %s with firstDayOfWeek %i a rowCount of %i", (date, firstDayOfWeek, expected) => {
    expect(buildMonth(createSource({ firstDayOfWeek }), date).rowCount).toBe(expected);
  });

  it("includes February 29 in a leap year", () => {
    expect(buildMonth(createSource(), "2028-02-01").days.at(-1)?.date).toBe("2028-02-29");
  });

  it("has each date once where daylight saving skips midnight", () => {
    vi.stubEnv("TZ", "America/Santiago");

    const dates = buildMonth(createSource(), "2027-09-01").days.map((day) => day.date);

    expect(dates.slice(3, 6)).toEqual(["2027-09-04", "2027-09-05", "2027-09-06"]);
  });

  it("joins the nights in one home up to the end of each row", () => {
    expect(buildMonth(createSource(), "2027-01-01").segments.slice(0, 4)).toEqual([
      { home: "B", rowIndex: 0, columnIndex: 5, dayCount: 2 },
      { home: "B", rowIndex: 1, columnIndex: 0, dayCount: 1 },
      { home: "A", rowIndex: 1, columnIndex: 1, dayCount: 6 },
      { home: "A", rowIndex: 2, columnIndex: 0, dayCount: 1 },
    ]);
  });

  it("finds a switch on the first day of the month", () => {
    expect(buildMonth(createSource(), "2027-02-01").days[0]?.switchTime).toBe("17:00");
  });

  it("applies an override that starts in the previous month", () => {
    const overrides = [createOverride({ startDate: "2026-12-30", endDate: "2027-01-01", home: "A" })];

    const { days } = buildMonth(createSource({ schedule: createSchedule({ overrides }) }), "2027-01-01");

    expect(days[0]).toMatchObject({ home: "A", exception: { label: "Ski weekend" } });
  });

  it("applies a holiday rule", () => {
    const schedule = createSchedule({ holidayRules: [createHolidayRule()] });

    expect(buildMonth(createSource({ schedule }), "2027-12-01").days[24]?.exception?.label).toBe("Christmas");
  });

  it("puts a weekly event on each of its days", () => {
    const events = [createEvent({ date: "2026-12-03", recurrence: { frequency: "weekly", skippedDates: [] } })];

    const { days } = buildMonth(createSource({ events }), "2027-01-01");

    expect(days.filter((day) => day.events.length > 0).map((day) => day.dayOfMonth)).toEqual([7, 14, 21, 28]);
  });
});
