import type { IsoDate } from "../schemas/primitives";

/** Both ends are inclusive. */
export type DateRange = { startDate: IsoDate; endDate: IsoDate };

export function isDateInRange(date: IsoDate, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function doRangesOverlap(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

export function clampDate(date: IsoDate, { startDate, endDate }: DateRange): IsoDate {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}
