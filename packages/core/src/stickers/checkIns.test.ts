import { describe, expect, it } from "vitest";
import { createStickerCollection } from "../../test/builders";
import { addCheckIn, countStickers, hasAllUnlockedStickers, pickSticker } from "./checkIns";
import { STICKER_PACKS } from "./stickerPacks";

const FOREST_IDS = STICKER_PACKS[0].stickerIds;
const earnedAt = "2027-01-15T23:00:00.000Z";

describe("pickSticker", () => {
  it.each([
    [0, "fox"],
    [0.5, "owl"],
    [0.999, "ladybug"],
  ])("maps the random fraction %d to %s of the unlocked pack", (randomFraction, expectedId) => {
    expect(pickSticker(createStickerCollection([]), randomFraction)).toBe(expectedId);
  });

  it("skips earned stickers", () => {
    expect(pickSticker(createStickerCollection(["fox", "leaf"]), 0)).toBe("frog");
  });

  it("draws from every unlocked pack", () => {
    expect(pickSticker(createStickerCollection([], ["forest", "ocean"]), 0.999)).toBe("sailboat");
  });

  it("picks a duplicate when every sticker of the unlocked packs is earned", () => {
    expect(pickSticker(createStickerCollection(FOREST_IDS), 0.999)).toBe("ladybug");
  });

  it("rejects a random fraction of 1", () => {
    expect(() => pickSticker(createStickerCollection([]), 1)).toThrow(
      "randomFraction must be at least 0 and less than 1, received 1",
    );
  });
});

describe("addCheckIn", () => {
  it("records the check-in and the earned sticker", () => {
    expect(addCheckIn(createStickerCollection([]), { date: "2027-01-15", stickerId: "owl" }, earnedAt)).toEqual({
      checkIns: [{ date: "2027-01-15", stickerId: "owl" }],
      earnedStickers: [{ stickerId: "owl", earnedAt: "2027-01-15T23:00:00.000Z" }],
      unlockedPackIds: ["forest"],
    });
  });

  it("keeps the first earned record of a duplicate", () => {
    const collection = addCheckIn(createStickerCollection(["owl"]), { date: "2027-01-15", stickerId: "owl" }, earnedAt);

    expect(collection.earnedStickers).toEqual([{ stickerId: "owl", earnedAt: "2027-01-01T12:00:00.000Z" }]);
  });

  it("ignores a date that has a check-in", () => {
    const collection = createStickerCollection(["fox"]);

    expect(addCheckIn(collection, { date: "2027-01-14", stickerId: "owl" }, earnedAt)).toBe(collection);
  });
});

describe("hasAllUnlockedStickers", () => {
  it("is true when the only unlocked pack is complete", () => {
    expect(hasAllUnlockedStickers(createStickerCollection(FOREST_IDS))).toBe(true);
  });

  it("is false once another pack is unlocked", () => {
    expect(hasAllUnlockedStickers(createStickerCollection(FOREST_IDS, ["forest", "ocean"]))).toBe(false);
  });
});

describe("countStickers", () => {
  it("counts duplicates", () => {
    expect(countStickers(createStickerCollection(["fox", "owl", "fox"]))).toEqual({ fox: 2, owl: 1 });
  });

  it("counts an earned sticker without a check-in once", () => {
    expect(countStickers({ ...createStickerCollection(["fox"]), checkIns: [] })).toEqual({ fox: 1 });
  });
});
