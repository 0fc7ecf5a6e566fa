import { Button, Headline, MenuGroup, MenuRow, Row } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ParentScreen } from "@/navigation/ParentScreen";
import { BackupPicture } from "./BackupPicture";

export function SignedOutScreen({ onSignIn }: { onSignIn: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ParentScreen
      title={t("account.title")}
      footer={<Button label={t("account.intro.signIn")} icon="mail" onPress={onSignIn} />}
    >
      <Headline picture={<BackupPicture />} title={t("account.intro.title")} message={t("account.intro.message")} />
      <MenuGroup>
        <Row icon="cloud-upload" title={t("account.intro.contentsTitle")} detail={t("account.intro.contentsDetail")} />
        <Row icon="heart" title={t("account.intro.optionalTitle")} detail={t("account.intro.optionalDetail")} />
        <Row icon="bug" title={t("account.intro.crashReportsTitle")} detail={t("account.intro.crashReportsDetail")} />
        <MenuRow
          icon="shield-checkmark"
          title={t("privacy.title")}
          detail={t("settings.privacyDetail")}
          onPress={() => router.navigate("/parent/privacy")}
        />
      </MenuGroup>
    </ParentScreen>
  );
}
