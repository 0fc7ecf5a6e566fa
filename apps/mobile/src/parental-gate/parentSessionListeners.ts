import { isAnyOf } from "@reduxjs/toolkit";
import { appForegrounded } from "@/store/appEvents";
import type { AppStartListening } from "@/store/types";
import { parentSessionEnded, parentSessionRenewed, selectRemainingSessionMs } from "./parentSessionSlice";

/** Ends the session when it expires. Timers stop in the background, so a return to the foreground rereads the clock. */
export function registerParentSessionListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(parentSessionRenewed, appForegrounded),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState, extra }) => {
      cancelActiveListeners();
      const remainingMs = selectRemainingSessionMs(getState(), extra.clock.getEpochMs());
      if (remainingMs > 0) await delay(remainingMs);
      dispatch(parentSessionEnded());
    },
  });
}
