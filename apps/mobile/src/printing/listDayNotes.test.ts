import { createEvent, createOverride } from "@two-skies/core/test";
import { describe, expect, it } from "vitest";
import { createDateFormatter } from "@/locale/createDateFormatter";
import { listDayNotes } from "./listDayNotes";

const formatter = createDateFormatter("en-US", true, "2027-01-15");
const plainDay = { switchTime: null, exception: null, events: [] };
const createEvents = (count: number) => Array.from({ length: count }, () => createEvent());

describe("listDayNotes", () => {
  it("lists the switch, then the label, then the events", () => {
    const day = { switchTime: "17:00", exception: createOverride(), events: [createEvent({ time: "18:00" })] };

    expect(listDayNotes(day, 5, formatter).map((note) => note.text)).toEqual([
      "17:00",
      "Ski weekend",
      "18:00 Swim lesson",
    ]);
  });

  it("gives a label every free line on a day without events", () => {
    const day = { ...plainDay, switchTime: "17:00", exception: createOverride() };

    expect(listDayNotes(day, 5, formatter).map((note) => note.maxLineCount)).toEqual([1, 4]);
  });

  it("shares the lines equally between events", () => {
    const notes = listDayNotes({ ...plainDay, events: createEvents(2) }, 5, formatter);

    expect(notes.map((note) => note.maxLineCount)).toEqual([2, 2]);
  });

  it("lists every event when there is one line for each", () => {
    const notes = listDayNotes({ ...plainDay, events: createEvents(3) }, 3, formatter);

    expect(notes.map((note) => note.kind)).toEqual(["event", "event", "event"]);
  });

  it("counts the events that do not fit", () => {
    const notes = listDayNotes({ ...plainDay, events: createEvents(8) }, 3, formatter);

    expect(notes.map((note) => note.text)).toEqual(["Swim lesson", "Swim lesson", "+6 events"]);
  });
});
