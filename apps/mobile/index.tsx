import { registerRootComponent } from "expo";
import { createCommonServices } from "@/adapters/createCommonServices";
import { createFirebaseBackend } from "@/adapters/createFirebaseBackend";
import { createSentryCrashReporter } from "@/adapters/createSentryCrashReporter";
import { notifeeNotifier } from "@/adapters/notifeeNotifier";
import { App } from "@/App";
import type { Services } from "@/services/Services";

const services: Services = {
  ...createCommonServices(),
  notifier: notifeeNotifier,
  backend: createFirebaseBackend(),
  crashReporter: createSentryCrashReporter(),
};

registerRootComponent(() => <App services={services} />);
