import { describe, expect, it } from "vitest";
import { createPattern, parseCycle } from "../../test/builders";
import { getPatternHome } from "./patternHome";

describe("1st, 3rd and 5th weekends at B", () => {
  const fields = {
    kind: "monthly_weekends",
    weekendHome: "B",
    weekendOrdinals: [1, 3, 5],
    weekendWeekdays: [5, 6],
    recurringWeekdays: [],
  };

  it.each([
    ["2027-01-29", "B"],
    ["2027-02-05", "B"],
    ["2027-02-12", "A"],
    ["2027-05-07", "B"],
    ["2027-05-14", "A"],
  ])("counted by Friday, %s is %s", (date, home) => {
    expect(getPatternHome(createPattern({ ...fields, anchorWeekday: 5 }), date)).toBe(home);
  });

  it.each([
    ["2027-04-30", "B"],
    ["2027-05-07", "A"],
    ["2027-05-14", "B"],
  ])("counted by Saturday, %s is %s", (date, home) => {
    expect(getPatternHome(createPattern({ ...fields, anchorWeekday: 6 }), date)).toBe(home);
  });
});

describe("odd weeks at A", () => {
  const fields = { kind: "week_parity", evenWeekCycle: parseCycle("BBBBBBB"), oddWeekCycle: parseCycle("AAAAAAA") };

  it.each([
    ["2026-12-21", "B"],
    ["2026-12-28", "A"],
    ["2027-01-04", "A"],
    ["2027-01-11", "B"],
  ])("from Monday, %s is %s", (date, home) => {
    expect(getPatternHome(createPattern({ ...fields, startOffsetDays: 0 }), date)).toBe(home);
  });

  it.each([
    ["2027-01-07", "A"],
    ["2027-01-08", "B"],
  ])("from the Friday before, %s is %s", (date, home) => {
    expect(getPatternHome(createPattern({ ...fields, startOffsetDays: -3 }), date)).toBe(home);
  });
});
