import type { PackingList } from "../schemas/packing";
import type { IsoDate } from "../schemas/primitives";

export function getCheckedItemIds(list: PackingList, switchDate: IsoDate): string[] {
  return list.switchDate === switchDate ? list.checkedItemIds : [];
}

/** Checks or unchecks `itemId` for the switch on `switchDate`, and discards the checks of any other switch. */
export function togglePackingItem(list: PackingList, itemId: string, switchDate: IsoDate): PackingList {
  const previousIds = getCheckedItemIds(list, switchDate);
  const checkedItemIds = previousIds.includes(itemId)
    ? previousIds.filter((id) => id !== itemId)
    : [...previousIds, itemId];
  return { ...list, switchDate, checkedItemIds };
}
