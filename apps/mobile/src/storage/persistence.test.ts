import { createFakeStorage } from "@test/fakes/createFakeStorage";
import { readStoredData } from "@test/readStoredData";
import { getStoredJson } from "@test/scenario";
import { advanceTime, startStore } from "@test/startStore";
import { createEvent } from "@two-skies/core/test";
import { describe, expect, it, vi } from "vitest";
import { eventSaved } from "@/events/eventsSlice";
import { backgroundSelected, muteToggled } from "@/profile/profileSlice";
import { settingsChanged } from "@/settings/settingsSlice";
import { dataReset } from "@/store/appEvents";
import { STORAGE_KEY } from "./storageKey";
import { selectReadError, selectWriteError } from "./storageSlice";

const validJson = getStoredJson({});

describe.each([
  ["is truncated", validJson.slice(0, -20), "damaged"],
  ["is empty", "", "damaged"],
  ["fails validation", validJson.replace("2026-12-28", "2026-13-45"), "damaged"],
  ["has a newer version", validJson.replace('"schemaVersion":1', '"schemaVersion":2'), "newerVersion"],
])("stored JSON that %s", (_description, storedJson, expectedError) => {
  it("is reported as unreadable", async () => {
    const { store } = await startStore({ storedJson });

    expect(selectReadError(store.getState())).toBe(expectedError);
  });

  it("is not overwritten by a later change", async () => {
    const { store, services } = await startStore({ storedJson });

    store.dispatch(settingsChanged({ language: "fr" }));
    await advanceTime();

    expect(services.storage.values.get(STORAGE_KEY)).toBe(storedJson);
  });
});

it("replaces an unreadable value on reset", async () => {
  const { store, services } = await startStore({ storedJson: "{" });

  store.dispatch(dataReset());
  await advanceTime();

  expect(readStoredData(services).calendar.profile).toBeNull();
});

it("does not treat a failed read as a fresh install", async () => {
  const storage = Object.assign(createFakeStorage(), { failsToRead: true });

  const { store } = await startStore({ services: { storage } });

  expect(selectReadError(store.getState())).toBe("unavailable");
});

it("writes nothing before the read has finished", async () => {
  const storage = { getItem: () => new Promise(() => {}), setItem: vi.fn() };
  const { store } = await startStore({ services: { storage } });

  store.dispatch(settingsChanged({ language: "fr" }));
  await advanceTime();

  expect(storage.setItem).not.toHaveBeenCalled();
});

it("stores consecutive changes with one write", async () => {
  const { store, services } = await startStore();
  const setItem = vi.spyOn(services.storage, "setItem");

  store.dispatch(backgroundSelected("ocean"));
  store.dispatch(muteToggled());
  await advanceTime();

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(readStoredData(services).calendar.profile).toMatchObject({ backgroundId: "ocean", muted: true });
});

it("stores the latest change when an earlier write is slow", async () => {
  const { store, services } = await startStore();
  const { setItem } = services.storage;
  vi.spyOn(services.storage, "setItem").mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    await setItem(key, value);
  });

  store.dispatch(backgroundSelected("ocean"));
  await advanceTime();
  store.dispatch(backgroundSelected("space"));
  await advanceTime(2000);

  expect(readStoredData(services).calendar.profile.backgroundId).toBe("space");
});

it("writes without a timer when the app goes to the background", async () => {
  const { store, services } = await startStore();

  store.dispatch(muteToggled());
  vi.clearAllTimers();
  services.lifecycle.setForeground(false);
  await advanceTime();

  expect(readStoredData(services).calendar.profile.muted).toBe(true);
});

it("retries a failed write after 5 seconds", async () => {
  const { store, services } = await startStore();
  services.storage.failsToWrite = true;
  store.dispatch(muteToggled());
  await advanceTime();

  services.storage.failsToWrite = false;
  await advanceTime(5010);

  expect(readStoredData(services).calendar.profile.muted).toBe(true);
});

it("refuses to write a value that Android could not read back", async () => {
  const { store, services } = await startStore();
  const recurrence = { frequency: "weekly", skippedDates: Array(160_000).fill("2027-01-22") };

  store.dispatch(eventSaved(createEvent({ recurrence })));
  await advanceTime();

  expect(selectWriteError(store.getState())).toBe("tooLarge");
  expect(readStoredData(services).calendar.events).toEqual([]);
});
