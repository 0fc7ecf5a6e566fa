import { MenuRow } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function PrintHubRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon="print"
      title={t("printing.title")}
      detail={t("printing.hubDetail")}
      onPress={() => router.navigate("/parent/print")}
    />
  );
}
