import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { STACK_OPTIONS } from "@/navigation/stackOptions";
import { useGoBack } from "@/navigation/useGoBack";
import { ParentalGuard } from "./ParentalGuard";

/** Every route under /parent renders inside this layout, so no link bypasses the gate. */
export function ParentLayout(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack("/");
  return (
    <ParentalGuard prompt={t("parentalGate.prompt")} onExit={goBack}>
      <Stack screenOptions={STACK_OPTIONS} />
    </ParentalGuard>
  );
}
