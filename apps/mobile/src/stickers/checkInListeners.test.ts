import { readStoredData } from "@test/readStoredData";
import { createCalendarData, createProfile } from "@test/scenario";
import { advanceTime, startStore } from "@test/startStore";
import { createMoodEntries, createPattern, createStickerCollection } from "@two-skies/core/test";
import { describe, expect, it } from "vitest";
import { refreshClock } from "@/clock/clockSlice";
import { logMood } from "@/mood/moodEntriesSlice";
import { selectStreakEntries } from "@/mood/moodSelectors";
import { settingsChanged } from "@/settings/settingsSlice";
import { setupSaved } from "@/setup/setupSlice";
import { backupRestored, dataReset } from "@/store/appEvents";
import { selectCheckInCelebrationStatus, selectNewPackIds } from "./celebrationSlice";
import { selectStickerCollection, selectUnlockedPackIds } from "./stickerSelectors";

const listCheckInDates = (store) => selectStickerCollection(store.getState()).checkIns.map(({ date }) => date);

function resumeStoreAt(services, localTime) {
  services.lifecycle.setForeground(false);
  services.clock.setLocalTime(localTime);
  services.lifecycle.setForeground(true);
}

describe("check-in", () => {
  it("stores a random sticker on launch", async () => {
    const { services } = await startStore({ services: { random: { createId: () => "id", getFraction: () => 0.5 } } });

    expect(readStoredData(services).calendar.stickers.checkIns).toEqual([{ date: "2027-01-15", stickerId: "owl" }]);
  });

  it("does not happen before a pattern exists", async () => {
    const { store } = await startStore({ storedJson: null });

    expect(listCheckInDates(store)).toEqual([]);
  });

  it("happens when setup saves the pattern", async () => {
    const { store } = await startStore({ storedJson: null });

    store.dispatch(setupSaved({ profile: createProfile(), pattern: createPattern() }));

    expect(listCheckInDates(store)).toEqual(["2027-01-15"]);
  });

  it("happens after a restore", async () => {
    const { store } = await startStore({ storedJson: null });

    store.dispatch(backupRestored(createCalendarData({ stickers: createStickerCollection(["fox"]) })));

    expect(listCheckInDates(store)).toEqual(["2027-01-14", "2027-01-15"]);
  });

  it("does not happen after a reset", async () => {
    const { store } = await startStore();

    store.dispatch(dataReset());

    expect(listCheckInDates(store)).toEqual([]);
  });

  it("happens once for two launches on one day", async () => {
    const { relaunchStore } = await startStore();

    const { store } = await relaunchStore();

    expect(listCheckInDates(store)).toEqual(["2027-01-15"]);
  });

  it("does not repeat on foreground on the same day", async () => {
    const { store, services } = await startStore();

    resumeStoreAt(services, "2027-01-15T20:00");

    expect(listCheckInDates(store)).toEqual(["2027-01-15"]);
  });

  it("happens on foreground on a later day", async () => {
    const { store, services } = await startStore();

    resumeStoreAt(services, "2027-01-18T08:00");

    expect(listCheckInDates(store)).toEqual(["2027-01-15", "2027-01-18"]);
  });

  it("happens at midnight while the app is open", async () => {
    const { store } = await startStore({ localTime: "2027-01-15T23:59" });

    await advanceTime(60_000);

    expect(listCheckInDates(store)).toEqual(["2027-01-15", "2027-01-16"]);
  });

  it("does not happen when the date changes in the background", async () => {
    const { store, services } = await startStore();
    services.lifecycle.setForeground(false);

    services.clock.setLocalTime("2027-01-16T08:00");
    store.dispatch(refreshClock());

    expect(listCheckInDates(store)).toEqual(["2027-01-15"]);
  });

  it("keeps the dates in order when the clock goes back", async () => {
    const { store, services } = await startStore();

    resumeStoreAt(services, "2027-01-10T08:00");

    expect(listCheckInDates(store)).toEqual(["2027-01-10", "2027-01-15"]);
  });
});

