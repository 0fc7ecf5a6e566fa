import { ToastProvider } from "@two-skies/ui";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { selectHasPattern } from "@/schedule/scheduleSelectors";
import { selectIsReminderStepPending } from "@/setup/setupSlice";
import { selectStorageStatus } from "@/storage/storageSlice";
import { WriteErrorBanner } from "@/storage/WriteErrorBanner";
import { useAppSelector } from "@/store/hooks";
import type { RootState } from "@/store/types";
import { STACK_OPTIONS } from "./stackOptions";

function selectAppPhase(state: RootState): "recovery" | "setup" | "calendar" {
  if (selectStorageStatus(state) === "unreadable") return "recovery";
  return selectHasPattern(state) && !selectIsReminderStepPending(state) ? "calendar" : "setup";
}

/** A link to a route of another phase leads to the first route of the current one. */
export function RootLayout(): ReactNode {
  const phase = useAppSelector(selectAppPhase);

  return (
    <ToastProvider>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={phase === "calendar"}>
          <Stack.Screen name="index" />
          <Stack.Screen name="calendar" />
          <Stack.Screen name="day/[date]" />
          <Stack.Screen name="mood" />
          <Stack.Screen name="stickers" />
          <Stack.Screen name="backgrounds" />
          <Stack.Screen name="packing" />
          <Stack.Screen name="parent" />
        </Stack.Protected>
        <Stack.Protected guard={phase === "setup"}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={phase === "recovery"}>
          <Stack.Screen name="recovery" />
        </Stack.Protected>
      </Stack>
      <WriteErrorBanner />
    </ToastProvider>
  );
}
