import { HomeIcon } from "@two-skies/artwork";
import { childCardStyle, ChildText, radius, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ChildButton } from "./ChildButton";

/** Leaves a screen for Today. */
export function TodayButton({ height = 64, onPress }: { height?: number; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const iconSize = height * 0.72;

  return (
    <ChildButton label={t("common.today")} onPress={onPress} style={[styles.button, { minHeight: height }]}>
      <HomeIcon home="A" size={iconSize} />
      <ChildText variant="title">{t("common.today")}</ChildText>
      <HomeIcon home="B" size={iconSize} />
    </ChildButton>
  );
}

const styles = StyleSheet.create({
  button: {
    ...childCardStyle,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    alignSelf: "center",
    width: "100%",
    maxWidth: 360,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
});
