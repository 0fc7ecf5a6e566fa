import { expect, it } from "vitest";
import { getRemainingLockoutMs, normalizeLockout, recordWrongAnswer } from "./gateAttempts";

const NOW_MS = Date.parse("2027-01-15T12:00:00Z");
const createLockout = (gateLockUntil: string) => ({ wrongAnswerCount: 0, gateLockUntil });

it("starts no lockout at the second wrong answer", () => {
  expect(recordWrongAnswer({ wrongAnswerCount: 1, gateLockUntil: null }, NOW_MS)).toEqual({
    wrongAnswerCount: 2,
    gateLockUntil: null,
  });
});

it("starts a 30 s lockout at the third wrong answer", () => {
  expect(recordWrongAnswer({ wrongAnswerCount: 2, gateLockUntil: null }, NOW_MS)).toEqual({
    wrongAnswerCount: 0,
    gateLockUntil: "2027-01-15T12:00:30.000Z",
  });
});

it.each([
  ["2027-01-15T11:59:00.000Z", 0],
  ["2027-01-15T12:00:12.000Z", 12_000],
  ["2030-01-01T00:00:00.000Z", 30_000],
])("gives a lockout until %s a remaining time of %i ms", (gateLockUntil, expectedMs) => {
  expect(getRemainingLockoutMs(createLockout(gateLockUntil), NOW_MS)).toBe(expectedMs);
});

it("clears a lockout that has ended", () => {
  expect(normalizeLockout(createLockout("2027-01-15T12:00:00.000Z"), NOW_MS).gateLockUntil).toBeNull();
});

it("returns a running lockout unchanged, so that nothing is written", () => {
  const attempts = createLockout("2027-01-15T12:00:30.000Z");

  expect(normalizeLockout(attempts, NOW_MS)).toBe(attempts);
});

it("shortens a lockout to 30 s after the clock went back", () => {
  expect(normalizeLockout(createLockout("2030-01-01T00:00:00.000Z"), NOW_MS).gateLockUntil).toBe(
    "2027-01-15T12:00:30.000Z",
  );
});
