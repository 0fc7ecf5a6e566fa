import { describe, expect, it } from "vitest";
import { createHolidayRule } from "../../test/builders";
import { getHolidayNights } from "../schedule/holidayOccurrences";
import { createHolidayAnchor } from "./holidayAnchors";
import {
  setAlternatingHome,
  setHolidayAlternation,
  setHolidayAnchor,
  setHolidayNights,
  toHolidayDraft,
  validateHolidayDraft,
} from "./holidayDraft";
import { HOLIDAY_TEMPLATES } from "./holidayTemplates";

const TODAY = "2027-01-15";

const createDraft = (fields = {}) => toHolidayDraft(createHolidayRule(fields), TODAY);
const createFixedAnchor = (month: number, day: number) => ({ kind: "fixed_date", month, day }) as const;

describe("nights", () => {
  it("derives the offset and the count from the first and last night", () => {
    const draft = setHolidayNights(createDraft(HOLIDAY_TEMPLATES.thanksgivingUs), {
      startDate: "2027-11-24",
      endDate: "2027-11-27",
    });

    expect(draft).toMatchObject({ startOffsetDays: -1, nightCount: 4 });
  });

  it("counts a first night in December from the following January 1", () => {
    const draft = setHolidayNights(createDraft({ anchor: createFixedAnchor(1, 1) }), {
      startDate: "2027-12-30",
      endDate: "2028-01-01",
    });

    expect(draft.startOffsetDays).toBe(-2);
  });

  it("moves a custom anchor to the first night when the nights exclude it", () => {
    const customDraft = { ...createDraft({ anchor: createFixedAnchor(1, 15) }), entryMode: "custom" as const };

    expect(setHolidayNights(customDraft, { startDate: "2027-12-28", endDate: "2027-12-28" })).toMatchObject({
      anchor: { month: 12, day: 28 },
      startOffsetDays: 0,
    });
  });

  it("keeps a birthday when its nights start the evening before", () => {
    const birthdayDraft = { ...createDraft({ anchor: createFixedAnchor(3, 1) }), entryMode: "birthday" as const };

    expect(setHolidayNights(birthdayDraft, { startDate: "2027-02-28", endDate: "2027-03-01" })).toMatchObject({
      anchor: { month: 3, day: 1 },
      startOffsetDays: -1,
    });
  });

  it.each([
    ["a saved birthday", createFixedAnchor(2, 20)],
    ["Christmas Day", createFixedAnchor(12, 25)],
  ])("keeps March 5 in a leap year when %s is moved to it", (_description, anchor) => {
    const draft = setHolidayNights(createDraft({ anchor }), { startDate: "2027-03-05", endDate: "2027-03-05" });

    expect(getHolidayNights(draft, 2028)).toEqual({ startDate: "2028-03-05", endDate: "2028-03-05" });
  });

  it("moves an anchor after February 29 when a new last night excludes it", () => {
    const draft = createDraft({ anchor: createFixedAnchor(3, 20), startOffsetDays: -28, nightCount: 29 });

    expect(setHolidayNights(draft, { startDate: "2027-02-20", endDate: "2027-02-20" }).anchor).toMatchObject({
      month: 2,
      day: 20,
    });
  });

  it("keeps January 1 as the anchor, and so each year's home, when the nights end before it", () => {
    const draft = createDraft({ anchor: createFixedAnchor(1, 1), startOffsetDays: -2, nightCount: 4 });

    expect(setHolidayNights(draft, { startDate: "2027-12-30", endDate: "2027-12-31" }).anchor).toMatchObject({
      month: 1,
      day: 1,
    });
  });

  it("keeps New Year's Eve as the anchor of the nights after it", () => {
    const draft = createDraft(HOLIDAY_TEMPLATES.newYear);

    expect(setHolidayNights(draft, { startDate: "2028-01-01", endDate: "2028-01-02" }).startOffsetDays).toBe(1);
  });

  it("moves the nights with the anchor", () => {
    const draft = setHolidayAnchor(
      createDraft({ startOffsetDays: -1, nightCount: 2 }),
      createFixedAnchor(3, 10),
      TODAY,
    );

    expect(draft.nights).toEqual({ startDate: "2027-03-09", endDate: "2027-03-10" });
  });

  it("replaces invalid nights with the night of a new anchor", () => {
    const invalidDraft = setHolidayNights(createDraft(), { startDate: "2027-12-25", endDate: "2026-01-01" });

    const draft = setHolidayAnchor(invalidDraft, createFixedAnchor(3, 10), TODAY);

    expect(draft.nights).toEqual({ startDate: "2027-03-10", endDate: "2027-03-10" });
  });

  it("turns a fifth weekday into the last of its month", () => {
    expect(createHolidayAnchor("nth_weekday", "2027-01-29")).toEqual({
      kind: "nth_weekday",
      month: 1,
      weekday: 5,
      ordinal: -1,
    });
  });
});

describe("toHolidayDraft", () => {
  it("opens July 1 to 31 as a date range", () => {
    expect(
      createDraft({ anchor: createFixedAnchor(7, 1), nightCount: 31, lastNight: { month: 7, day: 31 } }),
    ).toMatchObject({
      entryMode: "dateRange",
      nights: { startDate: "2027-07-01", endDate: "2027-07-31" },
    });
  });

  it("opens Christmas Eve and Day as a preset", () => {
    expect(createDraft(HOLIDAY_TEMPLATES.christmasEveAndDay).entryMode).toBe("preset");
  });

  it("opens a date range with its entered last night in a leap year", () => {
    const rule = createHolidayRule({
      anchor: createFixedAnchor(2, 20),
      nightCount: 14,
      lastNight: { month: 3, day: 5 },
    });

    expect(toHolidayDraft(rule, "2028-01-15").nights).toEqual({ startDate: "2028-02-20", endDate: "2028-03-05" });
  });

  it("keeps an anchor on February 29 when only the last night changes in a common year", () => {
    const draft = createDraft({ anchor: createFixedAnchor(2, 29), nightCount: 2, lastNight: { month: 3, day: 1 } });

    expect(setHolidayNights(draft, { startDate: "2027-02-28", endDate: "2027-03-02" }).anchor).toMatchObject({
      day: 29,
    });
  });
});

describe("homes", () => {
  it("gives the odd years to the other home when alternation is turned on", () => {
    expect(setHolidayAlternation(createDraft(), true)).toMatchObject({ evenYearHome: "B", oddYearHome: "A" });
  });

  it("uses the only chosen home when alternation is turned off", () => {
    expect(setHolidayAlternation(createDraft({ evenYearHome: null }), false)).toMatchObject({
      evenYearHome: "B",
      oddYearHome: "B",
    });
  });

  it("swaps the homes when the even years get the home of the odd years", () => {
    expect(setAlternatingHome(createDraft({ evenYearHome: "A" }), "evenYearHome", "B")).toMatchObject({
      evenYearHome: "B",
      oddYearHome: "A",
    });
  });

  it("keeps the other years on the pattern", () => {
    expect(setAlternatingHome(createDraft({ oddYearHome: null }), "evenYearHome", "A").oddYearHome).toBeNull();
  });

  it("refuses a draft that leaves every year to the pattern", () => {
    expect(validateHolidayDraft(createDraft({ evenYearHome: null, oddYearHome: null })).oddYearHome).toBe("noHome");
  });
});
