import { i18n } from "@/i18n/i18n";
import { appForegrounded } from "@/store/appEvents";
import type { AppStartListening } from "@/store/types";
import { deviceLocaleRead } from "./deviceLocaleSlice";
import { selectLanguage } from "./localeSelectors";

export function registerLocaleListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: appForegrounded,
    effect: (_action, { dispatch, extra }) => void dispatch(deviceLocaleRead(extra.getDeviceLocale())),
  });

  startListening({
    predicate: (_action, state) => selectLanguage(state) !== i18n.language,
    effect: (_action, { getState }) => void i18n.changeLanguage(selectLanguage(getState())),
  });
}
