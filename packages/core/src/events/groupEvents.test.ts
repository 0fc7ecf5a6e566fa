import { expect, it } from "vitest";
import { createEvent } from "../../test/builders";
import { groupEvents } from "./groupEvents";

const TODAY = "2027-01-15";

function groupSeries(date: string, recurrence = {}) {
  return groupEvents(
    [createEvent({ date, recurrence: { frequency: "weekly", skippedDates: [], ...recurrence } })],
    TODAY,
  );
}

it("orders upcoming events by their next occurrence", () => {
  const events = [
    createEvent({ date: "2020-03-01", recurrence: { frequency: "yearly", skippedDates: [] } }),
    createEvent({ date: "2027-02-01" }),
    createEvent({ date: TODAY }),
  ];

  expect(groupEvents(events, TODAY).upcoming.map(({ date }) => date)).toEqual([
    "2027-01-15",
    "2027-02-01",
    "2027-03-01",
  ]);
});

it("orders past events latest first", () => {
  const events = [createEvent({ date: "2026-05-01" }), createEvent({ date: "2027-01-14" })];

  expect(groupEvents(events, TODAY).past.map(({ date }) => date)).toEqual(["2027-01-14", "2026-05-01"]);
});

it("ignores skipped occurrences", () => {
  expect(groupSeries("2027-01-07", { skippedDates: ["2027-01-21", "2027-01-28"] }).upcoming).toMatchObject([
    { date: "2027-02-04" },
  ]);
});

it("lists a series that starts years ahead", () => {
  expect(groupSeries("2031-01-02").upcoming).toMatchObject([{ date: "2031-01-02" }]);
});

it("lists an ended series as past with its last occurrence", () => {
  expect(groupSeries("2026-01-01", { endDate: "2026-06-30" }).past).toMatchObject([{ date: "2026-06-25" }]);
});

it("lists a series as past when its remaining occurrences are skipped", () => {
  expect(groupSeries("2027-01-07", { endDate: "2027-01-21", skippedDates: ["2027-01-21"] }).past).toMatchObject([
    { date: "2027-01-14" },
  ]);
});

it("still lists a series whose every occurrence is skipped", () => {
  expect(groupSeries("2027-01-21", { endDate: "2027-01-21", skippedDates: ["2027-01-21"] }).past).toHaveLength(1);
});
