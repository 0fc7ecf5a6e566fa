import { buildHolidayRule, type HolidayDraft } from "@two-skies/core";
import { refreshClock, selectToday } from "@/clock/clockSlice";
import type { AppThunk } from "@/store/types";
import { holidayRuleSaved, selectHolidayRules } from "./holidayRulesSlice";

export function saveHolidayRule(draft: HolidayDraft): AppThunk {
  return (dispatch, getState, { clock }) => {
    dispatch(refreshClock());
    const state = getState();
    dispatch(
      holidayRuleSaved(buildHolidayRule(selectHolidayRules(state), draft, selectToday(state), clock.getEpochMs())),
    );
  };
}
