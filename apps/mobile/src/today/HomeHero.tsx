import { HomeIcon, HomeSymbol, House, SwitchArrow } from "@two-skies/artwork";
import { getOtherHome, type Home } from "@two-skies/core";
import { childCardStyle, childColors, spacing, Sway } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { CheckInCelebration } from "@/stickers/CheckInCelebration";
import { getHeroGeometry } from "./heroGeometry";

type Props = { home: Home; isSwitching: boolean; height: number };

/** Tonight's house on the horizon. The home that the child leaves is on its left, and the new sticker on its right. */
export function HomeHero({ home, isSwitching, height }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const { houseWidth, sideWidth, symbolSize, symbolPosition } = getHeroGeometry(width, height);
  const departureWidth = Math.min(sideWidth - spacing.sm, houseWidth * 0.62);
  const celebrationWidth = Math.min(sideWidth - spacing.sm, height * 0.5);

  return (
    <View testID={`hero-${home}`} style={styles.hero}>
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
          <HomeIcon home={getOtherHome(home)} size={departureWidth * 0.54} />
          <SwitchArrow width={departureWidth * 0.37} color={childColors.text} />
        </View>
      )}
      <View style={[styles.celebration, { width: sideWidth }]}>
        <CheckInCelebration width={celebrationWidth} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "flex-end" },
  symbol: { position: "absolute" },
  // Each scene has a character here, against which the bare arrow would be illegible.
  departure: {
    ...childCardStyle,
    position: "absolute",
    bottom: 0,
    aspectRatio: 1.25,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
  celebration: { position: "absolute", top: 0, right: 0, alignItems: "center" },
});
