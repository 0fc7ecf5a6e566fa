import { MoodFace } from "@two-skies/artwork";
import { ChildCard, ChildText, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DayEventList } from "@/child/DayEventList";
import { ExceptionBadge } from "@/child/ExceptionBadge";
import { HomeHeadline } from "@/child/HomeHeadline";
import { useChildLayout } from "@/child/useChildLayout";
import { CARD_GAP } from "@/child/useContentSize";
import type { DayDetails } from "./calendarSelectors";
import { DayCountdown } from "./DayCountdown";
import { getHomePrefix } from "./describeDayDetails";
import { SwitchBadge } from "./SwitchBadge";

const CARD_PADDING = 12;

/** The cards of a day: its home, its mood and its events. */
export function DayCards({ day, width }: { day: DayDetails; width: number }): ReactNode {
  const { t } = useTranslation();
  const { rowPictureSize } = useChildLayout();
  const contentWidth = width - 2 * CARD_PADDING;

  return (
    <View style={[styles.cards, { width }]}>
      <ChildCard style={styles.homeCard}>
        <HomeHeadline prefix={getHomePrefix(day.dayOffset)} home={day.home} width={contentWidth} />
        <SwitchBadge day={day} />
        {day.exception && <ExceptionBadge exception={day.exception} />}
        <DayCountdown day={day} width={contentWidth} />
      </ChildCard>
      {day.mood && (
        <ChildCard style={styles.moodCard}>
          <MoodFace mood={day.mood} size={rowPictureSize} />
          <ChildText variant="bodyBold" style={styles.moodText}>
            {t(`calendar.pastMood.${day.mood}`)}
          </ChildText>
        </ChildCard>
      )}
      <DayEventList date={day.date} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, gap: CARD_GAP },
  homeCard: { flexGrow: 1, justifyContent: "space-evenly", gap: spacing.sm, padding: CARD_PADDING },
  moodCard: {
    flexDirection: "row",
    alignItems: "center",
    gap: CARD_PADDING,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.sm,
  },
  moodText: { flexShrink: 1 },
});
