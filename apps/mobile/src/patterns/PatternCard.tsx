import { toPatternDraft, type PatternPeriod } from "@two-skies/core";
import { Card, IconButton, ParentText, spacing } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CycleStrip } from "./CycleStrip";
import { usePatternLabels } from "./usePatternLabels";

type Props = {
  period: PatternPeriod;
  /** Absent for the last remaining pattern. */
  onRemove?: () => void;
};

export function PatternCard({ period, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const { getPatternName, describePattern, describePeriod, describeSwitchTimes } = usePatternLabels();
  const { pattern } = period;
  const description = describePattern(pattern);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <ParentText variant="heading">{getPatternName(pattern)}</ParentText>
          <ParentText variant="caption" tone="muted">
            {describePeriod(period)}
          </ParentText>
        </View>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={t("patterns.list.remove", { description })}
            onPress={onRemove}
          />
        )}
        <IconButton
          icon="pencil"
          tone="primary"
          label={t("patterns.list.edit", { description })}
          onPress={() => router.navigate({ pathname: "/parent/pattern-editor", params: { id: pattern.id } })}
        />
      </View>
      <CycleStrip draft={toPatternDraft(pattern)} />
      <ParentText variant="caption" tone="muted">
        {describeSwitchTimes(pattern)}
      </ParentText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  header: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
  title: { flex: 1 },
});
