import { describe, expect, it } from "vitest";
import { buildPreviewPattern } from "./buildPattern";
import {
  copyNightsToPreset,
  getWeekendAnchorDate,
  listWeekendAnchorDates,
  setCycleLength,
  setPreset,
  setStartDate,
  setStartingHome,
  setWeekdaySwitchTime,
  toggleCycleDay,
} from "./draftEdits";
import { createPatternDraft, validatePatternDraft } from "./patternDraft";
import { toPatternDraft } from "./toPatternDraft";
import { findConsecutiveOddWeeks, findNextEvenWeek, listPatternDays, listSwitchWeekdays } from "./patternPreview";
import { getDefaultWeekOffset, getWeekOffsets } from "./weekOffsets";

const MONDAY = "2027-01-11";

const createDraft = (presetId, fields = {}) => ({ ...setPreset(createPatternDraft(MONDAY), presetId), ...fields });

const readHomes = (draft, dayCount = 14, startDate = MONDAY) =>
  listPatternDays([buildPreviewPattern(draft)], startDate, dayCount)
    .map((day) => day.home)
    .join("");

describe("cycles", () => {
  it.each([
    ["alternating_weeks", "AAAAAAABBBBBBB"],
    ["p223", "AABBAAABBAABBB"],
    ["p2255", "AABBAAAAABBBBB"],
    ["p3443", "AAABBBBAAAABBB"],
    ["p43", "AAAABBB"],
    ["two_weeks", "AAAAAAAAAAAAAABBBBBBBBBBBBBB"],
    ["every_weekend", "AAAABBA"],
    ["alternate_weekends", "AAAABBAAAAAAAA"],
  ])("repeats %s as %s from a Monday", (presetId, expected) => {
    expect(readHomes(createDraft(presetId), expected.length * 2)).toBe(expected.repeat(2));
  });

  it("inverts a preset when home B starts", () => {
    expect(readHomes(setStartingHome(createDraft("p2255"), "B"))).toBe("BBAABBBBBAAAAA");
  });

  it("restarts a basic preset on a new start date", () => {
    expect(readHomes(setStartDate(createDraft("p223"), "2027-01-14"), 7, "2027-01-14")).toBe("AABBAAA");
  });

  it("keeps 4-3 Monday first when it is picked with a Thursday start date", () => {
    expect(readHomes(setPreset(createPatternDraft("2027-01-14"), "p43"), 7)).toBe("AAAABBB");
  });

  it("keeps the chosen starting home of a continued cycle on a new start date", () => {
    const draft = setStartingHome(createDraft("alternating_weeks", { anchorDate: "2027-01-04" }), "A");

    expect(readHomes(setStartDate(draft, "2027-06-07"), 8, "2027-06-07")).toBe("AAAAAAAB");
  });

  it("begins two weeks each on the Monday of a new start date", () => {
    expect(readHomes(setStartDate(createDraft("two_weeks"), "2027-06-09"), 15, "2027-06-07")).toBe("AAAAAAAAAAAAAAB");
  });

  it("keeps a first day of the cycle that the parent picked", () => {
    const draft = createDraft("p3443", { anchorDate: "2027-01-10" });

    expect(setStartDate(draft, "2027-06-09").anchorDate).toBe("2027-01-10");
  });

  it.each(["p43", "every_weekend", "alternate_weekends"])(
    "moves no night of %s when the start date changes",
    (presetId) => {
      const draft = createDraft(presetId);

      expect(readHomes(setStartDate(draft, "2027-01-20"), 28)).toBe(readHomes(draft, 28));
    },
  );
});

