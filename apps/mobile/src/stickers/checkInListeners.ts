import { listUnlockablePackIds, pickSticker, toTimestamp } from "@two-skies/core";
import { selectToday } from "@/clock/clockSlice";
import { selectStreakEntries } from "@/mood/moodSelectors";
import { selectHasPattern } from "@/schedule/scheduleSelectors";
import { appForegrounded } from "@/store/appEvents";
import { selectIsForeground } from "@/store/lifecycleSlice";
import type { AppStartListening, AppThunk } from "@/store/types";
import {
  selectNextLockedPack,
  selectStickerCollection,
  selectTodayStickerId,
  selectUnlockedPackIds,
} from "./stickerSelectors";
import { checkedIn, packsUnlocked } from "./stickersSlice";

export function registerCheckInListeners(startListening: AppStartListening): void {
  startListening({
    // Launch, setup, restore, a mood and every edit that can lengthen the streak all change the calendar.
    predicate: (action, state, previousState) =>
      appForegrounded.match(action) ||
      state.calendar !== previousState.calendar ||
      selectToday(state) !== selectToday(previousState),
    effect: (_action, { dispatch, getState }) => {
      if (!selectHasPattern(getState()) || !selectIsForeground(getState())) return;
      dispatch(unlockPacks());
      dispatch(checkInToday());
    },
  });
}

function unlockPacks(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (!selectNextLockedPack(state)) return;
    const packIds = listUnlockablePackIds(selectUnlockedPackIds(state), selectStreakEntries(state).length);
    if (packIds.length > 0) dispatch(packsUnlocked(packIds));
  };
}

function checkInToday(): AppThunk {
  return (dispatch, getState, { clock, random }) => {
    const state = getState();
    if (selectTodayStickerId(state)) return;
    const stickerId = pickSticker(selectStickerCollection(state), random.getFraction());
    dispatch(
      checkedIn({ checkIn: { date: selectToday(state), stickerId }, earnedAt: toTimestamp(clock.getEpochMs()) }),
    );
  };
}
