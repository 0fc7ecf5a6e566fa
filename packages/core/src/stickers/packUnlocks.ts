import { STICKER_PACKS, type StickerPack, type StickerPackId } from "./stickerPacks";

/** In the order in which they unlock. */
export function listLockedPacks(unlockedPackIds: StickerPackId[]): StickerPack[] {
  return STICKER_PACKS.filter((pack) => !unlockedPackIds.includes(pack.id));
}

export function listUnlockablePackIds(unlockedPackIds: StickerPackId[], streakLength: number): StickerPackId[] {
  return listLockedPacks(unlockedPackIds)
    .filter((pack) => pack.unlockStreak <= streakLength)
    .map((pack) => pack.id);
}
