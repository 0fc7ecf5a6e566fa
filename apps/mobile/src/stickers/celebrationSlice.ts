import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import type { IsoDate, StickerPackId } from "@two-skies/core";
import { selectToday } from "@/clock/clockSlice";
import { backupRestored, dataReset } from "@/store/appEvents";
import type { RootState } from "@/store/types";
import { checkedIn, packsUnlocked } from "./stickersSlice";

type CelebrationState = {
  checkInDate: IsoDate | null;
  /** "pending" from a check-in until Today is focused, then "visible" until Today loses focus. */
  checkInStatus: "idle" | "pending" | "visible";
  /** Unlocked packs that the Mood Picker has not presented yet. */
  newPackIds: StickerPackId[];
};

const initialState: CelebrationState = { checkInDate: null, checkInStatus: "idle", newPackIds: [] };

const celebrationSlice = createSlice({
  name: "celebration",
  initialState,
  reducers: {
    checkInCelebrationStarted(state) {
      state.checkInStatus = "visible";
    },
    checkInCelebrationEnded(state) {
      state.checkInStatus = "idle";
    },
    packCelebrationEnded(state) {
      state.newPackIds = [];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(checkedIn, (state, action) => {
        state.checkInDate = action.payload.checkIn.date;
        state.checkInStatus = "pending";
      })
      .addCase(packsUnlocked, (state, action) => {
        state.newPackIds.push(...action.payload);
      })
      .addMatcher(isAnyOf(backupRestored, dataReset), () => initialState);
  },
});

export const { checkInCelebrationStarted, checkInCelebrationEnded, packCelebrationEnded } = celebrationSlice.actions;
export const celebrationReducer = celebrationSlice.reducer;

export function selectCheckInCelebrationStatus(state: RootState): CelebrationState["checkInStatus"] {
  const { checkInDate, checkInStatus } = state.session.celebration;
  return checkInDate === selectToday(state) ? checkInStatus : "idle";
}

export const selectNewPackIds = (state: RootState): StickerPackId[] => state.session.celebration.newPackIds;
