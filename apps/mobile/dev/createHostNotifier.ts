import { isRunningInExpoGo } from "expo";
import { Linking, Platform } from "react-native";
import type { Notifier } from "@/services/Notifier";
import { createFakeNotifier } from "../test/fakes/createFakeNotifier";

/** The real notifier in a development build. Elsewhere a fake, which the query `?notifications=denied` starts as denied. */
export async function createHostNotifier(): Promise<Notifier> {
  if (Platform.OS === "web" || isRunningInExpoGo()) {
    const launchUrl = await Linking.getInitialURL();
    return createFakeNotifier(launchUrl?.includes("notifications=denied") ? "denied" : "undetermined");
  }
  // Importing Notifee throws on a host without its native module.
  return (await import("@/adapters/notifeeNotifier")).notifeeNotifier;
}
