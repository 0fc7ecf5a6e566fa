/** A week of nights stays ungrouped. */
const MAX_GROUP_COUNT = 7;
const GROUP_SIZES = [1, 5, 10, 20, 50, 100];
const MAX_GROUP_SIZE = 200;

/** Consecutive nights, numbered from 1, that one tap counts. */
export type NightGroup = { firstNight: number; lastNight: number };

/**
 * Splits `nightCount` nights into the smallest round groups that fit. The remainder is counted singly if that fits
 * too, so 23 nights end at 5, 10, 15, 20, 21, 22 and 23, and 45 nights at 10, 20, 30, 40 and 45.
 */
export function groupNights(nightCount: number): NightGroup[] {
  const groupSize = GROUP_SIZES.find((size) => nightCount <= size * MAX_GROUP_COUNT) ?? MAX_GROUP_SIZE;
  const remainder = nightCount % groupSize;
  const fullGroups = splitRange(1, nightCount - remainder, groupSize);
  const remainderSize = fullGroups.length + remainder <= MAX_GROUP_COUNT ? 1 : remainder;
  return [...fullGroups, ...splitRange(nightCount - remainder + 1, nightCount, remainderSize)];
}

function splitRange(firstNight: number, lastNight: number, groupSize: number): NightGroup[] {
  const groups: NightGroup[] = [];
  for (let night = firstNight; night <= lastNight; night += groupSize) {
    groups.push({ firstNight: night, lastNight: night + groupSize - 1 });
  }
  return groups;
}
