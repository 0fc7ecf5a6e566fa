import { expect, it } from "vitest";
import { createMoodEntries, createStickerCollection } from "../../test/stickerBuilders";
import { moodEntriesSchema } from "./mood";
import { stickerCollectionSchema } from "./stickerCollection";

const [entry] = createMoodEntries("2027-01-15", 1);

it("accepts a mood entry", () => {
  expect(moodEntriesSchema.parse([entry])).toEqual([
    { date: "2027-01-15", mood: "great", loggedAt: "2027-01-15T12:00:00.000Z" },
  ]);
});

it.each([
  ["no list", undefined],
  ["an object in place of the list", {}],
  ["a null entry", [entry, null]],
  ["a text in place of an entry", ["great"]],
  ["February 30", [{ ...entry, date: "2027-02-30" }]],
  ["a date in a list", [{ ...entry, date: ["2027-01-15"] }]],
  ["an unknown mood", [{ ...entry, mood: "sleepy" }]],
  ["a timestamp without a zone", [{ ...entry, loggedAt: "2027-01-15T12:00:00" }]],
])("refuses mood entries with %s", (_description, entries) => {
  expect(moodEntriesSchema.safeParse(entries).success).toBe(false);
});

it("refuses a check-in with an unknown sticker", () => {
  const collection = { ...createStickerCollection([]), checkIns: [{ date: "2027-01-15", stickerId: "yeti" }] };

  expect(stickerCollectionSchema.safeParse(collection).success).toBe(false);
});
