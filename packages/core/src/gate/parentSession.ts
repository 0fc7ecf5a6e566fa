const INACTIVITY_TIMEOUT_MS = 5 * 60_000;

/** 0 once the session has expired. A `nowMs` before `lastActivityMs` expires it, because the idle time is unknown. */
export function getRemainingSessionMs(lastActivityMs: number, nowMs: number): number {
  const idleMs = nowMs - lastActivityMs;
  return idleMs < 0 ? 0 : Math.max(INACTIVITY_TIMEOUT_MS - idleMs, 0);
}
