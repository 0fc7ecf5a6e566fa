import { PACKING_ICON_IDS, type PackingIconId, type PackingItem } from "../schemas/packing";

/** The first icon that no item uses, or the first of all when every icon is used. */
export function suggestPackingIcon(items: PackingItem[]): PackingIconId {
  return PACKING_ICON_IDS.find((icon) => items.every((item) => item.icon !== icon)) ?? PACKING_ICON_IDS[0];
}
