import { HomeIcon, HomeSymbol, House, SwitchArrow } from "@two-skies/artwork";
import { getOtherHome, type Home } from "@two-skies/core";
import { spacing, Sway } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { HomeSceneGeometry } from "./homeSceneGeometry";

type Props = {
  home: Home;
  geometry: HomeSceneGeometry;
  /** Adds the other home on the left, with an arrow to the house. */
  isSwitching: boolean;
  arrowColor: string;
  /** Fills the area on the right of the house. */
  children: ReactNode;
};

/** A house under its sun or moon. It fills its parent. */
export function HomeScene({ home, geometry, isSwitching, arrowColor, children }: Props): ReactNode {
  const { houseWidth, sideWidth, symbolSize, symbolPosition } = geometry;
  const departureWidth = Math.min(sideWidth - spacing.sm, houseWidth * 0.7);

  return (
    <View testID={`home-scene-${home}`} style={styles.scene}>
      <Sway style={[styles.symbol, symbolPosition]}>
        <HomeSymbol home={home} size={symbolSize} />
      </Sway>
      <View>
        <House home={home} width={houseWidth} />
      </View>
      {isSwitching && (
        <View
          testID="previous-home"
          style={[styles.departure, { right: sideWidth + houseWidth, width: departureWidth }]}
        >
          <HomeIcon home={getOtherHome(home)} size={departureWidth * 0.6} />
          <View style={[styles.arrow, { bottom: departureWidth * 0.46 }]}>
            <SwitchArrow width={departureWidth * 0.56} color={arrowColor} />
          </View>
        </View>
      )}
      <View style={[styles.rightSide, { width: sideWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "flex-end" },
  symbol: { position: "absolute" },
  departure: { position: "absolute", bottom: 0 },
  arrow: { position: "absolute", left: "50%" },
  rightSide: { position: "absolute", top: 0, right: 0, bottom: 0 },
});
