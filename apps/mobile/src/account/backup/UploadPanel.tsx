import { Button, Headline, Icon, parentColors, ParentText, radius, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectAccount } from "../accountSlice";
import { BackupPicture } from "../BackupPicture";
import { ErrorBanner } from "../ErrorBanner";
import { useTimestampFormatter } from "../useTimestampFormatter";
import type { ApprovedBackupStatus } from "./backupSelectors";
import { restoreStarted, selectBackupState, uploadRequested } from "./backupSlice";

const BADGES = {
  uploading: { icon: "arrow-up", color: parentColors.primary },
  failed: { icon: "alert", color: parentColors.danger },
  pending: { icon: "time-outline", color: parentColors.primary },
  upToDate: { icon: "checkmark", color: parentColors.success },
} as const;

export function UploadPanel({ status }: { status: ApprovedBackupStatus }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatTimestamp = useTimestampFormatter();
  const lastBackupAt = useAppSelector((state) => selectAccount(state)?.lastBackupAt);
  const { error, isRestoring } = useAppSelector(selectBackupState);

  const picture = (
    <View>
      <BackupPicture />
      <View style={[styles.badge, { backgroundColor: BADGES[status].color }]}>
        <Icon name={BADGES[status].icon} color={parentColors.onPrimary} />
      </View>
    </View>
  );
  const message = lastBackupAt
    ? t("account.status.lastBackup", { time: formatTimestamp(lastBackupAt) })
    : t("account.status.noBackup");

  return (
    <>
      <Headline picture={picture} title={t(`account.status.${status}`)} message={message} />
      {error && !isRestoring && <ErrorBanner reason={error} />}
      <View style={styles.actions}>
        <Button
          label={t("account.status.backUpNow")}
          icon="cloud-upload"
          isLoading={status === "uploading"}
          onPress={() => dispatch(uploadRequested())}
        />
        <Button
          label={t("account.restore.start")}
          icon="cloud-download"
          variant="secondary"
          onPress={() => dispatch(restoreStarted())}
        />
        <ParentText variant="caption" tone="muted" isCentered>
          {t("account.status.automatic")}
        </ParentText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: 0,
    right: -18,
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: parentColors.background,
  },
  actions: { gap: spacing.sm },
});
