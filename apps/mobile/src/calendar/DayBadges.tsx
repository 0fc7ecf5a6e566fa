import { HOME_COLORS, HomeIcon, OverrideStar } from "@two-skies/artwork";
import { getOtherHome } from "@two-skies/core";
import { childColors, ChildText, Icon, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";
import type { DayDetails } from "./calendarSelectors";
import { describeSwitch } from "./describeDayDetails";

const EXCEPTION_TINT = "#FFE3EC";

/** The day's switch and its override or holiday, each only if it has one. */
export function DayBadges({ day }: { day: DayDetails }): ReactNode {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const homeNames = useAppSelector(selectHomeNames);

  return (
    <>
      {day.switchTime !== null && (
        <View style={[styles.badge, { backgroundColor: HOME_COLORS[day.home].tint }]}>
          <HomeIcon home={getOtherHome(day.home)} size={26} />
          <Icon name="arrow-forward" color={childColors.text} size={16} />
          <HomeIcon home={day.home} size={26} />
          <ChildText variant="bodyBold" aria-label={describeSwitch(day, homeNames, formatter)} style={styles.text}>
            {t(day.isSwitchPast ? "calendar.pastSwitch" : "calendar.futureSwitch", {
              time: formatter.formatTime(day.switchTime),
            })}
          </ChildText>
        </View>
      )}
      {day.exception && (
        <View style={[styles.badge, { backgroundColor: EXCEPTION_TINT }]}>
          <View>
            <OverrideStar size={22} />
          </View>
          <ChildText variant="bodyBold" style={styles.text}>
            {day.exception.label || t("calendar.specialDay")}
          </ChildText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    minHeight: 36,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: 18,
  },
  text: { flexShrink: 1, marginLeft: 6 },
});
