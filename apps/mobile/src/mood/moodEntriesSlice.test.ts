import { startStore } from "@test/startStore";
import { createMoodEntries } from "@two-skies/core/test";
import { expect, it } from "vitest";
import { logMood } from "./moodEntriesSlice";
import { selectMoodForDate } from "./moodSelectors";

it("replaces the mood of the same day", async () => {
  const { store, services } = await startStore();
  store.dispatch(logMood("sad"));

  services.clock.setLocalTime("2027-01-15T23:59");
  store.dispatch(logMood("happy"));

  expect(store.getState().calendar.moodEntries).toEqual([
    { date: "2027-01-15", mood: "happy", loggedAt: "2027-01-16T04:59:00.000Z" },
  ]);
});

it("leaves the mood of the previous day unchanged after midnight", async () => {
  const { store, services } = await startStore();
  store.dispatch(logMood("sad"));

  services.clock.setLocalTime("2027-01-16T00:00");
  store.dispatch(logMood("happy"));

  expect(selectMoodForDate(store.getState(), "2027-01-15")).toBe("sad");
});

it("inserts today's mood before an entry with a later date", async () => {
  const { store } = await startStore({ calendar: { moodEntries: createMoodEntries("2027-01-16", 1) } });

  store.dispatch(logMood("okay"));

  expect(store.getState().calendar.moodEntries.map(({ date }) => date)).toEqual(["2027-01-15", "2027-01-16"]);
});
