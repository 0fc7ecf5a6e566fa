import { listPatternPeriods } from "@two-skies/core";
import { MenuRow } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { useAppSelector } from "@/store/hooks";
import { selectPatterns } from "./patternsSlice";
import { usePatternLabels } from "./usePatternLabels";

/** Names the current pattern and the next one. */
export function PatternHubRow(): ReactNode {
  const { t } = useTranslation();
  const { describePattern } = usePatternLabels();
  const patterns = useAppSelector(selectPatterns);
  const today = useAppSelector(selectToday);
  const periods = [
    ...listPatternPeriods(patterns, "current", today),
    ...listPatternPeriods(patterns, "upcoming", today).slice(0, 1),
  ];

  return (
    <MenuRow
      icon="repeat"
      title={t("patterns.title")}
      detail={periods.map(({ pattern }) => describePattern(pattern)).join("\n")}
      onPress={() => router.navigate("/parent/patterns")}
    />
  );
}
