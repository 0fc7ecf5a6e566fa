import { BagPicture, PackingIcon } from "@two-skies/artwork";
import { LIMITS, type PackingItem } from "@two-skies/core";
import {
  Banner,
  Button,
  EmptyState,
  FLOATING_BUTTON_INSET,
  FloatingAddButton,
  MenuGroup,
  MenuRow,
  ParentText,
  spacing,
} from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { ParentScreen } from "@/navigation/ParentScreen";
import { useAppSelector } from "@/store/hooks";
import { getPackingItemName } from "./describePacking";
import { PackingItemSheet } from "./PackingItemSheet";
import { selectPackingItems } from "./packingSelectors";

export function PackingListScreen(): ReactNode {
  const { t } = useTranslation();
  const items = useAppSelector(selectPackingItems);
  const [sheet, setSheet] = useState<{ item?: PackingItem } | null>(null);
  const isFull = items.length >= LIMITS.packingItemCount;

  return (
    <ParentScreen title={t("packing.list.title")} isScrollable={items.length === 0}>
      {items.length === 0 ? (
        <EmptyState
          picture={<BagPicture size={140} />}
          title={t("packing.list.emptyTitle")}
          message={t("packing.list.explanation")}
        >
          <Button label={t("packing.list.add")} icon="add" onPress={() => setSheet({})} />
        </EmptyState>
      ) : (
        <>
          <ScrollView contentContainerStyle={styles.content}>
            {isFull && <Banner tone="warning" message={t("packing.list.full", { limit: LIMITS.packingItemCount })} />}
            <ParentText tone="muted">{t("packing.list.explanation")}</ParentText>
            <MenuGroup title={t("packing.list.itemCount", { count: items.length })}>
              {items.map((item) => (
                <MenuRow
                  key={item.id}
                  title={getPackingItemName(item)}
                  leading={<PackingIcon iconId={item.icon} size={44} />}
                  onPress={() => setSheet({ item })}
                />
              ))}
            </MenuGroup>
          </ScrollView>
          {!isFull && <FloatingAddButton label={t("packing.list.add")} onPress={() => setSheet({})} />}
        </>
      )}
      {sheet && <PackingItemSheet item={sheet.item} onClose={() => setSheet(null)} />}
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm, paddingBottom: FLOATING_BUTTON_INSET },
});
