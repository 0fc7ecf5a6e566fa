import { toTimestamp } from "../dates/timestamp";
import { EMPTY_DEVICE_STATE, type GateAttempts } from "../schemas/deviceState";

const MAX_WRONG_ANSWER_COUNT = 3;
export const GATE_LOCKOUT_MS = 30_000;

function startLockout(nowMs: number): GateAttempts {
  return { wrongAnswerCount: 0, gateLockUntil: toTimestamp(nowMs + GATE_LOCKOUT_MS) };
}

export function recordWrongAnswer(attempts: GateAttempts, nowMs: number): GateAttempts {
  const wrongAnswerCount = attempts.wrongAnswerCount + 1;
  return wrongAnswerCount < MAX_WRONG_ANSWER_COUNT ? { wrongAnswerCount, gateLockUntil: null } : startLockout(nowMs);
}

/** From 0, without a lockout, to `GATE_LOCKOUT_MS`. */
export function getRemainingLockoutMs({ gateLockUntil }: GateAttempts, nowMs: number): number {
  if (gateLockUntil === null) return 0;
  return Math.min(Math.max(Date.parse(gateLockUntil) - nowMs, 0), GATE_LOCKOUT_MS);
}

/** Clears a lockout that has ended, and restarts one that ends too late because the clock went back. */
export function normalizeLockout(attempts: GateAttempts, nowMs: number): GateAttempts {
  if (attempts.gateLockUntil === null) return attempts;
  const remainingMs = Date.parse(attempts.gateLockUntil) - nowMs;
  if (remainingMs <= 0) return EMPTY_DEVICE_STATE.gateAttempts;
  return remainingMs > GATE_LOCKOUT_MS ? startLockout(nowMs) : attempts;
}
