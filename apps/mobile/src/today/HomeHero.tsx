import { HomeIcon, HomeSymbol, House, SwitchArrow } from "@two-skies/artwork";
import { getOtherHome, type Home } from "@two-skies/core";
import { spacing, Sway } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSkyTextColor } from "@/child/SceneBackground";
import { CheckInCelebration } from "@/stickers/CheckInCelebration";
import { getHeroGeometry } from "./heroGeometry";

type Props = { home: Home; isSwitching: boolean; height: number };

/** Tonight's house on the horizon. The home that the child leaves is on its left, and the new sticker on its right. */
export function HomeHero({ home, isSwitching, height }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const arrowColor = useSkyTextColor();
  const { houseWidth, sideWidth, symbolSize, symbolPosition } = getHeroGeometry(width, height);
  const departureWidth = Math.min(sideWidth - spacing.sm, houseWidth * 0.85);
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
          <HomeIcon home={getOtherHome(home)} size={departureWidth * 0.6} />
          <View style={[styles.arrow, { bottom: departureWidth * 0.46 }]}>
            <SwitchArrow width={departureWidth * 0.56} color={arrowColor} />
          </View>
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
  departure: { position: "absolute", bottom: 0 },
  arrow: { position: "absolute", left: "50%" },
  celebration: { position: "absolute", top: 0, right: 0, alignItems: "center" },
});
