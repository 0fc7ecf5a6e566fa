import { findDailyRecord, type StickerId } from "@two-skies/core";
import { selectToday } from "@/clock/clockSlice";
import type { RootState } from "@/store/types";

export const selectTodayStickerId = (state: RootState): StickerId | undefined =>
  findDailyRecord(state.calendar.stickers.checkIns, selectToday(state))?.stickerId;
