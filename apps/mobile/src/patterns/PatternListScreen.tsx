import { LIMITS, listPatternPeriods, PATTERN_STATUSES, type Pattern } from "@two-skies/core";
import { Banner, Button, SectionTitle, spacing } from "@two-skies/ui";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectToday } from "@/clock/clockSlice";
import { ParentScreen } from "@/navigation/ParentScreen";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";
import { PatternCard } from "./PatternCard";
import { PatternLimitBanner } from "./PatternLimitBanner";
import { selectPatterns } from "./patternsSlice";
import { PatternPreview } from "./preview/PatternPreview";
import { RemovePatternSheet } from "./RemovePatternSheet";

export function PatternListScreen(): ReactNode {
  const { t } = useTranslation();
  const patterns = useAppSelector(selectPatterns);
  const homeNames = useAppSelector(selectHomeNames);
  const today = useAppSelector(selectToday);
  const [patternToRemove, setPatternToRemove] = useState<Pattern | null>(null);
  const sections = PATTERN_STATUSES.map((status) => ({
    status,
    periods: listPatternPeriods(patterns, status, today),
  })).filter(({ periods }) => periods.length > 0);

  const footer = (
    <Button
      label={t("patterns.list.change")}
      icon="swap-horizontal"
      onPress={() => router.navigate("/parent/pattern-editor")}
    />
  );

  return (
    <ParentScreen title={t("patterns.title")} footer={footer}>
      {patterns.length >= LIMITS.patternCount && <PatternLimitBanner />}
      {sections.map(({ status, periods }) => (
        <View key={status} style={styles.section}>
          <SectionTitle>{t(`patterns.list.${status}`)}</SectionTitle>
          {periods.map((period) => (
            <PatternCard
              key={period.pattern.id}
              period={period}
              onRemove={patterns.length > 1 ? () => setPatternToRemove(period.pattern) : undefined}
            />
          ))}
          {status === "current" && <PatternPreview patterns={patterns} homeNames={homeNames} initialDate={today} />}
        </View>
      ))}
      <Banner message={t("patterns.list.hint")} />
      {patternToRemove && <RemovePatternSheet pattern={patternToRemove} onClose={() => setPatternToRemove(null)} />}
    </ParentScreen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
