import { createMinuteTimer } from "@/clock/createMinuteTimer";
import { refreshClock } from "@/clock/clockSlice";
import { deviceLocaleRead } from "@/locale/deviceLocaleSlice";
import { loadStoredData } from "@/storage/loadStoredData";
import { appBackgrounded, appForegrounded } from "./appEvents";
import type { AppThunk } from "./types";

/** Connects the store to the clock and the app's lifecycle, and reads the stored data. Returns the function that stops it. */
export function startApp(): AppThunk<() => void> {
  return (dispatch, _getState, { clock, lifecycle, getDeviceLocale }) => {
    const minuteTimer = createMinuteTimer(clock, () => dispatch(refreshClock()));
    dispatch(deviceLocaleRead(getDeviceLocale()));
    minuteTimer.restart();
    void dispatch(loadStoredData());

    const unsubscribe = lifecycle.subscribe((isForeground) => {
      if (isForeground) {
        minuteTimer.restart();
        dispatch(appForegrounded());
      } else {
        minuteTimer.stop();
        dispatch(appBackgrounded());
      }
    });

    return () => {
      minuteTimer.stop();
      unsubscribe();
    };
  };
}
