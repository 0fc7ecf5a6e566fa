import { createSelector } from "@reduxjs/toolkit";
import { findPackingDay, getCheckedItemIds, type PackingItem, type ScheduleDay } from "@two-skies/core";
import { selectTimeOfDay } from "@/clock/clockSlice";
import { selectUpcomingDays } from "@/schedule/todaySelectors";
import type { RootState } from "@/store/types";

export type PackingChecklist = {
  switchDay: ScheduleDay;
  items: PackingItem[];
  uncheckedItems: PackingItem[];
};

export const selectPackingItems = (state: RootState): PackingItem[] => state.calendar.packing.items;

function selectPackingDay(state: RootState): ScheduleDay | null {
  const [today, tomorrow] = selectUpcomingDays(state);
  return today && tomorrow ? findPackingDay(today, tomorrow, selectTimeOfDay(state)) : null;
}

/** Null when the list is empty or there is no switch to pack for. */
export const selectPackingChecklist = createSelector(
  [(state: RootState) => state.calendar.packing, selectPackingDay],
  (list, switchDay): PackingChecklist | null => {
    if (switchDay === null || list.items.length === 0) return null;
    const checkedItemIds = getCheckedItemIds(list, switchDay.date);
    const uncheckedItems = list.items.filter(({ id }) => !checkedItemIds.includes(id));
    return { switchDay, items: list.items, uncheckedItems };
  },
);
