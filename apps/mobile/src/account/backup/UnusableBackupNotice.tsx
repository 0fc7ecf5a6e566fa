import { Headline } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackupPicture } from "../BackupPicture";
import type { FetchedBackup } from "./fetchedBackup";

export function UnusableBackupNotice({ status }: { status: Exclude<FetchedBackup["status"], "readable"> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Headline
      picture={<BackupPicture hasError />}
      title={t(`account.unusable.${status}.title`)}
      message={t(`account.unusable.${status}.message`)}
    />
  );
}
