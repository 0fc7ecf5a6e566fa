import { Button, Headline, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ParentScreen } from "@/navigation/ParentScreen";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectBackupState } from "./backupSlice";
import { CloudCopyCard } from "./CloudCopyCard";
import { CloudPicture } from "./CloudPicture";
import { FetchProgress } from "./FetchProgress";
import { restoreCloudCopy } from "./restoreThunks";
import { signOut } from "./signOut";
import { UnusableCopyNotice } from "./UnusableCopyNotice";

/** The step after the sign-in, which shows what the account's backup holds. */
export function RestorePreviewScreen(screenProps: { title: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { cloudCopy } = useAppSelector(selectBackupState);
  const isReadable = cloudCopy?.status === "readable";

  const footer = (
    <>
      {isReadable && (
        <Button
          label={t("account.restore.confirm")}
          icon="cloud-download"
          onPress={() => dispatch(restoreCloudCopy())}
        />
      )}
      <Button
        label={t("account.restore.otherAddress")}
        variant={cloudCopy?.status === "missing" ? "primary" : "text"}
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
              picture={<CloudPicture />}
              title={t("account.restore.foundTitle")}
              message={t("account.restore.foundMessage")}
            />
            <CloudCopyCard cloudCopy={cloudCopy} />
          </>
        )}
        {cloudCopy && !isReadable && <UnusableCopyNotice status={cloudCopy.status} />}
        {!cloudCopy && <FetchProgress />}
      </View>
    </ParentScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: "center", gap: spacing.md } });
