import { describe, expect, it } from "vitest";
import { createMoodEntries, createOverride, createSchedule } from "../../test/builders";
import { listStreakEntries } from "./moodStreak";

// Home A has the nights of January 4 to 10 and 18 to 24. Home B has January 11 to 17.
const schedule = createSchedule();

describe("a device that travels with the child", () => {
  const listDatesOfStreak = (entries) =>
    listStreakEntries(entries, { today: "2027-01-15", schedule, deviceHome: null }).map(({ date }) => date);

  it("has no streak without entries", () => {
    expect(listDatesOfStreak([])).toEqual([]);
  });

  it("counts consecutive days that end today", () => {
    expect(listDatesOfStreak(createMoodEntries("2027-01-13", 3))).toEqual(["2027-01-13", "2027-01-14", "2027-01-15"]);
  });

  it("counts consecutive days that end yesterday", () => {
    expect(listDatesOfStreak(createMoodEntries("2027-01-13", 2))).toEqual(["2027-01-13", "2027-01-14"]);
  });

  it("has no streak when the last entry is from two days ago", () => {
    expect(listDatesOfStreak(createMoodEntries("2027-01-11", 3))).toEqual([]);
  });

  it("starts again after a missed day", () => {
    const entries = [...createMoodEntries("2027-01-09", 5), ...createMoodEntries("2027-01-15", 1)];

    expect(listDatesOfStreak(entries)).toEqual(["2027-01-15"]);
  });

  it("ignores entries after today", () => {
    expect(listDatesOfStreak(createMoodEntries("2027-01-14", 5))).toEqual(["2027-01-14", "2027-01-15"]);
  });

  it("stops counting at the 30 days of the last pack", () => {
    expect(listDatesOfStreak(createMoodEntries("2026-01-16", 365))).toHaveLength(30);
  });
});

describe("a device that stays in home A", () => {
  const context = { today: "2027-01-24", schedule, deviceHome: "A" as const };
  const firstWeekEntries = createMoodEntries("2027-01-04", 7);

  it("counts 14 for 7 days logged, 7 away and 7 logged", () => {
    expect(listStreakEntries([...firstWeekEntries, ...createMoodEntries("2027-01-18", 7)], context)).toHaveLength(14);
  });

  it("keeps the streak while the child is away", () => {
    expect(listStreakEntries(firstWeekEntries, { ...context, today: "2027-01-16" })).toHaveLength(7);
  });

  it("skips a day of arrival without a mood", () => {
    expect(listStreakEntries([...firstWeekEntries, ...createMoodEntries("2027-01-19", 6)], context)).toHaveLength(13);
  });

  it("starts again after a whole day in home A without a mood", () => {
    expect(listStreakEntries([...firstWeekEntries, ...createMoodEntries("2027-01-20", 5)], context)).toHaveLength(5);
  });

  it("counts a mood that was logged on a day away", () => {
    const entries = [...firstWeekEntries, ...createMoodEntries("2027-01-13", 1)];

    expect(listStreakEntries(entries, { ...context, today: "2027-01-16" })).toHaveLength(8);
  });

  it("skips the nights that an override gives to home B", () => {
    const overrides = [createOverride({ startDate: "2027-01-06", endDate: "2027-01-07", home: "B" })];
    const entries = [...createMoodEntries("2027-01-04", 2), ...createMoodEntries("2027-01-09", 2)];

    expect(
      listStreakEntries(entries, { ...context, today: "2027-01-10", schedule: createSchedule({ overrides }) }),
    ).toHaveLength(4);
  });
});
