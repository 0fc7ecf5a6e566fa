import type { BackendClient } from "@two-skies/backend-client";

export function createEmulatorBackend(): BackendClient | null {
  return null;
}
