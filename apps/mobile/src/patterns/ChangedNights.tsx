import { findNightsChangedByPatterns, type Pattern } from "@two-skies/core";
import { Card, Icon, parentColors, ParentText, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectToday } from "@/clock/clockSlice";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { selectHomeNames } from "@/profile/profileSelectors";
import { NightTile } from "@/schedule/NightTile";
import { selectSchedule } from "@/schedule/scheduleSelectors";
import { useAppSelector } from "@/store/hooks";

const MAX_TILE_COUNT = 4;

type Props = { nextPatterns: Pattern[] };

/** Which nights move to the other home if `nextPatterns` replace the stored patterns. */
export function ChangedNights({ nextPatterns }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <ChangedNightGroup nextPatterns={nextPatterns} direction="past" />
      <ChangedNightGroup nextPatterns={nextPatterns} direction="future" />
    </Card>
  );
}

function ChangedNightGroup({ nextPatterns, direction }: Props & { direction: "past" | "future" }): ReactNode {
  const { t } = useTranslation();
  const { formatDateInContext } = useDateFormatter();
  const schedule = useAppSelector(selectSchedule);
  const homeNames = useAppSelector(selectHomeNames);
  const today = useAppSelector(selectToday);
  const nights = findNightsChangedByPatterns(schedule, nextPatterns, {
    today,
    direction,
    maxCount: MAX_TILE_COUNT + 1,
  });

  if (nights.length === 0) {
    return (
      <View style={styles.summary}>
        <Icon name="checkmark-circle" color={parentColors.success} />
        <ParentText style={styles.text}>{t(`patterns.changes.${direction}.none`)}</ParentText>
      </View>
    );
  }

  const nearestNights = nights.slice(0, MAX_TILE_COUNT);
  const chronologicalNights = direction === "past" ? nearestNights.reverse() : nearestNights;
  return (
    <View style={styles.group}>
      <View style={styles.summary}>
        <Icon name={direction === "past" ? "alert-circle" : "swap-horizontal"} color={parentColors.primary} />
        <ParentText style={styles.text}>
          {t(`patterns.changes.${direction}.${nights.length > MAX_TILE_COUNT ? "partialList" : "fullList"}`)}
        </ParentText>
      </View>
      <View style={styles.tiles}>
        {chronologicalNights.map(({ date, home }) => (
          <NightTile
            key={date}
            accessible
            role="img"
            aria-label={`${formatDateInContext(date, "long")}: ${homeNames[home]}`}
            home={home}
            text={formatDateInContext(date, "monthDay")}
            style={styles.tile}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 12 },
  group: { gap: spacing.sm },
  summary: { flexDirection: "row", gap: spacing.sm },
  text: { flex: 1 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  tile: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
