import { Button, Headline, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ParentScreen } from "@/navigation/ParentScreen";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectBackupState } from "../backup/backupSlice";
import { BackupSummaryCard } from "../backup/BackupSummaryCard";
import { FetchProgress } from "../backup/FetchProgress";
import { UnusableBackupNotice } from "../backup/UnusableBackupNotice";
import { BackupPicture } from "../BackupPicture";
import { signOut } from "../signOut";
import { restoreFetchedBackup } from "./restoreThunks";

/** The step after the sign-in, which shows what the account's backup holds. */
export function RestorePreviewScreen(screenProps: { title: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { fetchedBackup } = useAppSelector(selectBackupState);
  const isReadable = fetchedBackup?.status === "readable";

  const footer = (
    <>
      {isReadable && (
        <Button
          label={t("account.restore.confirm")}
          icon="cloud-download"
          onPress={() => dispatch(restoreFetchedBackup())}
        />
      )}
      <Button
        label={t("account.restore.otherAddress")}
        variant={fetchedBackup?.status === "missing" ? "primary" : "text"}
        onPress={() => void dispatch(signOut())}
      />
    </>
  );

  return (
    <ParentScreen {...screenProps} footer={footer}>
      <View style={styles.content}>
        {isReadable && (
          <>
            <Headline
              picture={<BackupPicture />}
              title={t("account.restore.foundTitle")}
              message={t("account.restore.foundMessage")}
            />
            <BackupSummaryCard fetchedBackup={fetchedBackup} />
          </>
        )}
        {fetchedBackup && !isReadable && <UnusableBackupNotice status={fetchedBackup.status} />}
        {!fetchedBackup && <FetchProgress />}
      </View>
    </ParentScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: "center", gap: spacing.md } });
