import { childColors, PopIn, radius, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const PIECE_DELAY_MS = 50;
const PIECES = [
  { color: "#F2605C", offsetY: 8, rotate: "-50deg" },
  { color: "#FFCB3D", offsetY: -6, rotate: "-25deg" },
  { color: "#3D8BE0", offsetY: 5, rotate: "-60deg" },
  { color: "#FF7FB2", offsetY: -10, rotate: "-20deg" },
  { color: "#3CC7B0", offsetY: 0, rotate: "-35deg" },
  { color: "#F2605C", offsetY: -12, rotate: "0deg" },
  { color: "#FFCB3D", offsetY: 0, rotate: "35deg" },
  { color: "#3D8BE0", offsetY: -10, rotate: "20deg" },
  { color: "#FF7FB2", offsetY: 5, rotate: "60deg" },
  { color: "#3CC7B0", offsetY: -6, rotate: "25deg" },
  { color: "#F2605C", offsetY: 8, rotate: "50deg" },
];

/** Pops in along the top edge of its parent. */
export function Confetti(): ReactNode {
  return (
    <View style={styles.row}>
      {PIECES.map(({ color, offsetY, rotate }, index) => (
        <PopIn key={rotate} delayMs={index * PIECE_DELAY_MS} style={{ top: offsetY }}>
          <View style={[styles.piece, { backgroundColor: color, transform: [{ rotate }] }]} />
        </PopIn>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: "absolute",
    top: -16,
    left: spacing.md,
    right: spacing.md,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "none",
  },
  piece: { width: 14, height: 25, borderRadius: radius.pill, borderWidth: 2, borderColor: childColors.card },
});
