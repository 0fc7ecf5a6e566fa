import type { AppStartListening } from "@/store/types";

export function registerReminderListeners(_startListening: AppStartListening): void {}
