import { STORAGE_KEY } from "@/storage/storageKey";
import type { FakeServices } from "./fakes/createFakeServices";

export function readStoredData({ storage }: FakeServices) {
  return JSON.parse(storage.values.get(STORAGE_KEY));
}
