import { MINUTE_MS } from "@test/durations";
import { advanceTime, startStore } from "@test/startStore";
import { createPackingList } from "@test/todayScenarios";
import { createOverride, createPattern } from "@two-skies/core/test";
import { describe, expect, it } from "vitest";
import { dataReset } from "@/store/appEvents";
import { selectPackingChecklist } from "./packingSelectors";
import { packingItemDeleted } from "./packingSlice";
import { toggleChecklistItem } from "./toggleChecklistItem";

/** The default pattern switches on Monday the 18th and Wednesday the 20th at 17:00. */
const DAY_BEFORE_SWITCH = "2027-01-17T09:00";

const startPacking = (localTime = DAY_BEFORE_SWITCH, calendar = {}) =>
  startStore({ localTime, calendar: { packing: createPackingList(2), ...calendar } });
const getSwitchDate = (store) => selectPackingChecklist(store.getState())?.switchDay.date;
const listUncheckedIds = (store) => selectPackingChecklist(store.getState()).uncheckedItems.map(({ id }) => id);

describe("checklist availability", () => {
  it.each([
    ["2027-01-16T23:59", undefined],
    ["2027-01-17T00:00", "2027-01-18"],
    ["2027-01-18T16:59", "2027-01-18"],
    ["2027-01-18T17:00", undefined],
  ])("at %s is for the switch on %s", async (localTime, expected) => {
    const { store } = await startPacking(localTime);

    expect(getSwitchDate(store)).toBe(expected);
  });

  it("lasts until an override's own start time", async () => {
    const overrides = [createOverride({ startDate: "2027-01-18", endDate: "2027-01-19", startTime: "20:00" })];
    const { store } = await startPacking("2027-01-18T19:00", { overrides });

    expect(getSwitchDate(store)).toBe("2027-01-18");
  });

  it("is absent with an empty list", async () => {
    const { store } = await startPacking(DAY_BEFORE_SWITCH, { packing: createPackingList(0) });

    expect(selectPackingChecklist(store.getState())).toBeNull();
  });

  it("is absent after a reset", async () => {
    const { store } = await startPacking();

    store.dispatch(dataReset());

    expect(selectPackingChecklist(store.getState())).toBeNull();
  });
});

describe("checked items", () => {
  it("survive a relaunch", async () => {
    const { store, relaunchStore } = await startPacking();
    store.dispatch(toggleChecklistItem("item-1"));
    await advanceTime();

    const relaunched = await relaunchStore();

    expect(listUncheckedIds(relaunched.store)).toEqual(["item-2"]);
  });

  it("stay checked from the day before into the switch day", async () => {
    const { store } = await startPacking("2027-01-17T23:59");
    store.dispatch(toggleChecklistItem("item-1"));

    await advanceTime(MINUTE_MS);

    expect(listUncheckedIds(store)).toEqual(["item-2"]);
  });

  it("reset for the next switch", async () => {
    const { store, services } = await startPacking();
    store.dispatch(toggleChecklistItem("item-1"));

    services.clock.setLocalTime("2027-01-19T09:00");
    await advanceTime(MINUTE_MS);

    expect(listUncheckedIds(store)).toEqual(["item-1", "item-2"]);
  });

  it("reset at the switch time when the next day is a switch too", async () => {
    const patterns = [createPattern({ kind: "custom", cycle: ["A", "B"] })];
    const { store } = await startPacking("2027-01-18T16:59", { patterns });
    store.dispatch(toggleChecklistItem("item-1"));

    await advanceTime(MINUTE_MS);

    expect(listUncheckedIds(store)).toEqual(["item-1", "item-2"]);
  });

  it("ignore a tap that arrives after the switch time", async () => {
    const { store, services } = await startPacking("2027-01-18T16:59");
    services.clock.setLocalTime("2027-01-18T17:00");

    store.dispatch(toggleChecklistItem("item-1"));

    expect(store.getState().calendar.packing.checkedItemIds).toEqual([]);
  });

  it("exclude a deleted item", async () => {
    const { store } = await startPacking();
    store.dispatch(toggleChecklistItem("item-1"));

    store.dispatch(packingItemDeleted("item-1"));

    expect(store.getState().calendar.packing.checkedItemIds).toEqual([]);
  });
});

it("plays the celebration sound for the last item only", async () => {
  const { store, services } = await startPacking();

  store.dispatch(toggleChecklistItem("item-1"));
  store.dispatch(toggleChecklistItem("item-2"));

  expect(services.soundPlayer.playedSounds).toEqual(["tap", "sticker"]);
});
