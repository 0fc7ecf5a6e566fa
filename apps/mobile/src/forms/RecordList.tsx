import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { FLOATING_BUTTON_INSET, parentColors, radius, SectionTitle, spacing } from "@two-skies/ui";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export type RecordListProps<Item> = {
  /** A section without items is left out. */
  sections: { title: string; items: Item[] }[];
  getItemId: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
};

type ListEntry<Item> =
  { type: "heading"; title: string } | { type: "row"; item: Item; isFirst: boolean; isLast: boolean };

/** Looks like one `MenuGroup` a section, and renders only the visible rows. */
export function RecordList<Item>({ sections, getItemId, renderRow }: RecordListProps<Item>): ReactNode {
  const entries = sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ title, items }): ListEntry<Item>[] => [
      { type: "heading", title },
      ...items.map((item, index) => ({
        type: "row" as const,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);

  function renderEntry({ item: entry }: ListRenderItemInfo<ListEntry<Item>>): ReactElement {
    if (entry.type === "heading") {
      return <SectionTitle style={styles.heading}>{entry.title}</SectionTitle>;
    }
    return (
      <View style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}>
        <View style={!entry.isFirst && styles.divider}>{renderRow(entry.item)}</View>
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => (entry.type === "heading" ? entry.title : getItemId(entry.item))}
      getItemType={(entry) => entry.type}
      // By default the list keeps its rows in position, which would hide a record that is added above them.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: FLOATING_BUTTON_INSET },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  row: { paddingHorizontal: 14, backgroundColor: parentColors.surface },
  firstRow: { borderTopLeftRadius: radius.parent, borderTopRightRadius: radius.parent },
  lastRow: { borderBottomLeftRadius: radius.parent, borderBottomRightRadius: radius.parent },
  divider: { borderTopWidth: 1, borderTopColor: parentColors.divider },
});
