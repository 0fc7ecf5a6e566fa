import { z } from "zod";
import { STICKER_IDS, STICKER_PACK_IDS, type StickerId } from "../stickers/stickerPacks";
import { createDailyRecordsSchema } from "./dailyRecords";
import { timestampSchema, type IsoDate } from "./primitives";

const STICKER_ID_SET = new Set<unknown>(STICKER_IDS);

export type CheckIn = { date: IsoDate; stickerId: StickerId };

export const stickerCollectionSchema = z.object({
  checkIns: createDailyRecordsSchema<CheckIn>(({ stickerId }) => STICKER_ID_SET.has(stickerId)),
  /** One record per distinct sticker. Duplicates are counted from `checkIns`. */
  earnedStickers: z.array(z.object({ stickerId: z.enum(STICKER_IDS), earnedAt: timestampSchema })),
  unlockedPackIds: z.array(z.enum(STICKER_PACK_IDS)).min(1),
});
export type StickerCollection = z.infer<typeof stickerCollectionSchema>;
