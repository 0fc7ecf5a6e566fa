import { Bed, HOME_COLORS, OverrideStar } from "@two-skies/artwork";
import type { Home } from "@two-skies/core";
import { ChildCard, childColors, ChildText, radius, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";
import { describeCountdown } from "./describeToday";
import { fitFontSize } from "./fitFontSize";
import { NightCounter } from "./NightCounter";
import type { TodayStatus } from "./todaySelectors";
import { useTodayMetrics } from "./useTodayMetrics";

/** Says where the child sleeps tonight and for how many nights. */
export function AnswerCard({ status }: { status: TodayStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const homeNames = useAppSelector(selectHomeNames);
  const { answerWidth, cardPadding, labelFontSize, bodyFontSize, headingFontSize, homeNameFontSize } =
    useTodayMetrics();
  const { day, nextSwitch, pendingSwitchTime } = status;
  const contentWidth = answerWidth - 2 * cardPadding;
  const homeName = homeNames[day.home];
  const homeColors = HOME_COLORS[day.home];
  const countdown = describeCountdown(status, homeNames);

  return (
    <ChildCard style={[styles.card, { padding: cardPadding, gap: cardPadding / 3 }]}>
      {pendingSwitchTime !== null && (
        <View style={[styles.switchBadge, { backgroundColor: homeColors.tint }]}>
          <ChildText variant="bodyBold" isCentered style={{ fontSize: bodyFontSize }}>
            {t("today.switching", { time: formatTime(pendingSwitchTime) })}
          </ChildText>
        </View>
      )}
      <View accessible>
        <ChildText isCentered style={{ fontSize: bodyFontSize }}>
          {t("today.tonight")}
        </ChildText>
        <ChildText
          variant="display"
          color={homeColors.text}
          isCentered
          style={{ fontSize: fitFontSize(homeName, contentWidth, { min: headingFontSize, max: homeNameFontSize }) }}
        >
          {homeName}
        </ChildText>
      </View>
      {day.exception && (
        <View style={styles.exception}>
          <OverrideStar size={bodyFontSize} />
          <ChildText variant="bodyBold" style={[styles.exceptionLabel, { fontSize: labelFontSize }]}>
            {day.exception.label || t("calendar.specialDay")}
          </ChildText>
        </View>
      )}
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
          <Bed home={day.home} width={homeNameFontSize * 2} />
        </View>
      )}
      <ChildText
        variant="heading"
        isCentered
        style={{ fontSize: fitFontSize(countdown, contentWidth, { min: bodyFontSize, max: headingFontSize }) }}
      >
        {countdown}
      </ChildText>
    </ChildCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "center" },
  switchBadge: {
    alignSelf: "center",
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.child,
  },
  exception: {
    alignSelf: "center",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 14,
    backgroundColor: childColors.cardTint,
  },
  exceptionLabel: { flexShrink: 1 },
  bed: { alignItems: "center", paddingVertical: spacing.xs },
});
