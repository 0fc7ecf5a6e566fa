import { createAction, type UnknownAction } from "@reduxjs/toolkit";
import {
  addCheckIn,
  EMPTY_CALENDAR_DATA,
  type CheckIn,
  type StickerCollection,
  type StickerPackId,
  type Timestamp,
} from "@two-skies/core";

export const checkedIn = createAction<{ checkIn: CheckIn; earnedAt: Timestamp }>("stickers/checkedIn");
export const packsUnlocked = createAction<StickerPackId[]>("stickers/packsUnlocked");

/** A plain reducer, because Immer would visit every check-in. */
export function stickersReducer(collection = EMPTY_CALENDAR_DATA.stickers, action: UnknownAction): StickerCollection {
  if (checkedIn.match(action)) return addCheckIn(collection, action.payload.checkIn, action.payload.earnedAt);
  if (packsUnlocked.match(action)) {
    return { ...collection, unlockedPackIds: [...collection.unlockedPackIds, ...action.payload] };
  }
  return collection;
}
