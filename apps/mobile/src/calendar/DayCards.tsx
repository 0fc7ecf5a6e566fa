import { HOME_COLORS, MoodFace } from "@two-skies/artwork";
import { ChildCard, ChildText, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";
import { fitFontSize } from "@/today/fitFontSize";
import { useTodayMetrics } from "@/today/useTodayMetrics";
import type { DayDetails } from "./calendarSelectors";
import { DayBadges } from "./DayBadges";
import { DayCountdown } from "./DayCountdown";
import { DayEventList } from "./DayEventList";
import { getHomePrefix } from "./describeDayDetails";

const CARD_PADDING = 12;

/** The cards of a day: its home, its mood and its events. */
export function DayCards({ day, width }: { day: DayDetails; width: number }): ReactNode {
  const { t } = useTranslation();
  const { bodyFontSize, headingFontSize, homeNameFontSize } = useTodayMetrics();
  const homeName = useAppSelector(selectHomeNames)[day.home];
  const contentWidth = width - 2 * CARD_PADDING;

  return (
    <View style={[styles.cards, { width }]}>
      <ChildCard style={styles.homeCard}>
        <View accessible>
          <ChildText isCentered style={{ fontSize: bodyFontSize }}>
            {getHomePrefix(day.dayOffset)}
          </ChildText>
          <ChildText
            variant="display"
            color={HOME_COLORS[day.home].text}
            isCentered
            style={{ fontSize: fitFontSize(homeName, contentWidth, { min: headingFontSize, max: homeNameFontSize }) }}
          >
            {homeName}
          </ChildText>
        </View>
        <DayBadges day={day} />
        <DayCountdown day={day} width={contentWidth} />
      </ChildCard>
      {day.mood && (
        <ChildCard style={styles.moodCard}>
          <MoodFace mood={day.mood} size={52} />
          <ChildText variant="heading" style={styles.moodText}>
            {t(`calendar.pastMood.${day.mood}`)}
          </ChildText>
        </ChildCard>
      )}
      <DayEventList date={day.date} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, gap: 12 },
  homeCard: { flexGrow: 1, justifyContent: "space-evenly", gap: spacing.sm, padding: CARD_PADDING },
  moodCard: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    paddingVertical: spacing.sm,
  },
  moodText: { flexShrink: 1 },
});
