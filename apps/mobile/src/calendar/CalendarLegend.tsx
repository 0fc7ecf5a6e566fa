import { HomeIcon, MARKER_COLORS, OverrideStar } from "@two-skies/artwork";
import { ChildCard, ChildText, radius, spacing, useIsLargeText } from "@two-skies/ui";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useChildLayout } from "@/child/useChildLayout";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";

const MAX_SHORT_NAMES_LENGTH = 24;
/** By device and text size. */
const ENTRY_WIDTHS = { phone: { regular: "50%", large: "100%" }, tablet: { regular: "auto", large: "50%" } } as const;

export const CalendarLegend = memo(function CalendarLegend(): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isTablet } = useChildLayout();
  const homeNames = useAppSelector(selectHomeNames);
  const isLargeText = useIsLargeText();
  const entryWidth = ENTRY_WIDTHS[isTablet ? "tablet" : "phone"][isLargeText ? "large" : "regular"];
  const hasLongNames = homeNames.A.length + homeNames.B.length > MAX_SHORT_NAMES_LENGTH;
  const iconSize = isCompact ? 22 : 32;
  const entries = [
    { label: homeNames.A, picture: <HomeIcon home="A" size={iconSize} /> },
    { label: homeNames.B, picture: <HomeIcon home="B" size={iconSize} /> },
    { label: t("calendar.specialDay"), picture: <OverrideStar size={iconSize * 0.6} /> },
    { label: t("calendar.eventDay"), picture: <View style={styles.eventDot} /> },
  ];

  return (
    <ChildCard style={[styles.card, isCompact && styles.compactCard]}>
      {entries.map(({ label, picture }, index) => (
        <View key={index} style={[styles.entry, { width: entryWidth }]}>
          <View style={[styles.picture, { width: iconSize }]}>{picture}</View>
          <ChildText variant="label" style={[styles.label, isTablet && hasLongNames && styles.singleRowLabel]}>
            {label}
          </ChildText>
        </View>
      ))}
    </ChildCard>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    rowGap: spacing.xs,
    paddingVertical: 10,
  },
  compactCard: { paddingVertical: 5, rowGap: 0 },
  entry: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: spacing.xs },
  picture: { alignItems: "center" },
  eventDot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: MARKER_COLORS.event },
  label: { flexShrink: 1 },
  // Small enough that two home names of the maximum length leave all four entries in one row.
  singleRowLabel: { fontSize: 15 },
});
