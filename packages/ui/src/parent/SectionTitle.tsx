import type { ReactNode } from "react";
import { StyleSheet, type TextProps } from "react-native";
import { spacing } from "../theme";
import { ParentText } from "./ParentText";

/** The heading above a card or a group of rows. */
export function SectionTitle({ style, ...textProps }: TextProps): ReactNode {
  return <ParentText variant="label" tone="muted" role="heading" style={[styles.title, style]} {...textProps} />;
}

const styles = StyleSheet.create({ title: { paddingHorizontal: spacing.xs } });
