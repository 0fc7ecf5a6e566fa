import { Button, Headline, parentColors, ParentText, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { BackupPicture } from "../BackupPicture";
import { ErrorBanner } from "../ErrorBanner";
import { fetchRetryRequested, selectBackupState } from "./backupSlice";

/** The fetch of the backup while it runs or after it has failed. */
export function FetchProgress(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { error } = useAppSelector(selectBackupState);

  if (error) {
    return (
      <>
        <Headline
          picture={<BackupPicture hasError />}
          title={t("account.checkFailed.title")}
          message={t("account.checkFailed.message")}
        />
        <ErrorBanner reason={error} />
        <Button label={t("common.tryAgain")} icon="refresh" onPress={() => dispatch(fetchRetryRequested())} />
      </>
    );
  }
  return (
    <View style={styles.progress}>
      <BackupPicture />
      <ParentText variant="heading" isCentered>
        {t("account.checking")}
      </ParentText>
      <ActivityIndicator color={parentColors.primary} aria-hidden />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { alignItems: "center", gap: spacing.md, paddingBottom: spacing.md } });
