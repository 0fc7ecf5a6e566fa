import type { PackingItem } from "@two-skies/core";
import type { SpeechContext } from "@/child/useSpeech";
import { i18n } from "@/i18n/i18n";
import type { PackingChecklist } from "./packingSelectors";

export function getPackingItemName({ icon, name }: Omit<PackingItem, "id">): string {
  return name || i18n.t(`packing.icons.${icon}`);
}

export function formatPackingProgress({ items, uncheckedItems }: PackingChecklist): string {
  return i18n.t("packing.progress", { checkedCount: items.length - uncheckedItems.length, itemCount: items.length });
}

export function describePackingStatus({ uncheckedItems }: PackingChecklist): string {
  const count = uncheckedItems.length;
  return count === 0 ? i18n.t("packing.speech.complete") : i18n.t("packing.speech.remaining", { count });
}

/** The spoken form of the checklist. Without private text, an item is named after its drawing. */
export function describeChecklist(
  checklist: PackingChecklist,
  { homeNames, includesPrivateText }: SpeechContext,
): string {
  return [
    i18n.t("packing.speech.destination", { home: homeNames[checklist.switchDay.home] }),
    describePackingStatus(checklist),
    ...checklist.uncheckedItems.map(
      (item) => `${getPackingItemName(includesPrivateText ? item : { icon: item.icon })}.`,
    ),
  ].join(" ");
}
