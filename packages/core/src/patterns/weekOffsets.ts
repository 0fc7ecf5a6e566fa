import { floorMod } from "../floorMod";
import type { IsoWeekday } from "../schemas/primitives";

/** The `startOffsetDays` of a switch on `weekday`, before the numbered ISO week and within it. */
export function getWeekOffsets(weekday: IsoWeekday): { before: number; within: number } {
  return { before: weekday - 8, within: weekday - 1 };
}

/** The offset that keeps most of the seven nights inside the numbered week. */
export function getDefaultWeekOffset(weekday: IsoWeekday): number {
  const { before, within } = getWeekOffsets(weekday);
  return weekday >= 5 ? before : within;
}

export function getOffsetWeekday(offsetDaysFromMonday: number): IsoWeekday {
  return (floorMod(offsetDaysFromMonday, 7) + 1) as IsoWeekday;
}
