import { describe, expect, it } from "vitest";
import { getCalendarRange, getMonthEnd, getMonthStart } from "./monthDates";

describe("getMonthStart", () => {
  it.each([
    ["2027-01-15", 0, "2027-01-01"],
    ["2027-01-31", 1, "2027-02-01"],
    ["2027-01-15", -1, "2026-12-01"],
    ["2027-12-31", 1, "2028-01-01"],
  ])("moves %s by %i months to %s", (date, monthOffset, expected) => {
    expect(getMonthStart(date, monthOffset)).toBe(expected);
  });
});

describe("getMonthEnd", () => {
  it.each([
    ["2027-02-10", "2027-02-28"],
    ["2028-02-10", "2028-02-29"],
    ["2027-12-01", "2027-12-31"],
  ])("ends the month of %s on %s", (date, expected) => {
    expect(getMonthEnd(date)).toBe(expected);
  });
});

describe("getCalendarRange", () => {
  it("spans whole months from 12 back to 24 ahead", () => {
    expect(getCalendarRange("2027-01-15")).toEqual({ startDate: "2026-01-01", endDate: "2029-01-31" });
  });
});
