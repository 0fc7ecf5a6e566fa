import { Card, IconBadge, ParentText, spacing } from "@two-skies/ui";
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
      <View style={styles.summary}>
        <IconBadge icon="shield-checkmark" isLarge />
        <ParentText variant="title" role="heading" isCentered>
          {t("privacy.summary.title")}
        </ParentText>
        <ParentText tone="muted" isCentered>
          {t("privacy.summary.body")}
        </ParentText>
      </View>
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
  summary: { alignItems: "center", gap: spacing.sm, paddingBottom: spacing.sm },
  sectionHeader: { flexDirection: "row", alignItems: "center", gap: 12 },
  sectionTitle: { flex: 1 },
});
