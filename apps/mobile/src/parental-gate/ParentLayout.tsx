import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { STACK_OPTIONS } from "@/navigation/stackOptions";
import { useGoBack } from "@/navigation/useGoBack";
import { useAppSelector } from "@/store/hooks";
import { MathGate } from "./MathGate";
import { selectIsUnlocked } from "./parentSessionSlice";

export function ParentLayout(): ReactNode {
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const goBack = useGoBack("/");
  return isUnlocked ? <Stack screenOptions={STACK_OPTIONS} /> : <MathGate onBack={goBack} />;
}
