import { BagPicture } from "@two-skies/artwork";
import { PopIn, radius, Sway } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const CONFETTI_COLORS = ["#F2605C", "#FFCB3D", "#6A5FE0", "#FF8FA0", "#137A6D", "#F58A1F", "#3D8BE0"];
const FIRST_ANGLE_DEGREES = -48;
const ANGLE_STEP_DEGREES = 20;
const CONFETTI_DELAY_MS = 60;

/** The bag grows out of its `size` square and sways under an arc of confetti. */
export function PackingCelebration({ size }: { size: number }): ReactNode {
  return (
    <View style={[styles.frame, { width: size, height: size, bottom: size * 0.2 }]}>
      {CONFETTI_COLORS.map((backgroundColor, index) => {
        const rotate = `${FIRST_ANGLE_DEGREES + index * ANGLE_STEP_DEGREES}deg`;
        const translateY = -size * (index % 2 === 0 ? 0.82 : 0.98);
        return (
          <View key={backgroundColor} style={[styles.anchor, { transform: [{ rotate }, { translateY }] }]}>
            <PopIn delayMs={index * CONFETTI_DELAY_MS}>
              <View style={[styles.confetti, { backgroundColor }]} />
            </PopIn>
          </View>
        );
      })}
      <PopIn style={styles.anchor}>
        <Sway>
          <BagPicture size={size * 1.35} />
        </Sway>
      </PopIn>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  anchor: { position: "absolute" },
  confetti: { width: 8, height: 18, borderRadius: radius.pill },
});
