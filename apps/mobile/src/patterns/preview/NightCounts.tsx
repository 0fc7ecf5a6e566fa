import { HomeSymbol } from "@two-skies/artwork";
import { HOMES, type Home, type ScheduleDay } from "@two-skies/core";
import { ParentText, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { HomeNames } from "@/profile/profileSelectors";

export function NightCounts({ days, homeNames }: { days: ScheduleDay[]; homeNames: HomeNames }): ReactNode {
  const { t } = useTranslation();
  const formatCount = (home: Home): string =>
    t("common.nightCount", { count: days.filter((day) => day.home === home).length });

  return (
    <View style={styles.counts}>
      {HOMES.map((home) => (
        <View
          key={home}
          accessible
          role="img"
          aria-label={`${homeNames[home]}: ${formatCount(home)}`}
          style={styles.count}
        >
          <HomeSymbol home={home} size={16} />
          <ParentText variant="caption" tone="muted">
            {formatCount(home)}
          </ParentText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  count: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
