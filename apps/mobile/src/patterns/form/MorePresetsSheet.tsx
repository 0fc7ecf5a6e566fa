import { PRESET_GROUPS, type PatternDraft } from "@two-skies/core";
import { Field, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Sheet } from "@/forms/Sheet";
import type { PatternFieldProps } from "./PatternFieldProps";
import { PresetCard } from "./PresetCard";
import { WeekdayTimesSwitch } from "./WeekdayTimesSwitch";

const GROUPS = ["weekends", "weekParity", "cycles", "shifts"] as const;

type Props = PatternFieldProps & { onClose: () => void };

export function MorePresetsSheet({ onChange, onClose, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();

  function applyChoice(draft: PatternDraft): void {
    onChange(draft);
    onClose();
  }

  return (
    <Sheet title={t("patterns.more")} onClose={onClose}>
      {GROUPS.map((group) => (
        <Field key={group} label={t(`patterns.groups.${group}`)}>
          <View role="radiogroup" aria-label={t(`patterns.groups.${group}`)} style={styles.presets}>
            {PRESET_GROUPS[group].map((presetId) => (
              <PresetCard
                {...fieldProps}
                key={presetId}
                presetId={presetId}
                description={t(`patterns.presets.${presetId}.description`)}
                onChange={applyChoice}
              />
            ))}
          </View>
        </Field>
      ))}
      <Field label={t("patterns.groups.switchTimes")}>
        <WeekdayTimesSwitch {...fieldProps} onChange={applyChoice} />
      </Field>
    </Sheet>
  );
}

const styles = StyleSheet.create({ presets: { gap: spacing.sm } });
