import { Bed, HOME_COLORS } from "@two-skies/artwork";
import type { Home } from "@two-skies/core";
import { ChildCard, ChildText, spacing, touchTarget, useChildFontSizes, useFontScale } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { badgeStyle } from "@/child/badgeStyle";
import { ExceptionBadge } from "@/child/ExceptionBadge";
import { fitFontSize } from "@/child/fitFontSize";
import { HomeHeadline } from "@/child/HomeHeadline";
import { NightCounter } from "@/child/NightCounter";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { selectHomeNames } from "@/profile/profileSelectors";
import type { TodayStatus } from "@/schedule/todaySelectors";
import { useAppSelector } from "@/store/hooks";
import { describeCountdown } from "./describeToday";
import { useTodayMetrics } from "./useTodayMetrics";

/** Says where the child sleeps tonight and for how many nights. */
export function AnswerCard({ status }: { status: TodayStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const homeNames = useAppSelector(selectHomeNames);
  const fontScale = useFontScale();
  const { answerWidth, cardPadding, speechButtonOffset } = useTodayMetrics();
  const fontSizes = useChildFontSizes();
  const { day, nextSwitch, pendingSwitchTime } = status;
  const contentWidth = answerWidth - 2 * cardPadding;
  const countdown = describeCountdown(status, homeNames);
  const countdownFontSize = fitFontSize(countdown, contentWidth / fontScale, {
    min: fontSizes.body,
    max: fontSizes.heading,
  });
  // A first line that can reach the card's corner starts below the text-to-speech button.
  const isFirstLineWide = pendingSwitchTime !== null || fontScale > 1;
  const paddingTop = isFirstLineWide ? touchTarget.child - speechButtonOffset : cardPadding;
  const paddingBottom = isFirstLineWide ? cardPadding * 1.5 : cardPadding;

  return (
    <ChildCard style={[styles.card, { padding: cardPadding, paddingTop, paddingBottom, gap: cardPadding / 3 }]}>
      {pendingSwitchTime !== null && (
        <View style={[styles.switchBadge, { backgroundColor: HOME_COLORS[day.home].tint }]}>
          <ChildText variant="bodyBold" isCentered style={styles.switchText}>
            {t("today.switching", { time: formatTime(pendingSwitchTime) })}
          </ChildText>
        </View>
      )}
      <HomeHeadline prefix={t("today.tonight")} home={day.home} width={contentWidth} />
      {day.exception && <ExceptionBadge exception={day.exception} />}
      {nextSwitch && pendingSwitchTime === null && (
        <NightCounter
          key={`${day.date}/${nextSwitch.date}`}
          nightHomes={new Array<Home>(nextSwitch.daysUntilSwitch).fill(day.home)}
          destinationHome={nextSwitch.home}
          width={contentWidth}
        />
      )}
      {nextSwitch === null && (
        <View style={styles.bed}>
          <Bed home={day.home} width={fontSizes.display * 2} />
        </View>
      )}
      <ChildText variant="heading" isCentered style={{ fontSize: countdownFontSize }}>
        {countdown}
      </ChildText>
    </ChildCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "center" },
  switchBadge: { ...badgeStyle, marginBottom: spacing.xs },
  switchText: { flexShrink: 1 },
  bed: { alignItems: "center", paddingVertical: spacing.xs },
});
