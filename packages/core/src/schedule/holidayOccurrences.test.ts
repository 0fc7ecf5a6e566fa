import { describe, expect, it } from "vitest";
import { createHolidayRule } from "../../test/builders";
import { getHolidayAnchorDate, getHolidayOccurrence, listHolidayOccurrences } from "./holidayOccurrences";

describe("getHolidayAnchorDate in 2027", () => {
  it.each([
    ["Western Easter", "2027-03-28", { kind: "easter", calendar: "western" }],
    ["Orthodox Easter", "2027-05-02", { kind: "easter", calendar: "orthodox" }],
    ["the 2nd Sunday of May", "2027-05-09", { kind: "nth_weekday", month: 5, weekday: 7, ordinal: 2 }],
    ["the 4th Thursday of November", "2027-11-25", { kind: "nth_weekday", month: 11, weekday: 4, ordinal: 4 }],
    ["the last Monday of May", "2027-05-31", { kind: "nth_weekday", month: 5, weekday: 1, ordinal: -1 }],
    ["February 29", "2027-02-28", { kind: "fixed_date", month: 2, day: 29 }],
  ])("puts %s on %s", (_name, expectedDate, anchor) => {
    expect(getHolidayAnchorDate(anchor, 2027)).toBe(expectedDate);
  });
});

describe("getHolidayOccurrence", () => {
  it("returns null for a year without a home", () => {
    expect(getHolidayOccurrence(createHolidayRule({ oddYearHome: null }), 2027)).toBeNull();
  });

  it("returns null for an occurrence that starts before effectiveDate", () => {
    expect(getHolidayOccurrence(createHolidayRule({ effectiveDate: "2027-12-26", nightCount: 5 }), 2027)).toBeNull();
  });
});

describe("listHolidayOccurrences", () => {
  it("finds a date range by the night that a leap year adds to it", () => {
    const rule = createHolidayRule({
      anchor: { kind: "fixed_date", month: 1, day: 1 },
      nightCount: 64,
      lastNight: { month: 3, day: 5 },
    });

    expect(listHolidayOccurrences(rule, { startDate: "2028-03-05", endDate: "2028-03-05" })).toEqual([
      { startDate: "2028-01-01", endDate: "2028-03-05", home: "B" },
    ]);
  });

  it("finds an occurrence that starts in the year before its anchor", () => {
    const rule = createHolidayRule({
      anchor: { kind: "fixed_date", month: 1, day: 1 },
      startOffsetDays: -1,
      evenYearHome: "A",
    });

    expect(listHolidayOccurrences(rule, { startDate: "2027-12-01", endDate: "2027-12-31" })).toEqual([
      { startDate: "2027-12-31", endDate: "2027-12-31", home: "A" },
    ]);
  });
});
