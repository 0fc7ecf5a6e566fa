import { EMPTY_CALENDAR_DATA, EMPTY_DEVICE_STATE, parseStoredData } from "@two-skies/core";
import { storedDataLoaded } from "@/store/appEvents";
import type { AppThunk } from "@/store/types";
import { STORAGE_KEY } from "./storageKey";
import { readFailed } from "./storageSlice";

export function loadStoredData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    let json: string | null;
    try {
      json = await storage.getItem(STORAGE_KEY);
    } catch {
      dispatch(readFailed("unavailable"));
      return;
    }

    if (json === null) {
      dispatch(storedDataLoaded({ calendar: EMPTY_CALENDAR_DATA, device: EMPTY_DEVICE_STATE }));
      return;
    }
    const result = parseStoredData(json);
    dispatch(result.ok ? storedDataLoaded(result.data) : readFailed(result.error));
  };
}
