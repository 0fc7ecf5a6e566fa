import type { Timestamp } from "../schemas/primitives";
import type { CheckIn, StickerCollection } from "../schemas/stickerCollection";
import { findDailyRecord, upsertDailyRecord } from "./dailyRecords";
import { STICKER_PACKS, type StickerId } from "./stickerPacks";

/** How many of each sticker the child has. An unearned sticker has no key. */
export type StickerCounts = Partial<Record<StickerId, number>>;

/** An unearned sticker of the unlocked packs, or a duplicate when all are earned. `randomFraction` is in [0, 1). */
export function pickSticker(collection: StickerCollection, randomFraction: number): StickerId {
  const unlockedIds = listUnlockedStickerIds(collection);
  const unearnedIds = unlockedIds.filter((stickerId) => !isStickerEarned(collection, stickerId));
  const candidateIds = unearnedIds.length > 0 ? unearnedIds : unlockedIds;
  const stickerId = candidateIds[Math.floor(randomFraction * candidateIds.length)];
  if (!stickerId) throw new RangeError(`randomFraction must be at least 0 and less than 1, received ${randomFraction}`);
  return stickerId;
}

/** Returns `collection` itself if the date already has a check-in. */
export function addCheckIn(collection: StickerCollection, checkIn: CheckIn, earnedAt: Timestamp): StickerCollection {
  const { checkIns, earnedStickers } = collection;
  const { date, stickerId } = checkIn;
  if (findDailyRecord(checkIns, date)) return collection;
  return {
    ...collection,
    checkIns: upsertDailyRecord(checkIns, checkIn),
    earnedStickers: isStickerEarned(collection, stickerId)
      ? earnedStickers
      : [...earnedStickers, { stickerId, earnedAt }],
  };
}

export function hasAllUnlockedStickers(collection: StickerCollection): boolean {
  return listUnlockedStickerIds(collection).every((stickerId) => isStickerEarned(collection, stickerId));
}

export function countStickers({ checkIns, earnedStickers }: StickerCollection): StickerCounts {
  const counts: StickerCounts = {};
  for (const { stickerId } of checkIns) counts[stickerId] = (counts[stickerId] ?? 0) + 1;
  for (const { stickerId } of earnedStickers) counts[stickerId] ??= 1;
  return counts;
}

function listUnlockedStickerIds({ unlockedPackIds }: StickerCollection): StickerId[] {
  return STICKER_PACKS.filter((pack) => unlockedPackIds.includes(pack.id)).flatMap((pack) => pack.stickerIds);
}

function isStickerEarned({ earnedStickers }: StickerCollection, stickerId: StickerId): boolean {
  return earnedStickers.some((sticker) => sticker.stickerId === stickerId);
}
