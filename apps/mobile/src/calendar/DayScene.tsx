import { type ScheduleDay } from "@two-skies/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { HomeScene } from "@/child/HomeScene";
import { getHomeSceneGeometry } from "@/child/homeSceneGeometry";
import { DateSign } from "./DateSign";

type Props = { day: ScheduleDay; width: number; height: number; arrowColor: string };

/** The day's house with the date on its right. It fills its parent, whose size is `width` × `height`. */
export function DayScene({ day, width, height, arrowColor }: Props): ReactNode {
  const geometry = getHomeSceneGeometry(width, height);

  return (
    <HomeScene home={day.home} geometry={geometry} isSwitching={day.switchTime !== null} arrowColor={arrowColor}>
      <View style={styles.sign}>
        <DateSign date={day.date} width={Math.min(geometry.sideWidth, geometry.houseWidth * 0.48)} />
      </View>
    </HomeScene>
  );
}

const styles = StyleSheet.create({ sign: { position: "absolute", left: 0, bottom: 0 } });
