import { z } from "zod";
import { STICKER_IDS, STICKER_PACK_IDS } from "../stickers/stickerPacks";
import { isoDateSchema, timestampSchema } from "./primitives";

const stickerIdSchema = z.enum(STICKER_IDS);

const checkInSchema = z.object({ date: isoDateSchema, stickerId: stickerIdSchema });
export type CheckIn = z.infer<typeof checkInSchema>;

export const stickerCollectionSchema = z.object({
  /** Ascending by date, one per date. */
  checkIns: z.array(checkInSchema),
  /** One record per distinct sticker. Duplicates are counted from `checkIns`. */
  earnedStickers: z.array(z.object({ stickerId: stickerIdSchema, earnedAt: timestampSchema })),
  unlockedPackIds: z.array(z.enum(STICKER_PACK_IDS)).min(1),
});
export type StickerCollection = z.infer<typeof stickerCollectionSchema>;
