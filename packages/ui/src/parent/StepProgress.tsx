import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { parentColors, radius } from "../theme";

type Props = { label: string; stepIndex: number; stepCount: number };

export function StepProgress({ label, stepIndex, stepCount }: Props): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex + 1}
      style={styles.bar}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 6 },
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: parentColors.divider },
  reached: { backgroundColor: parentColors.primary },
});
