import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import {
  EMPTY_DEVICE_STATE,
  getCorrectAnswer,
  getRemainingLockoutMs,
  normalizeLockout,
  recordWrongAnswer,
  type GateAttempts,
  type MathQuestion,
} from "@two-skies/core";
import { playSound } from "@/child/soundEffects";
import type { AppThunk, RootState } from "@/store/types";
import { parentSessionRenewed } from "./parentSessionSlice";

type TimedAction = PayloadAction<{ nowMs: number }>;

const gateAttemptsSlice = createSlice({
  name: "gateAttempts",
  initialState: EMPTY_DEVICE_STATE.gateAttempts,
  reducers: {
    answerAccepted: () => EMPTY_DEVICE_STATE.gateAttempts,
    answerRejected: (attempts, action: TimedAction) => recordWrongAnswer(attempts, action.payload.nowMs),
    lockoutChecked: (attempts, action: TimedAction) => normalizeLockout(attempts, action.payload.nowMs),
  },
});

const { answerAccepted, answerRejected } = gateAttemptsSlice.actions;
export const { lockoutChecked } = gateAttemptsSlice.actions;
export const gateAttemptsReducer = gateAttemptsSlice.reducer;

export const selectGateAttempts = (state: RootState): GateAttempts => state.device.gateAttempts;

/** Returns whether `answer` was accepted, which starts the parent session. No answer counts during a lockout. */
export function submitAnswer(question: MathQuestion, answer: number): AppThunk<boolean> {
  return (dispatch, getState, { clock }) => {
    const nowMs = clock.getEpochMs();
    if (getRemainingLockoutMs(selectGateAttempts(getState()), nowMs) > 0) return false;

    if (answer !== getCorrectAnswer(question)) {
      dispatch(answerRejected({ nowMs }));
      dispatch(playSound("tryAgain"));
      return false;
    }
    dispatch(answerAccepted());
    dispatch(parentSessionRenewed(nowMs));
    return true;
  };
}
