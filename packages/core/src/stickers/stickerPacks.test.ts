import { expect, it } from "vitest";
import { STICKER_IDS, STICKER_PACKS } from "./stickerPacks";

it("has five packs of 12 stickers", () => {
  expect(STICKER_PACKS.map((pack) => pack.stickerIds.length)).toEqual([12, 12, 12, 12, 12]);
});

it("has 60 distinct sticker ids", () => {
  expect(new Set(STICKER_IDS).size).toBe(60);
});
