import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { getMaxFontScale } from "../fontScale";
import { childColors, fontFamilies } from "../theme";
import { useChildFontSizes, type ChildTextVariant } from "./useChildFontSizes";

type Props = TextProps & { variant?: ChildTextVariant; color?: string; isCentered?: boolean };

export function ChildText({
  variant = "body",
  color = childColors.text,
  isCentered,
  style,
  ...textProps
}: Props): ReactNode {
  const fontSize = useChildFontSizes()[variant];
  const fontFamily = variant === "body" || variant === "caption" ? fontFamilies.child : fontFamilies.childBold;

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[{ fontFamily, fontSize, color }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: "center" } });
