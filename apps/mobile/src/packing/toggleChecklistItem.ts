import { playSound } from "@/child/soundEffects";
import { refreshClock } from "@/clock/clockSlice";
import type { AppThunk } from "@/store/types";
import { selectPackingChecklist } from "./packingSelectors";
import { packingItemToggled } from "./packingSlice";

/** Checks or unchecks an item for the coming switch. Checking the last one has a sound of its own. */
export function toggleChecklistItem(itemId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(refreshClock());
    const checklist = selectPackingChecklist(getState());
    if (checklist === null) return;
    dispatch(packingItemToggled({ itemId, switchDate: checklist.switchDay.date }));
    const isComplete = selectPackingChecklist(getState())?.uncheckedItems.length === 0;
    dispatch(playSound(isComplete ? "sticker" : "tap"));
  };
}
