import { expect, it } from "vitest";
import { createEvent, createPattern } from "../../test/builders";
import { EMPTY_CALENDAR_DATA } from "../schemas/calendarData";
import { getLastEntryTime } from "./getLastEntryTime";

const LATEST = "2027-01-15T20:00:00.000Z";

it.each([
  ["an event", { events: [createEvent({ updatedAt: LATEST }), createEvent()] }],
  ["a mood", { moodEntries: [{ date: "2027-01-15", mood: "happy", loggedAt: LATEST }] }],
  [
    "a sticker",
    { stickers: { ...EMPTY_CALENDAR_DATA.stickers, earnedStickers: [{ stickerId: "fox", earnedAt: LATEST }] } },
  ],
])("returns the time of %s that is newer than the pattern", (_description, fields) => {
  expect(getLastEntryTime({ ...EMPTY_CALENDAR_DATA, patterns: [createPattern()], ...fields })).toBe(LATEST);
});
