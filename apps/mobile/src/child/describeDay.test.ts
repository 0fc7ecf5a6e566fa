import { createEvent, createOverride } from "@two-skies/core/test";
import { describe, expect, it } from "vitest";
import { createDateFormatter } from "@/locale/createDateFormatter";
import { describeDay, describeEvents } from "./describeDay";

const formatter = createDateFormatter("en-US", true, "2027-01-15");
const homeNames = { A: "Mom's house", B: "Dad's house" };
const plainDay = { date: "2027-01-15", home: "A", switchTime: null, exception: null, eventCount: 0 } as const;

describe("describeDay", () => {
  it.each([
    ["a plain day", {}, "Friday, January 15, Mom's house"],
    ["a switch day", { switchTime: "17:00" }, "Friday, January 15, Mom's house, switch day"],
    ["a day with events", { eventCount: 2 }, "Friday, January 15, Mom's house, 2 events"],
    ["an override", { exception: createOverride() }, "Friday, January 15, Mom's house, Ski weekend"],
    [
      "an unlabeled override",
      { exception: createOverride({ label: "" }) },
      "Friday, January 15, Mom's house, Special day",
    ],
  ])("labels %s", (_name, fields, expected) => {
    expect(describeDay({ ...plainDay, ...fields }, homeNames, formatter)).toBe(expected);
  });
});

describe("describeEvents", () => {
  const events = [createEvent({ title: "Library day" }), createEvent({ time: "18:00" })];

  it("says each title and time", () => {
    expect(describeEvents(events, formatter, true)).toBe("Library day. Swim lesson at 18:00.");
  });

  it("says only the count without private text", () => {
    expect(describeEvents(events, formatter, false)).toBe("This day has 2 events.");
  });

  it("is empty without events", () => {
    expect(describeEvents([], formatter, false)).toBe("");
  });
});
