import { startStore } from "@test/startStore";
import { createLongStay } from "@test/todayScenarios";
import { createOverride, createPattern } from "@two-skies/core/test";
import { describe, expect, it } from "vitest";
import { dataReset } from "@/store/appEvents";
import { selectTodayStatus } from "./todaySelectors";

async function getStatusAt(localTime: string, calendar = {}) {
  const { store } = await startStore({ localTime, timeZone: "America/New_York", calendar });
  return selectTodayStatus(store.getState());
}

describe("daylight saving in New York", () => {
  const patterns = [createPattern({ startDate: "2027-03-08" })];

  it.each([
    ["2027-03-14T00:30", "A"],
    ["2027-03-14T23:30", "A"],
    ["2027-03-15T00:30", "B"],
  ])("at %s the home is %s", async (localTime, expected) => {
    expect((await getStatusAt(localTime, { patterns })).day.home).toBe(expected);
  });

  it("counts the 23-hour day as a whole one", async () => {
    expect((await getStatusAt("2027-03-13T23:30", { patterns })).nextSwitch.daysUntilSwitch).toBe(2);
  });
});

describe("next switch", () => {
  it.each(["08:00", "23:00"])("is 2 days from Wednesday at %s when it falls on Friday", async (time) => {
    const { nextSwitch } = await getStatusAt(`2027-01-13T${time}`);

    expect(nextSwitch).toEqual({ date: "2027-01-15", home: "A", daysUntilSwitch: 2 });
  });

  it("is null when it is more than 365 days away", async () => {
    const { nextSwitch } = await getStatusAt("2027-01-14T18:00", createLongStay(365));

    expect(nextSwitch).toBeNull();
  });
});

describe("pending switch time", () => {
  it.each([
    ["07:59", "08:00"],
    ["08:00", null],
  ])("on a Monday with its own time is at %s: %s", async (time, expected) => {
    const patterns = [createPattern({ weekdaySwitchTimes: [{ weekday: 1, time: "08:00" }] })];

    expect((await getStatusAt(`2027-01-11T${time}`, { patterns })).pendingSwitchTime).toBe(expected);
  });

  it.each([
    ["start", "2027-01-16T09:00", "10:30"],
    ["end", "2027-01-17T18:00", "19:00"],
  ])("is an override's own %s time", async (_boundary, localTime, expected) => {
    const overrides = [
      createOverride({ startDate: "2027-01-16", endDate: "2027-01-16", startTime: "10:30", endTime: "19:00" }),
    ];

    expect((await getStatusAt(localTime, { overrides })).pendingSwitchTime).toBe(expected);
  });
});

it("continues the cycle backwards before the start date", async () => {
  const patterns = [createPattern({ startDate: "2027-01-18" })];

  expect((await getStatusAt("2027-01-17T09:00", { patterns })).day.home).toBe("B");
});

it("returns null after a reset", async () => {
  const { store } = await startStore();

  store.dispatch(dataReset());

  expect(selectTodayStatus(store.getState())).toBeNull();
});
