import { ExpoRoot } from "expo-router";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import type { Services } from "@/services/Services";
import { AppProviders } from "./AppProviders";

void preventAutoHideAsync();

const routeContext = require.context("../app");

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} wrapper={FirstScreenBoundary} />
    </AppProviders>
  );
}

/** The router mounts this together with its first screen. */
function FirstScreenBoundary({ children }: { children?: ReactNode }): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return children;
}
