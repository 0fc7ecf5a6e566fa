import type { AppStartListening } from "@/store/types";

export function registerCheckInListeners(_startListening: AppStartListening): void {}
