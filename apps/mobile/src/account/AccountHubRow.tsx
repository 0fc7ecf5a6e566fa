import { MenuRow } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function AccountHubRow(): ReactNode {
  const { t } = useTranslation();
  return <MenuRow icon="cloud" title={t("account.title")} onPress={() => router.navigate("/parent/account")} />;
}
