import { Button, Headline } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { uploadApproved } from "../accountEvents";
import { BackupPicture } from "../BackupPicture";
import { selectBackupStatus } from "./backupSelectors";
import { selectBackupState } from "./backupSlice";
import { ConflictPanel } from "./ConflictPanel";
import { FetchProgress } from "./FetchProgress";
import { UploadPanel } from "./UploadPanel";

/** The backup's status on a signed-in device, with the actions that the status allows. */
export function BackupPanel({ onSignIn }: { onSignIn: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectBackupStatus);
  const { fetchedBackup, isRestoring } = useAppSelector(selectBackupState);

  if (status === "signedOut") return null;
  if (status === "signInRequired") {
    return (
      <>
        <Headline
          picture={<BackupPicture hasError />}
          title={t("account.expired.title")}
          message={t("account.expired.message")}
        />
        <Button label={t("account.expired.signIn")} icon="mail" onPress={onSignIn} />
      </>
    );
  }
  if (status !== "unapproved" && status !== "conflict") return <UploadPanel status={status} />;
  // During a restore, the sheet shows the fetch.
  if (!fetchedBackup) return isRestoring ? null : <FetchProgress />;
  if (fetchedBackup.status !== "missing") return <ConflictPanel fetchedBackup={fetchedBackup} />;
  return (
    <>
      <Headline
        picture={<BackupPicture />}
        title={t("account.firstBackup.title")}
        message={t("account.firstBackup.message")}
      />
      <Button
        label={t("account.firstBackup.start")}
        icon="cloud-upload"
        onPress={() => dispatch(uploadApproved({ expectedUpdatedAt: null }))}
      />
    </>
  );
}
