import { EmptyState } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ParentScreen } from "@/navigation/ParentScreen";
import { BackupPicture } from "./BackupPicture";

/** Shown in a build without Firebase settings. */
export function UnavailableScreen(screenProps: { title: string; onBack?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ParentScreen {...screenProps}>
      <EmptyState
        picture={<BackupPicture hasError />}
        title={t("account.unavailable.title")}
        message={t("account.unavailable.message")}
      />
    </ParentScreen>
  );
}
