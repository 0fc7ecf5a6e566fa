import { z } from "zod";
import { idSchema, isoDateSchema } from "./primitives";
import { createTextSchema } from "./textFields";

export const PACKING_ICON_IDS = [
  "teddy",
  "schoolBag",
  "medicine",
  "charger",
  "toothbrush",
  "pajamas",
  "clothes",
  "shoes",
  "coat",
  "book",
  "glasses",
  "waterBottle",
  "lunchBox",
  "blanket",
  "tablet",
  "ball",
] as const;
export type PackingIconId = (typeof PACKING_ICON_IDS)[number];

const packingItemSchema = z.object({
  id: idSchema,
  icon: z.enum(PACKING_ICON_IDS),
  /** When absent, screens show the translated name of `icon`. */
  name: createTextSchema("packingItemName").optional(),
});
export type PackingItem = z.infer<typeof packingItemSchema>;

export const packingListSchema = z.object({
  items: z.array(packingItemSchema),
  /** The switch that `checkedItemIds` belongs to. For any other switch no item is checked. */
  switchDate: isoDateSchema.nullable(),
  checkedItemIds: z.array(idSchema),
});
export type PackingList = z.infer<typeof packingListSchema>;
