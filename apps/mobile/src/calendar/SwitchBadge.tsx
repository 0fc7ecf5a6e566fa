import { HOME_COLORS, HomeIcon } from "@two-skies/artwork";
import { getOtherHome } from "@two-skies/core";
import { childColors, ChildText, Icon, useChildFontSizes } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { badgeStyle } from "@/child/badgeStyle";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";
import type { DayDetails } from "./calendarSelectors";
import { describeSwitch } from "./describeDayDetails";

/** The direction and time of the day's switch. Renders nothing on a day without one. */
export function SwitchBadge({ day }: { day: DayDetails }): ReactNode {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const fontSizes = useChildFontSizes();
  const homeNames = useAppSelector(selectHomeNames);
  if (day.switchTime === null) return null;

  const time = formatter.formatTime(day.switchTime);

  return (
    <View style={[badgeStyle, { backgroundColor: HOME_COLORS[day.home].tint }]}>
      <View style={styles.homes}>
        <HomeIcon home={getOtherHome(day.home)} size={fontSizes.title} />
        <Icon name="arrow-forward" color={childColors.text} size={fontSizes.label} />
        <HomeIcon home={day.home} size={fontSizes.title} />
      </View>
      <ChildText variant="bodyBold" aria-label={describeSwitch(day, homeNames, formatter)} style={styles.text}>
        {t(day.isSwitchPast ? "calendar.pastSwitch" : "calendar.futureSwitch", { time })}
      </ChildText>
    </View>
  );
}

const styles = StyleSheet.create({
  homes: { flexDirection: "row", alignItems: "center" },
  text: { flexShrink: 1 },
});
