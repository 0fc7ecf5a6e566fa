import { Card, Headline, IconBadge, ParentText } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ParentScreen } from "@/navigation/ParentScreen";

/** docs/privacy.md states the same facts. Change both together. */
const SECTIONS = [
  { name: "signIn", icon: "mail" },
  { name: "backup", icon: "cloud" },
  { name: "crashReports", icon: "bug" },
  { name: "speech", icon: "ear" },
  { name: "printing", icon: "print" },
  { name: "systemBackup", icon: "phone-portrait" },
  { name: "gate", icon: "lock-closed" },
  { name: "deletion", icon: "trash" },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ParentScreen title={t("privacy.title")}>
      <Headline
        picture={<IconBadge icon="shield-checkmark" isLarge />}
        title={t("privacy.summary.title")}
        message={t("privacy.summary.body")}
      />
      {SECTIONS.map(({ name, icon }) => (
        <Card key={name}>
          <View style={styles.sectionHeader}>
            <IconBadge icon={icon} />
            <ParentText variant="heading" role="heading" style={styles.sectionTitle}>
              {t(`privacy.${name}.title`)}
            </ParentText>
          </View>
          <ParentText tone="muted">{t(`privacy.${name}.body`)}</ParentText>
        </Card>
      ))}
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { flexDirection: "row", alignItems: "center", gap: 12 },
  sectionTitle: { flex: 1 },
});
