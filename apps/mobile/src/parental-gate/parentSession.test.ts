import { createProfile } from "@test/scenario";
import { advanceTime, startStore } from "@test/startStore";
import { expect, it } from "vitest";
import { selectGateAttempts, submitAnswer } from "./gateAttemptsSlice";
import { reportParentActivity, selectIsUnlocked } from "./parentSessionSlice";

const QUESTION = { operation: "multiplication", left: 7, right: 8 } as const;

async function startUnlockedStore() {
  const launch = await startStore();
  expect(launch.store.dispatch(submitAnswer(QUESTION, 56))).toBe(true);
  await advanceTime();
  return launch;
}

it("stays unlocked for just under 5 minutes", async () => {
  const { store } = await startUnlockedStore();

  await advanceTime(299_000);

  expect(selectIsUnlocked(store.getState())).toBe(true);
});

it("locks after 5 minutes without activity", async () => {
  const { store } = await startUnlockedStore();

  await advanceTime(300_000);

  expect(selectIsUnlocked(store.getState())).toBe(false);
});

it("is locked after a relaunch", async () => {
  const { relaunchStore } = await startUnlockedStore();

  const { store } = await relaunchStore();

  expect(selectIsUnlocked(store.getState())).toBe(false);
});

it.each([
  ["stays unlocked after 4 minutes in the background", "2027-01-15T18:04", true],
  ["locks after 6 minutes in the background", "2027-01-15T18:06", false],
  ["locks when the clock went back in the background", "2027-01-15T17:59", false],
])("%s", async (_name, localTime, expected) => {
  const { store, services } = await startUnlockedStore();

  services.lifecycle.setForeground(false);
  services.clock.setLocalTime(localTime);
  services.lifecycle.setForeground(true);

  expect(selectIsUnlocked(store.getState())).toBe(expected);
});

it("counts the time in the background toward the 5 minutes", async () => {
  const { store, services } = await startUnlockedStore();

  services.clock.setLocalTime("2027-01-15T18:04");
  services.lifecycle.setForeground(true);
  await advanceTime(61_000);

  expect(selectIsUnlocked(store.getState())).toBe(false);
});

it("does not revive an expired session on activity", async () => {
  const { store, services } = await startUnlockedStore();

  services.clock.setLocalTime("2027-01-15T18:06");
  store.dispatch(reportParentActivity());

  expect(selectIsUnlocked(store.getState())).toBe(false);
});

it("does not start a session on activity", async () => {
  const { store } = await startStore();

  store.dispatch(reportParentActivity());

  expect(selectIsUnlocked(store.getState())).toBe(false);
});

it("keeps the wrong answer count across a relaunch", async () => {
  const firstLaunch = await startStore();
  firstLaunch.store.dispatch(submitAnswer(QUESTION, 1));
  firstLaunch.store.dispatch(submitAnswer(QUESTION, 1));
  await advanceTime();

  const { store } = await firstLaunch.relaunchStore();

  expect(selectGateAttempts(store.getState()).wrongAnswerCount).toBe(2);
});

it("clears the wrong answer count on a correct answer", async () => {
  const { store } = await startStore({ device: { gateAttempts: { wrongAnswerCount: 2, gateLockUntil: null } } });

  store.dispatch(submitAnswer(QUESTION, 56));

  expect(selectGateAttempts(store.getState()).wrongAnswerCount).toBe(0);
});

it("refuses a correct answer during a lockout", async () => {
  const gateAttempts = { wrongAnswerCount: 0, gateLockUntil: "2027-01-15T23:00:20.000Z" };
  const { store } = await startStore({ device: { gateAttempts } });

  expect(store.dispatch(submitAnswer(QUESTION, 56))).toBe(false);
});

it("plays the soft tone for a wrong answer", async () => {
  const { store, services } = await startStore();

  store.dispatch(submitAnswer(QUESTION, 1));

  expect(services.soundPlayer.playedSounds).toEqual(["tryAgain"]);
});

it("plays no tone while muted", async () => {
  const { store, services } = await startStore({ calendar: { profile: createProfile({ muted: true }) } });

  store.dispatch(submitAnswer(QUESTION, 1));

  expect(services.soundPlayer.playedSounds).toEqual([]);
});
