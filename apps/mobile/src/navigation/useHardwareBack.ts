import { LockContext } from "@two-skies/ui";
import { useFocusEffect } from "expo-router";
import { use, useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** Sends Android's back button to `onBack`, for a step inside one route. Null leaves the button to the router. */
export function useHardwareBack(onBack: (() => void) | null): void {
  // A screen that the gate hides still has navigation focus.
  const { isLocked } = use(LockContext);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android" || !onBack || isLocked) return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [isLocked, onBack]),
  );
}
