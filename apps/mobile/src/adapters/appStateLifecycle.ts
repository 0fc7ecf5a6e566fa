import { AppState } from "react-native";
import type { Lifecycle } from "@/services/deviceServices";

export const appStateLifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (status) => {
      // iOS is "inactive" under a system dialog or the app switcher, where timers still run.
      if (status !== "inactive") listener(status === "active");
    });
    return () => subscription.remove();
  },
};
