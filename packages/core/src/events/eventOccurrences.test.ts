import { expect, it } from "vitest";
import { createEvent } from "../../test/builders";
import { listEventOccurrences } from "./eventOccurrences";

const JANUARY = { startDate: "2027-01-01", endDate: "2027-01-31" };

function listRecurringDates(date, recurrence, range = JANUARY) {
  const event = createEvent({ date, recurrence: { skippedDates: [], ...recurrence } });
  return listEventOccurrences([event], range).map((occurrence) => occurrence.date);
}

it("omits a single event outside the range", () => {
  expect(listEventOccurrences([createEvent({ date: "2027-02-01" })], JANUARY)).toEqual([]);
});

it("repeats weekly from the first date", () => {
  expect(listRecurringDates("2027-01-14", { frequency: "weekly" })).toEqual(["2027-01-14", "2027-01-21", "2027-01-28"]);
});

it("keeps the two-week interval of an event that began before the range", () => {
  expect(listRecurringDates("2026-12-24", { frequency: "biweekly" })).toEqual(["2027-01-07", "2027-01-21"]);
});

it("includes an occurrence on the end date", () => {
  expect(listRecurringDates("2027-01-14", { frequency: "weekly", endDate: "2027-01-21" })).toEqual([
    "2027-01-14",
    "2027-01-21",
  ]);
});

it("omits a skipped occurrence", () => {
  expect(listRecurringDates("2027-01-14", { frequency: "weekly", skippedDates: ["2027-01-21"] })).toEqual([
    "2027-01-14",
    "2027-01-28",
  ]);
});

it("moves a yearly February 29 to the 28th in a common year", () => {
  const range = { startDate: "2027-01-01", endDate: "2028-12-31" };

  expect(listRecurringDates("2024-02-29", { frequency: "yearly" }, range)).toEqual(["2027-02-28", "2028-02-29"]);
});

it("orders the events of a day by time, with untimed events first", () => {
  const events = [createEvent({ time: "18:00" }), createEvent({ time: "08:30" }), createEvent()];

  expect(listEventOccurrences(events, JANUARY).map(({ event }) => event.time)).toEqual([undefined, "08:30", "18:00"]);
});
