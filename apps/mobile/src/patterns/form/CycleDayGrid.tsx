import { getOffsetWeekday, type Home, type IsoWeekday } from "@two-skies/core";
import { ParentPressable, useIsLargeText } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDateFormatter } from "@/locale/useDateFormatter";
import type { HomeNames } from "@/profile/profileSelectors";
import { NightTile } from "@/schedule/NightTile";
import { WeekGridField } from "./WeekGridField";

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
  const weekdayStyle = useIsLargeText() ? "weekdayNarrow" : "weekdayShort";

  return (
    <WeekGridField label={label} role="group">
      {homes.map((home, index) => {
        const weekday = getOffsetWeekday(firstWeekday - 1 + index);
        const dayIndex = firstDayIndex + index;
        const values = {
          number: dayIndex + 1,
          weekday: formatWeekday(weekday, "weekdayLong"),
          home: homeNames[home],
        };
        return (
          <ParentPressable key={index} label={t("patterns.custom.day", values)} onPress={() => onToggle(dayIndex)}>
            <NightTile home={home} text={formatWeekday(weekday, weekdayStyle)} style={styles.tile} />
          </ParentPressable>
        );
      })}
    </WeekGridField>
  );
}

const styles = StyleSheet.create({ tile: { minHeight: 52, margin: 2 } });
