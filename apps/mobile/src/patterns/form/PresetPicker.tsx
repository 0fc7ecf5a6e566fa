import { isPresetInGroup, PRESET_GROUPS } from "@two-skies/core";
import { Icon, parentColors, ParentPressable, ParentText, spacing, touchTarget, useIsLargeText } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MorePresetsSheet } from "./MorePresetsSheet";
import type { PatternFieldProps } from "./PatternFieldProps";
import { PresetCard } from "./PresetCard";

export function PresetPicker(fieldProps: PatternFieldProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedId = fieldProps.draft.presetId;

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t("patterns.title")} style={styles.grid}>
        {PRESET_GROUPS.basic.map((presetId) => (
          <View key={presetId} style={isLargeText ? styles.fullWidth : styles.halfWidth}>
            <PresetCard {...fieldProps} presetId={presetId} />
          </View>
        ))}
        {!isPresetInGroup(selectedId, "basic") && (
          <View style={styles.fullWidth}>
            <PresetCard
              {...fieldProps}
              presetId={selectedId}
              description={t(`patterns.presets.${selectedId}.description`)}
            />
          </View>
        )}
      </View>
      <ParentPressable label={t("patterns.more")} onPress={() => setIsSheetOpen(true)} style={styles.moreButton}>
        <ParentText variant="bodyBold" tone="primary" style={styles.moreLabel}>
          {t("patterns.more")}
        </ParentText>
        <Icon name="chevron-forward" color={parentColors.primary} size={16} />
      </ParentPressable>
      {isSheetOpen && <MorePresetsSheet {...fieldProps} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of the button's touch target already separates it from the next field.
  picker: { marginBottom: -spacing.md },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  halfWidth: { flexBasis: "40%", flexGrow: 1 },
  fullWidth: { width: "100%" },
  moreLabel: { flexShrink: 1 },
  moreButton: { minHeight: touchTarget.parent, flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
