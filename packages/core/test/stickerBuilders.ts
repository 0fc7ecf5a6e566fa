import { addDays, listDates, MOODS, type StickerId, type StickerPackId } from "../src";

/** One entry a day from `startDate`, cycling through the moods. */
export function createMoodEntries(startDate: string, dayCount: number) {
  return listDates(startDate, dayCount).map((date, index) => ({
    date,
    mood: MOODS[index % MOODS.length],
    loggedAt: `${date}T12:00:00.000Z`,
  }));
}

/** One check-in for each of `stickerIds`, on consecutive days that end on 2027-01-14. */
export function createStickerCollection(
  stickerIds: readonly StickerId[],
  unlockedPackIds: StickerPackId[] = ["forest"],
) {
  return {
    checkIns: stickerIds.map((stickerId, index) => ({
      date: addDays("2027-01-15", index - stickerIds.length),
      stickerId,
    })),
    earnedStickers: [...new Set(stickerIds)].map((stickerId) => ({ stickerId, earnedAt: "2027-01-01T12:00:00.000Z" })),
    unlockedPackIds,
  };
}
