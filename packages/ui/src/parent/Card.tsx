import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { parentColors, radius, spacing } from "../theme";

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: parentColors.surface, borderRadius: radius.parent, padding: spacing.md, gap: spacing.sm },
});
