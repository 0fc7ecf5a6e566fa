import { expect, it } from "vitest";
import { createEvent } from "../../test/builders";
import { buildEvent, toEventDraft, validateEventDraft } from "./eventDraft";

const dinner = createEvent({
  date: "2027-01-07",
  time: "18:00",
  icon: "dinner",
  remindMinutesBefore: 0,
  recurrence: { frequency: "weekly", endDate: "2027-06-24", skippedDates: ["2027-01-14", "2027-01-21"] },
});
const draft = toEventDraft(dinner);
const epochMs = Date.parse(dinner.updatedAt);

it("rebuilds an unchanged event", () => {
  expect(buildEvent(draft, epochMs)).toEqual(dinner);
});

it("trims the title", () => {
  expect(buildEvent({ ...draft, title: " Dinner  " }, epochMs).title).toBe("Dinner");
});

it("removes the recurrence when the event stops repeating", () => {
  expect(buildEvent({ ...draft, frequency: undefined }, epochMs).recurrence).toBeUndefined();
});

it.each([
  [{ frequency: "biweekly" as const }, ["2027-01-21"]],
  [{ date: "2027-01-08" }, []],
  [{ endDate: "2027-01-20" }, ["2027-01-14"]],
])("keeps only the skipped dates of the series after %o", (changes, expectedDates) => {
  expect(buildEvent({ ...draft, ...changes }, epochMs).recurrence?.skippedDates).toEqual(expectedDates);
});

it("refuses a title of spaces", () => {
  expect(validateEventDraft({ ...draft, title: "   " }).title).toBe("required");
});

it("refuses an end date before the first date", () => {
  expect(validateEventDraft({ ...draft, endDate: "2027-01-06" }).endDate).toBe("endsBeforeStart");
});

it("ignores the end date of an event that does not repeat", () => {
  expect(validateEventDraft({ ...draft, endDate: "2027-01-06", frequency: undefined }).endDate).toBeUndefined();
});
