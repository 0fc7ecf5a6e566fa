import {
  buildPattern,
  DEFAULT_BACKGROUND_ID,
  toTimestamp,
  trimNames,
  type NamesDraft,
  type PatternDraft,
} from "@two-skies/core";
import type { AppThunk } from "@/store/types";
import { setupSaved } from "./setupSlice";

export type SetupDraft = NamesDraft & PatternDraft;

/** Saving again, after going back, replaces the profile and the pattern. */
export function saveSetup(draft: SetupDraft): AppThunk {
  return (dispatch, _getState, { clock, random }) => {
    const timestamp = toTimestamp(clock.getEpochMs());
    const profile = {
      id: random.createId(),
      ...trimNames(draft),
      backgroundId: DEFAULT_BACKGROUND_ID,
      muted: false,
      createdAt: timestamp,
    };
    dispatch(setupSaved({ profile, pattern: buildPattern(draft, { id: random.createId(), updatedAt: timestamp }) }));
  };
}
