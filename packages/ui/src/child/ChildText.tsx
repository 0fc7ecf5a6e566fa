import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { childColors, fontFamilies } from "../theme";

type Props = TextProps & { variant?: keyof typeof variants; color?: string; isCentered?: boolean };

export function ChildText({
  variant = "body",
  color = childColors.text,
  isCentered,
  style,
  ...textProps
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[variants[variant], { color }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const variants = StyleSheet.create({
  display: { fontFamily: fontFamilies.childBold, fontSize: 36 },
  title: { fontFamily: fontFamilies.childBold, fontSize: 26 },
  heading: { fontFamily: fontFamilies.childBold, fontSize: 20 },
  bodyBold: { fontFamily: fontFamilies.childBold, fontSize: 17 },
  body: { fontFamily: fontFamilies.child, fontSize: 17 },
  label: { fontFamily: fontFamilies.childBold, fontSize: 15 },
  caption: { fontFamily: fontFamilies.child, fontSize: 13 },
});

const styles = StyleSheet.create({ centered: { textAlign: "center" } });
