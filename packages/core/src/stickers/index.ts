export * from "./dailyRecords";
export * from "./stickerPacks";
