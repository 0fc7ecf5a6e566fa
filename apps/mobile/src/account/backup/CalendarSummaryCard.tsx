import { HomeIcon } from "@two-skies/artwork";
import type { CalendarData } from "@two-skies/core";
import { Card, parentColors, ParentText, radius, Row, spacing, useIsLargeText, type RowProps } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

type Props = Pick<RowProps, "icon" | "title" | "detail"> & { calendar: CalendarData };

/** The names and record counts of a calendar. */
export function CalendarSummaryCard({ calendar, title, ...rowProps }: Props): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { profile, events, overrides, stickers } = calendar;
  const homes = [
    { home: "A", name: profile?.homeAName },
    { home: "B", name: profile?.homeBName },
  ] as const;
  const counts = [
    { kind: "events", count: events.length },
    { kind: "overrides", count: overrides.length },
    { kind: "stickers", count: stickers.earnedStickers.length },
  ] as const;

  return (
    <Card style={styles.card}>
      <Row title={profile?.childName ? `${title} · ${profile.childName}` : title} {...rowProps} />
      <View style={styles.homes}>
        {homes.map(({ home, name }) => (
          <View key={home} style={styles.home}>
            <HomeIcon home={home} size={24} />
            <ParentText variant="label" style={styles.homeName}>
              {name}
            </ParentText>
          </View>
        ))}
      </View>
      <View style={[styles.counts, isLargeText && styles.stacked]}>
        {counts.map(({ kind, count }) => (
          <View key={kind} style={styles.count}>
            <ParentText variant="caption" tone="muted" isCentered style={styles.countLabel}>
              <ParentText variant="heading">{count}</ParentText>
              {`\n${t(`account.summary.${kind}`, { count })}`}
            </ParentText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingHorizontal: 14, paddingBottom: 14 },
  homes: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  home: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6, paddingRight: spacing.sm },
  homeName: { flexShrink: 1 },
  counts: { flexDirection: "row", gap: 6 },
  stacked: { flexDirection: "column" },
  count: {
    flexGrow: 1,
    minWidth: "31%",
    paddingVertical: 6,
    borderRadius: radius.small,
    backgroundColor: parentColors.background,
  },
  countLabel: { fontSize: 13 },
});
