import { HomeIcon, HomeSymbol, House, SwitchArrow } from "@two-skies/artwork";
import { getOtherHome, type ScheduleDay } from "@two-skies/core";
import { Sway } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getHeroGeometry } from "@/today/heroGeometry";
import { DateSign } from "./DateSign";

type Props = { day: ScheduleDay; width: number; height: number; arrowColor: string };

/**
 * The day's house under its symbol, the date on its right and, on a switch day, the previous home on its left.
 * It fills its parent, whose size is `width` × `height`.
 */
export function DayScene({ day, width, height, arrowColor }: Props): ReactNode {
  const { houseWidth, sideWidth, symbolSize, symbolPosition } = getHeroGeometry(width, height);
  const columnWidth = Math.min(sideWidth, houseWidth * 0.48);

  return (
    <View style={styles.scene}>
      <Sway style={[styles.symbol, symbolPosition]}>
        <HomeSymbol home={day.home} size={symbolSize} />
      </Sway>
      <View style={{ width: columnWidth }}>
        {day.switchTime !== null && (
          <>
            <View style={styles.arrow}>
              <SwitchArrow width={columnWidth * 0.6} color={arrowColor} />
            </View>
            <HomeIcon home={getOtherHome(day.home)} size={columnWidth * 0.66} />
          </>
        )}
      </View>
      <View>
        <House home={day.home} width={houseWidth} />
      </View>
      <DateSign date={day.date} width={columnWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: "absolute", inset: 0, flexDirection: "row", alignItems: "flex-end", justifyContent: "center" },
  symbol: { position: "absolute" },
  arrow: { position: "absolute", top: "-20%", left: "58%" },
});
