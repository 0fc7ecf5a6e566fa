import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { childCardStyle, spacing } from "../theme";

export function ChildCard({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({ card: { ...childCardStyle, padding: spacing.md } });
