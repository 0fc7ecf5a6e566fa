import { getRemainingLockoutMs } from "@two-skies/core";
import { useEffect, useReducer } from "react";
import { useServices } from "@/services/ServicesContext";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { lockoutChecked, selectGateAttempts } from "./gateAttemptsSlice";

const SECOND_MS = 1000;

/** The seconds until the gate accepts answers again, or 0. */
export function useLockoutSeconds(): number {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const attempts = useAppSelector(selectGateAttempts);
  const [, countTick] = useReducer((tickCount: number) => tickCount + 1, 0);
  const hasLockout = attempts.gateLockUntil !== null;

  useEffect(() => {
    if (!hasLockout) return;
    const checkLockout = (): void => void dispatch(lockoutChecked({ nowMs: clock.getEpochMs() }));
    checkLockout();
    const intervalId = setInterval(() => {
      checkLockout();
      countTick();
    }, SECOND_MS);
    return () => clearInterval(intervalId);
  }, [clock, dispatch, hasLockout]);

  return Math.ceil(getRemainingLockoutMs(attempts, clock.getEpochMs()) / SECOND_MS);
}
