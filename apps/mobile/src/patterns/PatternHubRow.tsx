import { MenuRow } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function PatternHubRow(): ReactNode {
  const { t } = useTranslation();
  return <MenuRow icon="repeat" title={t("patterns.title")} onPress={() => router.navigate("/parent/patterns")} />;
}
