import type { AppStartListening, RootState } from "@/store/types";
import { selectAccount } from "./accountSlice";

export function registerCrashReportingListener(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsCrashReportingAllowed(state) !== selectIsCrashReportingAllowed(previousState),
    effect: (_action, { getState, extra: { crashReporter } }) => {
      if (selectIsCrashReportingAllowed(getState())) crashReporter.start();
      else crashReporter.stop();
    },
  });
}

/** An expired session can mean that the account was deleted on another device. */
function selectIsCrashReportingAllowed(state: RootState): boolean {
  const account = selectAccount(state);
  return account !== null && account.isCrashReportingOn && !account.isSessionExpired;
}
