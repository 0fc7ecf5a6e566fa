import { getLastEntryTime } from "@two-skies/core";
import { Button, Headline, spacing, useIsShortWindow } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Confirmation } from "@/forms/Confirmation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { uploadApproved } from "../accountEvents";
import { useTimestampFormatter } from "../useTimestampFormatter";
import { restoreStarted } from "./backupSlice";
import { BackupSummaryCard } from "./BackupSummaryCard";
import { CalendarSummaryCard } from "./CalendarSummaryCard";
import type { FetchedBackup } from "./fetchedBackup";
import { UnusableBackupNotice } from "./UnusableBackupNotice";

/** The choice between the account's backup and this device's calendar. */
export function ConflictPanel({
  fetchedBackup,
}: {
  fetchedBackup: Exclude<FetchedBackup, { status: "missing" }>;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  const isShortWindow = useIsShortWindow();
  const isReadable = fetchedBackup.status === "readable";

  // The server refuses to replace the backup of a newer app.
  if (fetchedBackup.status === "newerVersion") return <UnusableBackupNotice status="newerVersion" />;

  const summaries = isReadable && (
    <View style={styles.stack}>
      <BackupSummaryCard fetchedBackup={fetchedBackup} />
      <DeviceSummaryCard />
    </View>
  );

  // On a short window the summaries would push both buttons out of view.
  return (
    <>
      {isReadable ? (
        <Headline title={t("account.conflict.title")} message={t("account.conflict.message")} />
      ) : (
        <UnusableBackupNotice status="damaged" />
      )}
      {!isShortWindow && summaries}
      <View style={styles.stack}>
        {isReadable && (
          <Button
            label={t("account.conflict.restore")}
            icon="cloud-download"
            onPress={() => dispatch(restoreStarted())}
          />
        )}
        <Button
          label={t("account.conflict.replace")}
          variant="secondary"
          onPress={() => setIsConfirmingReplace(true)}
        />
      </View>
      {isShortWindow && summaries}
      {isConfirmingReplace && (
        <Confirmation
          title={t("account.conflict.replaceTitle")}
          message={t("account.conflict.replaceMessage")}
          confirmLabel={t("account.conflict.replaceConfirm")}
          isDestructive
          onConfirm={() => dispatch(uploadApproved({ expectedUpdatedAt: fetchedBackup.updatedAt }))}
          onCancel={() => setIsConfirmingReplace(false)}
        >
          {isReadable && <BackupSummaryCard fetchedBackup={fetchedBackup} />}
        </Confirmation>
      )}
    </>
  );
}

function DeviceSummaryCard(): ReactNode {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormatter();
  const calendar = useAppSelector((state) => state.calendar);
  const detail = t("account.summary.lastEntryAt", { time: formatTimestamp(getLastEntryTime(calendar)) });
  return (
    <CalendarSummaryCard
      icon="phone-portrait"
      title={t("account.summary.device")}
      detail={detail}
      calendar={calendar}
    />
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
