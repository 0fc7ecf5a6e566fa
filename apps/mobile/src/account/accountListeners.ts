import type { AppStartListening } from "@/store/types";

export function registerAccountListeners(_startListening: AppStartListening): void {}
