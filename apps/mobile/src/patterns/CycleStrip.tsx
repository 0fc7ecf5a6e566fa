import { HOME_COLORS } from "@two-skies/artwork";
import { getPresetCycle, type PatternDraft } from "@two-skies/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const MIN_NIGHT_COUNT = 14;

/** The picture of a pattern: one bar for each night. A short cycle repeats, so that its rhythm shows. */
export function CycleStrip({ draft }: { draft: PatternDraft }): ReactNode {
  const cycle = getPresetCycle(draft);
  const homes = Array.from({ length: Math.ceil(MIN_NIGHT_COUNT / cycle.length) }, () => cycle).flat();

  return (
    <View aria-hidden style={[styles.strip, homes.length > 28 && styles.dense]}>
      {homes.map((home, index) => (
        <View key={index} style={[styles.night, { backgroundColor: HOME_COLORS[home].symbol }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", gap: 2 },
  dense: { gap: 1 },
  night: { flex: 1, height: 14, borderRadius: 4 },
});
