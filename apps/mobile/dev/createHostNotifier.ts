import type { Notifier } from "@/services/Notifier";
import { createFakeNotifier } from "../test/fakes/createFakeNotifier";

export function createHostNotifier(): Notifier {
  return createFakeNotifier("undetermined");
}
