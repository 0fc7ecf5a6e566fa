import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { use, type ReactNode } from "react";
import { App } from "@/App";
import { createDevServices } from "./createDevServices";

const servicesPromise = createDevServices();

function DevApp(): ReactNode {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(DevApp);
