import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";
import type { Notifier } from "@/services/Notifier";
import { createFakeNotifier } from "../test/fakes/createFakeNotifier";

export async function createHostNotifier(): Promise<Notifier> {
  // Importing Notifee throws on a host without its native module.
  if (Platform.OS === "web" || isRunningInExpoGo()) return createFakeNotifier("undetermined");
  return (await import("@/adapters/notifeeNotifier")).notifeeNotifier;
}
