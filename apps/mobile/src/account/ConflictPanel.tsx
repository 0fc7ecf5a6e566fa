import { getLastEntryTime } from "@two-skies/core";
import { Button, Headline, spacing } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Confirmation } from "@/forms/Confirmation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { uploadApproved } from "./accountEvents";
import { restoreStarted } from "./backupSlice";
import { CalendarCopyCard } from "./CalendarCopyCard";
import type { CloudCopy } from "./cloudCopy";
import { CloudCopyCard } from "./CloudCopyCard";
import { UnusableCopyNotice } from "./UnusableCopyNotice";
import { useTimestampFormatter } from "./useTimestampFormatter";

/** The choice between the account's backup and this device's calendar. */
export function ConflictPanel({ cloudCopy }: { cloudCopy: Exclude<CloudCopy, { status: "missing" }> }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  const isReadable = cloudCopy.status === "readable";

  // The server refuses to replace the backup of a newer app.
  if (cloudCopy.status === "newerVersion") return <UnusableCopyNotice status="newerVersion" />;
  return (
    <>
      {isReadable ? (
        <>
          <Headline title={t("account.conflict.title")} message={t("account.conflict.message")} />
          <View style={styles.stack}>
            <CloudCopyCard cloudCopy={cloudCopy} />
            <DeviceCopyCard />
          </View>
        </>
      ) : (
        <UnusableCopyNotice status="damaged" />
      )}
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
      {isConfirmingReplace && (
        <Confirmation
          title={t("account.conflict.replaceTitle")}
          message={t("account.conflict.replaceMessage")}
          confirmLabel={t("account.conflict.replaceConfirm")}
          isDestructive
          onConfirm={() => dispatch(uploadApproved({ expectedUpdatedAt: cloudCopy.updatedAt }))}
          onCancel={() => setIsConfirmingReplace(false)}
        >
          {isReadable && <CloudCopyCard cloudCopy={cloudCopy} />}
        </Confirmation>
      )}
    </>
  );
}

function DeviceCopyCard(): ReactNode {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormatter();
  const calendar = useAppSelector((state) => state.calendar);
  const detail = t("account.copy.lastEntryAt", { time: formatTimestamp(getLastEntryTime(calendar)) });
  return (
    <CalendarCopyCard icon="phone-portrait" title={t("account.copy.device")} detail={detail} calendar={calendar} />
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
