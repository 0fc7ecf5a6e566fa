import { buildEvent, type EventDraft } from "@two-skies/core";
import type { AppThunk } from "@/store/types";
import { eventSaved } from "./eventsSlice";

export function saveEvent(draft: EventDraft): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(eventSaved(buildEvent(draft, clock.getEpochMs())));
  };
}
