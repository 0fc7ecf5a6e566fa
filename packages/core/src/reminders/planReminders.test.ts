import { describe, expect, it } from "vitest";
import { createEvent, createSchedule } from "../../test/builders";
import { addDays } from "../dates/isoDate";
import { planReminders } from "./planReminders";

/** Alternating weeks that switch each Monday, in New York. */
function planAt(timestamp, sources = {}) {
  const defaults = {
    schedule: createSchedule(),
    events: [],
    switchReminderTime: "19:00",
    timeZone: "America/New_York",
  };
  return planReminders({ ...defaults, ...sources }, Date.parse(timestamp));
}

function listEventDueTimes(fields) {
  const reminders = planAt("2027-01-10T09:00-05:00", { events: [createEvent(fields)], switchReminderTime: null });
  return reminders.map(({ dueAt }) => `${dueAt.date} ${dueAt.time}`);
}

it("plans a switch reminder for the evening before", () => {
  expect(planAt("2027-01-10T09:00-05:00")[0]).toMatchObject({
    id: "switch-2027-01-11",
    dueEpochMs: Date.parse("2027-01-10T19:00-05:00"),
  });
});

it("omits the reminder of tomorrow's switch at 19:30", () => {
  expect(planAt("2027-01-10T19:30-05:00")[0].id).toBe("switch-2027-01-18");
});

it("keeps the local time on the day that daylight saving starts", () => {
  expect(planAt("2027-03-12T09:00-05:00")[0].dueEpochMs).toBe(Date.parse("2027-03-14T19:00-04:00"));
});

it("omits a reminder whose instant passed in the hour that repeats", () => {
  expect(planAt("2027-11-07T01:10-05:00", { switchReminderTime: "01:30" })[0].id).toBe("switch-2027-11-15");
});

it("plans no switch reminder when it is off", () => {
  expect(planAt("2027-01-10T09:00-05:00", { switchReminderTime: null })).toEqual([]);
});

it("counts back from the time of an event", () => {
  expect(listEventDueTimes({ time: "00:15", remindMinutesBefore: 30 })).toEqual(["2027-01-14 23:45"]);
});

it("counts back from 09:00 for an event without a time", () => {
  expect(listEventDueTimes({ remindMinutesBefore: 60 })).toEqual(["2027-01-15 08:00"]);
});

it("plans nothing for an event without a reminder", () => {
  expect(listEventDueTimes({})).toEqual([]);
});

it("plans each occurrence that is not skipped", () => {
  const recurrence = { frequency: "weekly", endDate: "2027-01-29", skippedDates: ["2027-01-22"] };

  expect(listEventDueTimes({ remindMinutesBefore: 0, recurrence })).toEqual(["2027-01-15 09:00", "2027-01-29 09:00"]);
});

describe("with 70 event reminders in the next 10 days", () => {
  const events = Array.from({ length: 70 }, (_, index) =>
    createEvent({ id: `event-${index}`, date: addDays("2027-01-11", index % 10), remindMinutesBefore: 0 }),
  );
  const reminders = planAt("2027-01-10T09:00-05:00", { events });
  const listDatesOfKind = (kind) => reminders.filter((reminder) => reminder.kind === kind).map(({ date }) => date);

  it("plans 50 reminders", () => {
    expect(reminders).toHaveLength(50);
  });

  it("plans every switch of the next 30 days", () => {
    expect(listDatesOfKind("switch")).toEqual(["2027-01-11", "2027-01-18", "2027-01-25", "2027-02-01", "2027-02-08"]);
  });

  it("plans a distant event whose reminder is due among the nearest", () => {
    const distantEvent = createEvent({ id: "distant", date: "2027-02-10", remindMinutesBefore: 30 * 24 * 60 });

    const ids = planAt("2027-01-10T09:00-05:00", { events: [...events, distantEvent] }).map(({ id }) => id);

    expect(ids).toContain("event-distant-2027-02-10");
  });

  it("drops the most distant events", () => {
    expect(listDatesOfKind("event").at(-1)).toBe("2027-01-17");
  });
});