describe("pack unlocks", () => {
  const TWO_DAY_STREAK = { calendar: { moodEntries: createMoodEntries("2027-01-13", 2) } };

  it.each(["great", "happy", "okay", "sad", "angry"] as const)(
    "stores the pack when the third mood is %s",
    async (mood) => {
      const { store, services } = await startStore(TWO_DAY_STREAK);

      store.dispatch(logMood(mood));
      await advanceTime();

      expect(readStoredData(services).calendar.stickers.unlockedPackIds).toEqual(["forest", "ocean"]);
    },
  );

  it("keeps a pack unlocked after a missed week", async () => {
    const { store, services } = await startStore(TWO_DAY_STREAK);
    store.dispatch(logMood("happy"));

    resumeStoreAt(services, "2027-01-23T08:00");

    expect(selectUnlockedPackIds(store.getState())).toEqual(["forest", "ocean"]);
  });

  it("does not unlock with an entry dated tomorrow", async () => {
    const { store } = await startStore({ calendar: { moodEntries: createMoodEntries("2027-01-14", 3) } });

    expect(selectUnlockedPackIds(store.getState())).toEqual(["forest"]);
  });

  it("unlocks when the date reaches the entry that completes the streak", async () => {
    const calendar = { moodEntries: createMoodEntries("2027-01-14", 3) };
    const { store } = await startStore({ calendar, localTime: "2027-01-15T23:59" });

    await advanceTime(60_000);

    expect(selectUnlockedPackIds(store.getState())).toEqual(["forest", "ocean"]);
  });

  it("unlocks the 14-day pack when deviceHome joins two weeks of entries", async () => {
    const moodEntries = [...createMoodEntries("2027-01-04", 7), ...createMoodEntries("2027-01-18", 7)];
    const calendar = { patterns: [createPattern()], moodEntries };
    const { store } = await startStore({ calendar, localTime: "2027-01-24T18:00" });

    store.dispatch(settingsChanged({ deviceHome: "A" }));

    expect(selectUnlockedPackIds(store.getState())).toEqual(["forest", "ocean", "food", "vehicles"]);
  });

  it("does not celebrate a pack of the data that a restore replaced", async () => {
    const { store } = await startStore(TWO_DAY_STREAK);
    store.dispatch(logMood("happy"));

    store.dispatch(backupRestored(createCalendarData()));

    expect(selectNewPackIds(store.getState())).toEqual([]);
  });
});

describe("a mood at 00:30 in New York, then a flight to the previous day in Los Angeles", () => {
  async function startAfterFlight() {
    const { store, services } = await startStore({ localTime: "2027-01-15T18:00" });
    store.dispatch(logMood("happy"));
    resumeStoreAt(services, "2027-01-16T00:30");
    store.dispatch(logMood("okay"));
    services.clock.timeZone = "America/Los_Angeles";
    resumeStoreAt(services, "2027-01-15T23:30");
    return { store, services };
  }

  it("continues the streak", async () => {
    const { store, services } = await startAfterFlight();

    resumeStoreAt(services, "2027-01-17T09:00");
    store.dispatch(logMood("great"));

    expect(selectStreakEntries(store.getState()).map(({ mood }) => mood)).toEqual(["happy", "okay", "great"]);
  });

  it("awards no extra sticker for either date", async () => {
    const { store, services } = await startAfterFlight();

    resumeStoreAt(services, "2027-01-16T09:00");

    expect(selectStickerCollection(store.getState()).checkIns).toEqual([
      { date: "2027-01-15", stickerId: "fox" },
      { date: "2027-01-16", stickerId: "leaf" },
    ]);
  });

  it("does not celebrate the sticker of the previous day again", async () => {
    const { store } = await startAfterFlight();

    expect(selectCheckInCelebrationStatus(store.getState())).toBe("idle");
  });
});
