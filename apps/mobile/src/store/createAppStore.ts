import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";
import { registerAccountListeners } from "@/account/accountListeners";
import { registerCrashReportingListener } from "@/account/crashReportingListener";
import { registerAudioStopListener } from "@/child/audioStopListener";
import { registerLocaleListeners } from "@/locale/localeListeners";
import { registerParentSessionListeners } from "@/parental-gate/parentSessionListeners";
import { registerReminderListeners } from "@/reminders/reminderListeners";
import type { Services } from "@/services/Services";
import { registerSetupListeners } from "@/setup/setupListeners";
import { registerCheckInListeners } from "@/stickers/checkInListeners";
import { registerPersistenceListeners } from "@/storage/persistenceListeners";
import { rootReducer } from "./rootReducer";
import type { AppDispatch, RootState } from "./types";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  registerLocaleListeners(startListening);
  registerPersistenceListeners(startListening);
  registerAudioStopListener(startListening);
  registerSetupListeners(startListening);
  registerCheckInListeners(startListening);
  registerParentSessionListeners(startListening);
  registerReminderListeners(startListening);
  registerAccountListeners(startListening);
  registerCrashReportingListener(startListening);

  return configureStore({
    reducer: rootReducer,
    // The two development checks walk the whole state on every action, which is too slow with years of records.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(middleware),
  });
}
