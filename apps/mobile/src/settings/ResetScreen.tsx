import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useGoBack } from "@/navigation/useGoBack";
import { ResetFlow } from "./ResetFlow";

export function ResetScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack("/parent");
  return <ResetFlow title={t("settings.reset.title")} onCancel={goBack} />;
}
