import { router, type ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/services/ServicesContext";
import { FallbackScreen } from "./FallbackScreen";

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter.captureError(error);
  }, [crashReporter, error]);

  function goToToday(): void {
    router.replace("/");
    void retry();
  }

  return (
    <FallbackScreen
      title={t("common.fallback.errorTitle")}
      message={t("common.fallback.errorMessage")}
      onGoToToday={goToToday}
    />
  );
}
