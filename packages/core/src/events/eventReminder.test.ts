import { expect, it } from "vitest";
import { hasReminderPassed, listReminderMinutes, toLargestTimeUnit } from "./eventReminder";

it("keeps the reminder of an untimed event as an option after a time is set", () => {
  expect(listReminderMinutes({ time: "18:00", remindMinutesBefore: 900 })).toEqual([
    0, 15, 30, 60, 120, 900, 1440, 2880, 10080,
  ]);
});

it.each([
  [90, "minutes", 90],
  [120, "hours", 2],
  [2880, "days", 2],
  [10080, "weeks", 1],
])("expresses %i minutes in %s", (minutes, unit, count) => {
  expect(toLargestTimeUnit(minutes)).toEqual({ unit, count });
});

const draft = { id: "new", title: "", date: "2027-01-15", remindMinutesBefore: 60, skippedDates: [] };

it.each([
  ["07:59", false],
  ["08:00", true],
])("counts an untimed event back from 09:00: at %s hasReminderPassed is %s", (time, expected) => {
  expect(hasReminderPassed(draft, { date: "2027-01-15", time })).toBe(expected);
});

it("does not report the reminder of a repeating event as passed", () => {
  expect(hasReminderPassed({ ...draft, frequency: "weekly" }, { date: "2027-01-16", time: "12:00" })).toBe(false);
});
