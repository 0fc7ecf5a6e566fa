import { Button, ParentText, useToast } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/forms/Sheet";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { restoreCancelled, selectBackupState } from "./backupSlice";
import { CloudCopyCard } from "./CloudCopyCard";
import { FetchProgress } from "./FetchProgress";
import { restoreCloudCopy } from "./restoreThunks";
import { UnusableCopyNotice } from "./UnusableCopyNotice";

/** Open during a restore: first the fetch, then the confirmation. */
export function RestoreSheet(): ReactNode {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { isRestoring, cloudCopy } = useAppSelector(selectBackupState);
  if (!isRestoring) return null;

  function confirmRestore(): void {
    dispatch(restoreCloudCopy());
    // The restored settings can change the language, and `t` is bound to the previous one.
    showToast(i18n.t("account.restore.done"));
  }

  const cancelRestore = (): void => void dispatch(restoreCancelled());
  const isReadable = cloudCopy?.status === "readable";
  const footer = (
    <>
      {isReadable && <Button label={t("account.restore.confirm")} icon="cloud-download" onPress={confirmRestore} />}
      <Button label={t("common.cancel")} variant="secondary" onPress={cancelRestore} />
    </>
  );

  return (
    <Sheet title={t("account.restore.title")} onClose={cancelRestore} footer={footer}>
      {!cloudCopy && <FetchProgress />}
      {cloudCopy && !isReadable && <UnusableCopyNotice status={cloudCopy.status} />}
      {isReadable && (
        <>
          <ParentText tone="muted">{t("account.restore.message")}</ParentText>
          <CloudCopyCard cloudCopy={cloudCopy} />
        </>
      )}
    </Sheet>
  );
}
