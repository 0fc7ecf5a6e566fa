import { buildOverride, type OverrideDraft } from "@two-skies/core";
import { selectSchedule } from "@/schedule/scheduleSelectors";
import type { AppThunk } from "@/store/types";
import { overrideSaved } from "./overridesSlice";

export function saveOverride(draft: OverrideDraft): AppThunk {
  return (dispatch, getState, { clock }) => {
    dispatch(overrideSaved(buildOverride(selectSchedule(getState()), draft, clock.getEpochMs())));
  };
}
