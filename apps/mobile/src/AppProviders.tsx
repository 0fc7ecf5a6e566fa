import { fontAssets } from "@two-skies/ui";
import { useFonts } from "expo-font";
import { useEffect, useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { Provider } from "react-redux";
import { i18n } from "@/i18n/i18n";
import type { Services } from "@/services/Services";
import { ServicesContext } from "@/services/ServicesContext";
import { selectStorageStatus } from "@/storage/storageSlice";
import { createAppStore } from "@/store/createAppStore";
import { useAppSelector } from "@/store/hooks";
import { startApp } from "@/store/startApp";

export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <LoadingBoundary>{children}</LoadingBoundary>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}

/** Renders nothing until the fonts and the stored data are read, so that the router's first screen is the right one. */
function LoadingBoundary({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const storageStatus = useAppSelector(selectStorageStatus);
  return (areFontsLoaded || fontError) && storageStatus !== "loading" ? children : null;
}
