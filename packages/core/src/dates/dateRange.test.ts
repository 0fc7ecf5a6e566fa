import { describe, expect, it } from "vitest";
import { clampDate } from "./dateRange";

describe("clampDate", () => {
  it.each([
    ["2026-12-31", "2027-01-01"],
    ["2027-01-15", "2027-01-15"],
    ["2027-02-01", "2027-01-31"],
  ])("clamps %s to %s in January 2027", (date, expected) => {
    expect(clampDate(date, { startDate: "2027-01-01", endDate: "2027-01-31" })).toBe(expected);
  });
});
