import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { parentColors, radius } from "../theme";
import { ParentPressable } from "./ParentPressable";
import { Row, type RowProps } from "./Row";

type Props = Omit<RowProps, "trailing"> & { value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch, so its touch target is the row's. */
export function SwitchRow({ value, onChange, ...rowProps }: Props): ReactNode {
  const indicator = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <ParentPressable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row {...rowProps} trailing={indicator} />
    </ParentPressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radius.pill, backgroundColor: parentColors.fieldBorder },
  trackOn: { backgroundColor: parentColors.primary, alignItems: "flex-end" },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: parentColors.text },
  thumbOn: { backgroundColor: parentColors.onPrimary },
});