describe("custom cycle", () => {
  const customDraft = setPreset(createDraft("p223"), "custom");

  it("starts from the selected preset", () => {
    expect(customDraft.customCycle.join("")).toBe("AABBAAABBAABBB");
  });

  it("keeps the nights of a preset whose cycle starts on another date", () => {
    const draft = setPreset(createDraft("shift_48_96", { anchorDate: "2027-01-13" }), "custom");

    expect(readHomes(draft, 12)).toBe("AABBAAAABBAA");
  });

  it("toggles one day", () => {
    expect(readHomes(toggleCycleDay(customDraft, 2))).toBe("AAABAAABBAABBB");
  });

  it("inverts when the starting home changes", () => {
    expect(readHomes(setStartingHome(customDraft, "B"))).toBe("BBAABBBAABBAAA");
  });

  it("drops the last days when it is shortened", () => {
    expect(readHomes(setCycleLength(customDraft, 3), 6)).toBe("AABAAB");
  });

  it("repeats its days when it is lengthened", () => {
    expect(setCycleLength(customDraft, 17).customCycle.join("")).toBe("AABBAAABBAABBBAAB");
  });

  it("brings back the nights that a shorter length removed", () => {
    expect(setCycleLength(setCycleLength(customDraft, 7), 14).customCycle.join("")).toBe("AABBAAABBAABBB");
  });

  it("keeps toggled nights while another preset is tried", () => {
    const draft = setPreset(setPreset(toggleCycleDay(customDraft, 1), "p2255"), "custom");

    expect(readHomes(draft, 14)).toBe("ABBBAAABBAABBB");
  });

  it("keeps a stored cycle while another preset is tried", () => {
    const storedDraft = toPatternDraft(buildPreviewPattern(setCycleLength(customDraft, 3)));

    expect(readHomes(setPreset(setPreset(storedDraft, "p2255"), "custom"), 6)).toBe("AABAAB");
  });

  it("keeps toggled nights while the other custom preset is edited", () => {
    const parityDraft = toggleCycleDay(setPreset(toggleCycleDay(customDraft, 1), "parity_custom"), 0);

    expect(readHomes(setPreset(parityDraft, "custom"), 14)).toBe("ABBBAAABBAABBB");
  });

  it("keeps the switch day of edited even and odd weeks while another preset is tried", () => {
    const editedDraft = toggleCycleDay(createDraft("parity_custom", { startOffsetDays: -3 }), 9);

    expect(setPreset(setPreset(editedDraft, "parity_weekends"), "parity_custom").startOffsetDays).toBe(-3);
  });

  it("replaces toggled nights with a copy of another preset on request", () => {
    const draft = copyNightsToPreset(setPreset(toggleCycleDay(customDraft, 1), "p2255"), "custom");

    expect(readHomes(draft, 14)).toBe("AABBAAAAABBBBB");
  });
});

describe("shifts", () => {
  it.each([
    ["shift_24_48", "BAA"],
    ["shift_48_96", "BBAAAA"],
    ["shift_kelly", "BABABAAAA"],
    ["shift_4_4", "BBBBAAAA"],
    ["shift_pitman", "BBAABBBAABBAAA"],
    ["shift_dupont", "BBBBAAABBBABBBAAABBBBAAAAAAA"],
  ])("repeats %s as %s when home A works", (presetId, expected) => {
    expect(readHomes(createDraft(presetId), expected.length * 2)).toBe(expected.repeat(2));
  });

  it("gives the duty nights to home A when home B works", () => {
    expect(readHomes(createDraft("shift_48_96", { home: "B" }), 6)).toBe("AABBBB");
  });

  it("repeats 2 on, 3 off", () => {
    expect(readHomes(createDraft("shift_custom", { onDayCount: 2, offDayCount: 3 }), 10)).toBe("BBAAABBAAA");
  });

  it("moves the first duty day with the start date", () => {
    expect(setStartDate(createDraft("shift_48_96"), "2027-01-13").anchorDate).toBe("2027-01-13");
  });

  it("keeps a first duty day that differs from the start date", () => {
    const draft = createDraft("shift_48_96", { anchorDate: "2027-01-16" });

    expect(setStartDate(draft, "2027-01-13").anchorDate).toBe("2027-01-16");
  });
});

describe("weekends", () => {
  it("adds Sunday night to every other weekend", () => {
    expect(readHomes(createDraft("alternate_weekends", { weekendWeekdays: [5, 6, 7] }))).toBe("AAAABBBAAAAAAA");
  });

  it("adds a midweek night to both weeks", () => {
    expect(readHomes(createDraft("alternate_weekends", { recurringWeekdays: [3] }))).toBe("AABABBAAABAAAA");
  });

  it("starts on the second weekend when that one is picked", () => {
    const [, anchorDate] = listWeekendAnchorDates(MONDAY);

    expect(readHomes(createDraft("alternate_weekends", { anchorDate }))).toBe("AAAAAAAAAAABBA");
  });

  it("offers the two following weekends on a Sunday", () => {
    expect(listWeekendAnchorDates("2027-01-17")).toEqual(["2027-01-18", "2027-01-25"]);
  });

  it("reports the second weekend as the first one away after the start date moves by a week", () => {
    expect(getWeekendAnchorDate(setStartDate(createDraft("alternate_weekends"), "2027-01-18"))).toBe("2027-01-25");
  });

  it("gives the 5th and the following 1st weekend, and not the 2nd", () => {
    expect(readHomes(createDraft("monthly_weekends"), 16, "2027-01-29")).toBe("BBAAAAABBAAAAAAA");
  });

  it.each([
    [5, "BBAAAAAAA"],
    [6, "AAAAAAABB"],
  ])("counts the weekends from 2027-05-07 by weekday %i as %s", (anchorWeekday, expected) => {
    expect(readHomes(createDraft("monthly_weekends", { anchorWeekday }), 9, "2027-05-07")).toBe(expected);
  });

  it.each(["weekendWeekdays", "weekendOrdinals"])("requires an entry in %s", (fieldName) => {
    const draft = createDraft("monthly_weekends", { [fieldName]: [] });

    expect(validatePatternDraft(draft)).toEqual({ [fieldName]: "required" });
  });

  it("ignores empty weekend fields under another preset", () => {
    expect(validatePatternDraft(createDraft("p223", { weekendWeekdays: [], weekendOrdinals: [] }))).toEqual({});
  });
});

