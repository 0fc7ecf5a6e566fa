import { addDays, PACKING_ICON_IDS, type PackingList } from "@two-skies/core";
import { createOverride, createPattern } from "@two-skies/core/test";

/** Home B from Thursday 2027-01-14, with `daysUntilSwitch` nights left on Friday the 15th. */
export function createLongStay(daysUntilSwitch: number, label = "Winter break") {
  const endDate = addDays("2027-01-14", daysUntilSwitch);
  return {
    patterns: [createPattern({ kind: "custom", cycle: ["A"] })],
    overrides: [createOverride({ startDate: "2027-01-14", endDate, home: "B", label })],
  };
}

/** The items are item-1 (Teddy), item-2 (School bag), item-3 (Medicine) and so on. */
export function createPackingList(itemCount: number, fields: Partial<PackingList> = {}): PackingList {
  const items = Array.from({ length: itemCount }, (_, index) => ({
    id: `item-${index + 1}`,
    icon: PACKING_ICON_IDS[index % PACKING_ICON_IDS.length],
  }));
  return { items, switchDate: null, checkedItemIds: [], ...fields };
}
