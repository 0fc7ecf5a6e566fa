import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createOverride, createPattern, createSchedule, parseCycle } from "../../test/builders";
import { listDates } from "../dates/isoDate";
import { findNightsChangedByPatterns } from "./findNightsChangedByPatterns";
import { setPreset, setStartDate } from "./draftEdits";
import { exceedsPatternLimit, planPatternChanges, removePattern } from "./patternChanges";
import { createPatternDraft } from "./patternDraft";
import { listPatternPeriods } from "./patternPeriods";
import { listPatternDays } from "./patternPreview";
import { toPatternDraft } from "./toPatternDraft";

const today = "2027-01-15";
const earlier = createPattern({ id: "earlier", startDate: "2026-03-02" });
const current = createPattern({ id: "current", startDate: "2026-11-02" });
const upcoming = createPattern({ id: "upcoming", startDate: "2027-06-07" });
const allPatterns = [earlier, current, upcoming];

const create223Draft = (startDate) => setPreset(createPatternDraft(startDate), "p223");
const listIds = (patterns) => patterns.map((pattern) => pattern.id);
const listStartDates = (patterns) => patterns.map((pattern) => pattern.startDate);
const listHomes = (patterns, startDate, dayCount) =>
  listPatternDays(patterns, startDate, dayCount).map((day) => day.home);

function planChanges(draft, editedPattern, patterns = allPatterns) {
  return planPatternChanges(draft, editedPattern, {
    patterns,
    today,
    updatedAt: current.updatedAt,
    createId: randomUUID,
  });
}

describe("options", () => {
  it.each([
    ["current", current, ["newSchedule", "correction"]],
    ["earlier", earlier, ["correction", "newSchedule"]],
    ["upcoming", upcoming, ["newSchedule"]],
  ])("lists the modes for the %s pattern", (_status, pattern, expected) => {
    expect(planChanges(toPatternDraft(pattern), pattern).map((change) => change.mode)).toEqual(expected);
  });
});

describe("new schedule", () => {
  it("leaves last month unchanged after a change to 2-2-3 from today", () => {
    const [change] = planChanges(create223Draft(today), current);

    expect(listHomes(change.patterns, "2026-12-01", 31).join("")).toBe("AAAAAABBBBBBBAAAAAAABBBBBBBAAAA");
  });

  it("applies from its start date", () => {
    const [change] = planChanges(create223Draft(today), current);

    expect(listHomes(change.patterns, today, 7).join("")).toBe("AABBAAA");
  });

  it("starts today when the past start date was left unchanged", () => {
    const [change] = planChanges(setPreset(toPatternDraft(current), "p223"), current);

    expect(listStartDates(change.patterns)).toEqual(["2026-03-02", "2026-11-02", today, "2027-06-07"]);
  });

  it("moves no night when only the switch time changes", () => {
    const [change] = planChanges({ ...toPatternDraft(current), switchTime: "18:00" }, current);

    expect(listHomes(change.patterns, "2026-12-01", 120)).toEqual(listHomes(allPatterns, "2026-12-01", 120));
  });

  it("replaces a pattern with the same start date", () => {
    const [change] = planChanges(create223Draft("2027-06-07"));

    expect(listIds(change.replacedPatterns)).toEqual(["upcoming"]);
  });

  it("replaces a pattern that starts between its start date and today", () => {
    const [change] = planChanges(create223Draft("2026-10-05"));

    expect(listStartDates(change.patterns)).toEqual(["2026-03-02", "2026-10-05", "2027-06-07"]);
  });

  it("keeps a pattern that starts between today and its future start date", () => {
    const [change] = planChanges(create223Draft("2027-09-06"));

    expect(change.replacedPatterns).toEqual([]);
  });

  it("keeps the earlier nights when it replaces the only pattern", () => {
    const [change] = planChanges(create223Draft("2026-11-02"), undefined, [current]);

    expect(listHomes(change.patterns, "2026-10-26", 14).join("")).toBe("BBBBBBBAABBAAA");
  });

  it("replaces a current pattern whose own start date is still ahead", () => {
    const [change] = planChanges(create223Draft(today), undefined, [upcoming]);

    expect(listStartDates(change.patterns)).toEqual(["2027-01-14", today]);
  });

  it("moves an edited upcoming pattern to its new start date", () => {
    const [change] = planChanges(setStartDate(toPatternDraft(upcoming), "2027-07-05"), upcoming);

    expect(listStartDates(change.patterns)).toEqual(["2026-03-02", "2026-11-02", "2027-07-05"]);
  });
});

