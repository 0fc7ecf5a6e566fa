import { Banner } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ParentScreen } from "@/navigation/ParentScreen";

export function RestoreScreen({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ParentScreen title={t("account.restore.screenTitle")} onBack={onBack}>
      <Banner message={t("account.unavailable.title")} />
    </ParentScreen>
  );
}
