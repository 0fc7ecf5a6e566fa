import type { IsoDate, PatternDraft } from "@two-skies/core";
import { selectToday } from "@/clock/clockSlice";
import { useAppSelector } from "@/store/hooks";

/** The draft's first date that is not in the past. */
export function usePreviewDate({ startDate }: PatternDraft): IsoDate {
  const today = useAppSelector(selectToday);
  return startDate > today ? startDate : today;
}
