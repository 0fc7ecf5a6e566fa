import { PackingIcon } from "@two-skies/artwork";
import type { PackingItem } from "@two-skies/core";
import { CheckBadge, childCardStyle, childColors, ChildText, radius, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChildButton } from "@/child/ChildButton";
import { useAppDispatch } from "@/store/hooks";
import { getPackingItemName } from "./describePacking";
import { toggleChecklistItem } from "./toggleChecklistItem";

const CHECKED_COLOR = "#DDF6EA";

type Props = { item: PackingItem; isChecked: boolean; width: number; pictureSize: number };

export function PackingTile({ item, isChecked, width, pictureSize }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const name = getPackingItemName(item);
  const markSize = Math.max(Math.round(pictureSize * 0.26), 20);
  const markStyle = [styles.mark, { top: markSize * 0.16, right: markSize * 0.16 }];

  return (
    <ChildButton
      role="checkbox"
      aria-checked={isChecked}
      label={name}
      sound={null}
      onPress={() => dispatch(toggleChecklistItem(item.id))}
      style={[styles.tile, { width }, isChecked && styles.checkedTile]}
    >
      <PackingIcon iconId={item.icon} size={pictureSize} />
      <View style={styles.name}>
        <ChildText variant="bodyBold" isCentered>
          {name}
        </ChildText>
      </View>
      {isChecked ? (
        <CheckBadge size={markSize} style={markStyle} />
      ) : (
        <View style={[markStyle, styles.emptyMark, { width: markSize, height: markSize }]} />
      )}
    </ChildButton>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...childCardStyle,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderWidth: 3,
    borderColor: childColors.card,
  },
  checkedTile: { borderColor: childColors.success, backgroundColor: CHECKED_COLOR },
  name: { flexGrow: 1, alignSelf: "stretch", justifyContent: "center" },
  mark: { position: "absolute" },
  emptyMark: {
    borderRadius: radius.pill,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: childColors.textMuted,
    backgroundColor: childColors.card,
  },
});