describe("week parity", () => {
  it("gives weeks 53 and 1 to the home of odd weeks", () => {
    expect(readHomes(createDraft("parity_weeks", { home: "B" }), 28, "2026-12-21")).toBe(
      "BBBBBBBAAAAAAAAAAAAAABBBBBBB",
    );
  });

  it.each([
    ["before", "AAAABBBBBBBAAA"],
    ["within", "BBBBAAAAAAABBB"],
  ])("starts week 2 on the Friday %s it", (position, expected) => {
    expect(readHomes(createDraft("parity_weeks", { startOffsetDays: getWeekOffsets(5)[position] }))).toBe(expected);
  });

  it("keeps most nights inside the numbered week by default", () => {
    expect([1, 2, 3, 4, 5, 6, 7].map(getDefaultWeekOffset)).toEqual([0, 1, 2, 3, -3, -2, -1]);
  });

  it.each([
    ["even", "AAAABBAAAAAAAA"],
    ["odd", "AAAAAAAAAAABBA"],
  ])("gives the weekends of %s weeks", (weekendParity, expected) => {
    expect(readHomes(createDraft("parity_weekends", { weekendParity }))).toBe(expected);
  });

  it("keeps weekends on Friday and Saturday after a Friday switch was tried", () => {
    const draft = setPreset(createDraft("parity_weeks", { startOffsetDays: -3 }), "parity_weekends");

    expect(readHomes(draft)).toBe("AAAABBAAAAAAAA");
  });

  it("still follows week numbers after a day is adjusted", () => {
    const draft = toggleCycleDay(setPreset(createDraft("parity_weeks"), "parity_custom"), 9);

    expect(readHomes(draft, 21, "2026-12-28")).toBe("BBABBBBBBABBBBAAAAAAA");
  });

  it.each([
    ["2026-06-01", "2026-12-28"],
    ["2027-01-10", "2026-12-28"],
    ["2027-01-11", "2032-12-27"],
  ])("finds the consecutive odd weeks for %s on %s", (date, expected) => {
    expect(findConsecutiveOddWeeks(date)).toBe(expected);
  });

  it("skips weeks 53 and 1 to find the next even week", () => {
    expect(findNextEvenWeek("2026-12-23")).toBe("2027-01-11");
  });
});

describe("switch times by weekday", () => {
  const weekendDraft = createDraft("every_weekend", { weekendWeekdays: [5, 6, 7] });

  it("offers the weekdays that have a switch", () => {
    expect(listSwitchWeekdays(weekendDraft)).toEqual([1, 5]);
  });

  it("offers every weekday for a cycle that is not a whole number of weeks", () => {
    expect(listSwitchWeekdays(createDraft("shift_48_96"))).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  it("switches at 08:00 on Monday and at 15:00 on Friday", () => {
    const draft = setWeekdaySwitchTime(setWeekdaySwitchTime(weekendDraft, 5, "15:00"), 1, "08:00");

    const switchTimes = listPatternDays([buildPreviewPattern(draft)], MONDAY, 5).map((day) => day.switchTime);

    expect(switchTimes).toEqual(["08:00", null, null, null, "15:00"]);
  });

  it("drops a weekday's time when it equals the default", () => {
    const draft = setWeekdaySwitchTime(setWeekdaySwitchTime(weekendDraft, 5, "15:00"), 5, "17:00");

    expect(buildPreviewPattern(draft).weekdaySwitchTimes).toBeUndefined();
  });
});
