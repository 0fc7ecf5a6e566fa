import { BagPicture } from "@two-skies/artwork";
import { CheckBadge, childCardStyle, childColors, ChildText, Icon, spacing } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChildButton } from "@/child/ChildButton";
import { useChildLayout } from "@/child/useChildLayout";
import { useAppSelector } from "@/store/hooks";
import { formatPackingProgress } from "./describePacking";
import { selectPackingChecklist } from "./packingSelectors";

/** Today's link to the checklist. Renders nothing when there is nothing to pack. */
export function PackingButton(): ReactNode {
  const { t } = useTranslation();
  const { rowPictureSize } = useChildLayout();
  const checklist = useAppSelector(selectPackingChecklist);
  if (checklist === null) return null;

  const isComplete = checklist.uncheckedItems.length === 0;
  const title = t(isComplete ? "packing.complete" : "packing.title");
  const progress = formatPackingProgress(checklist);

  return (
    <ChildButton
      label={isComplete ? title : `${title}, ${progress}`}
      onPress={() => router.navigate("/packing")}
      style={styles.button}
    >
      <BagPicture size={rowPictureSize} />
      <View style={styles.text}>
        <ChildText variant="bodyBold">{title}</ChildText>
        <ChildText>{progress}</ChildText>
      </View>
      {isComplete ? <CheckBadge size={24} /> : <Icon name="chevron-forward" color={childColors.textMuted} size={20} />}
    </ChildButton>
  );
}

const styles = StyleSheet.create({
  button: {
    ...childCardStyle,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
  },
  // Large text moves the progress under the title.
  text: { flex: 1, flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", marginLeft: 6 },
});
