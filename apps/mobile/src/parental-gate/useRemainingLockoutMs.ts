import { getRemainingLockoutMs } from "@two-skies/core";
import { useEffect, useReducer } from "react";
import { useServices } from "@/services/ServicesContext";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectIsForeground } from "@/store/lifecycleSlice";
import { lockoutChecked, selectGateAttempts } from "./gateAttemptsSlice";

const TICK_INTERVAL_MS = 1000;

/** The time until the gate accepts answers again, or 0. The caller re-renders each second of a lockout. */
export function useRemainingLockoutMs(): number {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const attempts = useAppSelector(selectGateAttempts);
  const [, forceRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  const isCountingDown = useAppSelector(selectIsForeground) && attempts.gateLockUntil !== null;

  useEffect(() => {
    if (!isCountingDown) return;
    const checkLockout = (): void => void dispatch(lockoutChecked({ nowMs: clock.getEpochMs() }));
    checkLockout();
    const intervalId = setInterval(() => {
      checkLockout();
      forceRender();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, dispatch, isCountingDown]);

  return getRemainingLockoutMs(attempts, clock.getEpochMs());
}
