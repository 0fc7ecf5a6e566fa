import { HomeSymbol, House } from "@two-skies/artwork";
import { HOMES } from "@two-skies/core";
import { Sway } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Both houses side by side, each with its sun or moon behind the roof. */
export function WelcomePicture({ houseWidth }: { houseWidth: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.picture, { gap: houseWidth * 0.14, marginBottom: houseWidth * 0.08 }]}>
      {HOMES.map((home) => (
        <View key={home} style={styles.home}>
          <Sway style={{ marginBottom: houseWidth * -0.14 }}>
            <HomeSymbol home={home} size={houseWidth * 0.78} />
          </Sway>
          <View>
            <House home={home} width={houseWidth} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexDirection: "row", justifyContent: "center" },
  home: { alignItems: "center" },
});
