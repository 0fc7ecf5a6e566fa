import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FallbackScreen } from "./FallbackScreen";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FallbackScreen
      title={t("common.fallback.notFoundTitle")}
      message={t("common.fallback.notFoundMessage")}
      onGoToToday={() => router.replace("/")}
    />
  );
}
