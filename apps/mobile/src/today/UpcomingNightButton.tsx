import { HOME_COLORS, HomeIcon, MARKER_COLORS, OverrideStar } from "@two-skies/artwork";
import type { ScheduleDay } from "@two-skies/core";
import { childColors, ChildText, radius, useChildFontSizes, useIsLargeText } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChildButton } from "@/child/ChildButton";
import { describeDay } from "@/child/describeDay";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";
import { useTodayMetrics } from "./useTodayMetrics";

type Props = { day: ScheduleDay; isToday: boolean; eventCount: number };

export function UpcomingNightButton({ day, isToday, eventCount }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const homeNames = useAppSelector(selectHomeNames);
  const { dayIconSize } = useTodayMetrics();
  const fontSizes = useChildFontSizes();
  const isLargeText = useIsLargeText();

  return (
    <ChildButton
      label={describeDay({ ...day, eventCount }, homeNames, formatter)}
      accessibilityHint={isToday ? t("common.today") : undefined}
      onPress={() => router.navigate(`/day/${day.date}`)}
      style={[
        styles.button,
        isLargeText && styles.wideButton,
        isToday && [styles.today, { backgroundColor: HOME_COLORS[day.home].tint }],
      ]}
    >
      <ChildText
        variant={isToday ? "label" : "caption"}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize: fontSizes.caption - (isToday ? 1 : 0) }}
      >
        {isToday ? t("today.todayShort") : formatter.formatDate(day.date, "weekdayShort")}
      </ChildText>
      <View>
        <HomeIcon home={day.home} size={dayIconSize} />
        {day.exception && (
          <View style={styles.star}>
            <OverrideStar size={dayIconSize * 0.32} />
          </View>
        )}
        {eventCount > 0 && <View style={[styles.eventDot, { width: dayIconSize * 0.26 }]} />}
      </View>
    </ChildButton>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: "center",
    justifyContent: "center",
    paddingTop: 3,
    paddingBottom: 5,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: "transparent",
  },
  wideButton: { flexGrow: 0, flexBasis: "25%" },
  today: { borderColor: childColors.text },
  star: { position: "absolute", top: 0, right: -1 },
  eventDot: {
    position: "absolute",
    bottom: -4,
    alignSelf: "center",
    aspectRatio: 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: childColors.card,
    backgroundColor: MARKER_COLORS.event,
  },
});
