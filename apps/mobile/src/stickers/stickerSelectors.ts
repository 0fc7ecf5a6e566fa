import { createSelector } from "@reduxjs/toolkit";
import {
  countStickers,
  findDailyRecord,
  hasAllUnlockedStickers,
  listLockedPacks,
  STICKER_PACKS,
  type StickerCollection,
  type StickerId,
  type StickerPack,
  type StickerPackId,
} from "@two-skies/core";
import { selectToday } from "@/clock/clockSlice";
import type { RootState } from "@/store/types";

export const selectStickerCollection = (state: RootState): StickerCollection => state.calendar.stickers;

export const selectUnlockedPackIds = (state: RootState): StickerPackId[] =>
  selectStickerCollection(state).unlockedPackIds;

export const selectNextLockedPack = (state: RootState): StickerPack | undefined =>
  listLockedPacks(selectUnlockedPackIds(state))[0];

export const selectStickerCounts = createSelector([selectStickerCollection], countStickers);

export const selectEarnedCount = (state: RootState, pack: StickerPack): number =>
  pack.stickerIds.filter((stickerId) => stickerId in selectStickerCounts(state)).length;

export const selectTodayStickerId = (state: RootState): StickerId | undefined =>
  findDailyRecord(selectStickerCollection(state).checkIns, selectToday(state))?.stickerId;

/** The first pack if today has no check-in. */
export function selectTodayStickerPack(state: RootState): StickerPack {
  const todayStickerId = selectTodayStickerId(state);
  return STICKER_PACKS.find((pack) => pack.stickerIds.some((id) => id === todayStickerId)) ?? STICKER_PACKS[0];
}

/** A duplicate is "complete" until a pack unlocks later that day: then the child no longer has them all. */
export const selectTodayStickerStatus = createSelector(
  [selectStickerCollection, selectToday, selectTodayStickerId],
  (collection, today, todayStickerId): "new" | "duplicate" | "complete" => {
    const isDuplicate = collection.checkIns.some(
      ({ date, stickerId }) => stickerId === todayStickerId && date !== today,
    );
    if (!isDuplicate) return "new";
    return hasAllUnlockedStickers(collection) ? "complete" : "duplicate";
  },
);
