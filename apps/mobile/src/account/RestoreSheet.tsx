import { Button, ParentText } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/forms/Sheet";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { restoreCancelled, selectBackupState } from "./backupSlice";
import { CloudCopyCard } from "./CloudCopyCard";
import { FetchProgress } from "./FetchProgress";
import { RestoreButton } from "./RestoreButton";
import { UnusableCopyNotice } from "./UnusableCopyNotice";

/** Open during a restore: first the fetch, then the confirmation. */
export function RestoreSheet(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isRestoring, cloudCopy } = useAppSelector(selectBackupState);
  if (!isRestoring) return null;

  const cancelRestore = (): void => void dispatch(restoreCancelled());
  const isReadable = cloudCopy?.status === "readable";
  const footer = (
    <>
      {isReadable && <RestoreButton />}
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
