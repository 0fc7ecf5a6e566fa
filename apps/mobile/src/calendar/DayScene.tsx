import { HomeIcon, HomeSymbol, House, HOUSE_ASPECT_RATIO, SwitchArrow } from "@two-skies/artwork";
import { getOtherHome, type ScheduleDay } from "@two-skies/core";
import { spacing, Sway } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { DateSign } from "./DateSign";

type Props = { day: ScheduleDay; width: number; height: number; arrowColor: string };

/** The day's house under its symbol, the date on its right and, on a switch day, the previous home on its left. */
export function DayScene({ day, width, height, arrowColor }: Props): ReactNode {
  const houseWidth = Math.min(width * 0.52, height * 0.82);
  const sideWidth = Math.min((width - houseWidth) / 2 - spacing.xs, height * 0.5);
  const symbolSize = Math.min((height - houseWidth / HOUSE_ASPECT_RATIO) * 1.1, houseWidth * 0.8);

  return (
    <View style={[styles.scene, { height }]}>
      <View style={{ width: sideWidth }}>
        {day.switchTime !== null && (
          <>
            <View style={styles.arrow}>
              <SwitchArrow width={sideWidth * 0.66} color={arrowColor} />
            </View>
            <HomeIcon home={getOtherHome(day.home)} size={sideWidth * 0.7} />
          </>
        )}
      </View>
      <View style={styles.house}>
        <Sway style={{ marginBottom: -symbolSize * 0.1 }}>
          <HomeSymbol home={day.home} size={symbolSize} />
        </Sway>
        <View>
          <House home={day.home} width={houseWidth} />
        </View>
      </View>
      <DateSign date={day.date} width={sideWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexDirection: "row", alignItems: "flex-end", justifyContent: "center", gap: spacing.xs },
  arrow: { alignSelf: "flex-end" },
  house: { alignItems: "center" },
});
