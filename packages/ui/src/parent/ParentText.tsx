import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { getMaxFontScale } from "../fontScale";
import { fontFamilies, parentColors } from "../theme";

export type TextTone = "text" | "muted" | "primary" | "onPrimary" | "danger" | "success";

type Props = TextProps & { variant?: keyof typeof variants; tone?: TextTone; isCentered?: boolean };

export function ParentText({ variant = "body", tone = "text", isCentered, style, ...textProps }: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[variants[variant], { color: parentColors[tone] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const variants = StyleSheet.create({
  display: { fontFamily: fontFamilies.childBold, fontSize: 28 },
  title: { fontFamily: fontFamilies.parentBold, fontSize: 22 },
  heading: { fontFamily: fontFamilies.parentBold, fontSize: 18 },
  bodyBold: { fontFamily: fontFamilies.parentBold, fontSize: 16 },
  body: { fontFamily: fontFamilies.parent, fontSize: 16 },
  label: { fontFamily: fontFamilies.parentBold, fontSize: 14 },
  caption: { fontFamily: fontFamilies.parent, fontSize: 14 },
});

const styles = StyleSheet.create({ centered: { textAlign: "center" } });
