import {
  planPatternChanges,
  toTimestamp,
  type Pattern,
  type PatternChangeOptions,
  type PatternDraft,
} from "@two-skies/core";
import { refreshClock, selectToday } from "@/clock/clockSlice";
import type { AppThunk } from "@/store/types";
import { selectPatterns } from "./patternsSlice";

/** Stores nothing: the parent picks one of the returned changes first. */
export function preparePatternChanges(draft: PatternDraft, editedPattern?: Pattern): AppThunk<PatternChangeOptions> {
  return (dispatch, getState, { clock, random }) => {
    dispatch(refreshClock());
    return planPatternChanges(draft, editedPattern, {
      patterns: selectPatterns(getState()),
      today: selectToday(getState()),
      updatedAt: toTimestamp(clock.getEpochMs()),
      createId: random.createId,
    });
  };
}
