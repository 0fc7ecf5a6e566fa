import { Button, ParentText, useToast } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/forms/Sheet";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { restoreCancelled, selectBackupState } from "../backup/backupSlice";
import { BackupSummaryCard } from "../backup/BackupSummaryCard";
import { FetchProgress } from "../backup/FetchProgress";
import { UnusableBackupNotice } from "../backup/UnusableBackupNotice";
import { restoreFetchedBackup } from "./restoreThunks";

/** Open during a restore: first the fetch, then the confirmation. */
export function RestoreSheet(): ReactNode {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { isRestoring, fetchedBackup } = useAppSelector(selectBackupState);
  if (!isRestoring) return null;

  function confirmRestore(): void {
    dispatch(restoreFetchedBackup());
    // The restored settings can change the language, and `t` is bound to the previous one.
    showToast(i18n.t("account.restore.done"));
  }

  const cancelRestore = (): void => void dispatch(restoreCancelled());
  const isReadable = fetchedBackup?.status === "readable";
  const footer = (
    <>
      {isReadable && <Button label={t("account.restore.confirm")} icon="cloud-download" onPress={confirmRestore} />}
      <Button label={t("common.cancel")} variant="secondary" onPress={cancelRestore} />
    </>
  );

  return (
    <Sheet title={t("account.restore.title")} onClose={cancelRestore} footer={footer}>
      {!fetchedBackup && <FetchProgress />}
      {fetchedBackup && !isReadable && <UnusableBackupNotice status={fetchedBackup.status} />}
      {isReadable && (
        <>
          <ParentText tone="muted">{t("account.restore.message")}</ParentText>
          <BackupSummaryCard fetchedBackup={fetchedBackup} />
        </>
      )}
    </Sheet>
  );
}
