import { getOffsetWeekday, type Home, type IsoWeekday } from "@two-skies/core";
import { ParentPressable, ParentText, spacing, touchTarget } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDateFormatter } from "@/locale/useDateFormatter";
import type { HomeNames } from "@/profile/profileSelectors";
import { NightTile } from "@/schedule/NightTile";

type Props = {
  label: string;
  homes: Home[];
  firstWeekday: IsoWeekday;
  /** The index of `homes[0]` in the cycle. */
  firstDayIndex?: number;
  homeNames: HomeNames;
  onToggle: (dayIndex: number) => void;
};

export function CycleDayGrid({ label, homes, firstWeekday, firstDayIndex = 0, homeNames, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useDateFormatter();

  return (
    <View style={styles.field}>
      <ParentText variant="label" tone="muted" style={styles.label}>
        {label}
      </ParentText>
      <View role="group" aria-label={label} style={styles.grid}>
        {homes.map((home, index) => {
          const weekday = getOffsetWeekday(firstWeekday - 1 + index);
          const dayIndex = firstDayIndex + index;
          const values = {
            number: dayIndex + 1,
            weekday: formatWeekday(weekday, "weekdayLong"),
            home: homeNames[home],
          };
          return (
            <ParentPressable
              key={index}
              label={t("patterns.custom.day", values)}
              onPress={() => onToggle(dayIndex)}
              style={styles.day}
            >
              <NightTile home={home} text={formatWeekday(weekday, "weekdayShort")} style={styles.tile} />
            </ParentPressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones, seven touch targets need part of the screen's padding.
  field: { width: "100%", minWidth: 7 * touchTarget.minimum, alignSelf: "center", gap: spacing.xs },
  label: { paddingHorizontal: 2 },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  day: { width: "14.28%", padding: 2 },
  tile: { minHeight: 52 },
});