describe("correction", () => {
  it("changes the pattern's past nights", () => {
    const [, correction] = planChanges(create223Draft(current.startDate), current);

    expect(listHomes(correction.patterns, current.startDate, 7).join("")).toBe("AABBAAA");
  });

  it("adds no pattern", () => {
    const [, correction] = planChanges(create223Draft(current.startDate), current);

    expect(listIds(correction.patterns)).toEqual(["earlier", "current", "upcoming"]);
  });

  it("replaces the pattern whose start date it takes", () => {
    const [, correction] = planChanges(create223Draft(earlier.startDate), current);

    expect(listIds(correction.replacedPatterns)).toEqual(["earlier"]);
  });
});

describe("limit", () => {
  it.each([
    [99, [false, false]],
    [100, [true, false]],
  ])("with %i patterns, reports a new schedule and a correction as %j", (patternCount, expected) => {
    const patterns = listDates("2026-01-01", patternCount).map((startDate) =>
      createPattern({ id: startDate, startDate }),
    );

    expect(planChanges(create223Draft(today), patterns.at(-1), patterns).map(exceedsPatternLimit)).toEqual(expected);
  });
});

describe("removal", () => {
  it("removes one of several patterns", () => {
    expect(listIds(removePattern(allPatterns, "current"))).toEqual(["earlier", "upcoming"]);
  });

  it("keeps the last pattern", () => {
    expect(listIds(removePattern([current], "current"))).toEqual(["current"]);
  });
});

describe("periods", () => {
  it("ends the current pattern on the day before the next one", () => {
    expect(listPatternPeriods(allPatterns, "current", today)).toEqual([
      { pattern: current, firstDate: "2026-11-02", lastDate: "2027-06-06" },
    ]);
  });

  it("treats an only pattern with a future start date as current", () => {
    expect(listPatternPeriods([upcoming], "current", today)).toEqual([
      { pattern: upcoming, firstDate: null, lastDate: null },
    ]);
  });
});

describe("changed nights", () => {
  const alwaysA = [createPattern({ kind: "custom", cycle: parseCycle("A") })];
  const findDates = (schedule, nextPatterns, direction) =>
    findNightsChangedByPatterns(schedule, nextPatterns, { today, direction, maxCount: 2 }).map((night) => night.date);

  it("lists future nights from tonight", () => {
    expect(findDates(createSchedule(), alwaysA, "future")).toEqual(["2027-01-15", "2027-01-16"]);
  });

  it("lists past nights from last night", () => {
    expect(findDates(createSchedule(), alwaysA, "past")).toEqual(["2027-01-14", "2027-01-13"]);
  });

  it("omits nights under an override", () => {
    const schedule = createSchedule({ overrides: [createOverride({ startDate: today, endDate: "2027-01-16" })] });

    expect(findDates(schedule, alwaysA, "future")).toEqual(["2027-01-17", "2027-01-25"]);
  });

  it("finds a change that starts more than two years ahead", () => {
    const nextPatterns = [...alwaysA, createPattern({ id: "later", startDate: "2031-01-06" })];

    expect(findDates(createSchedule({ patterns: alwaysA }), nextPatterns, "future")).toEqual([
      "2031-01-13",
      "2031-01-14",
    ]);
  });
});
