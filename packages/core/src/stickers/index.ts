export * from "./checkIns";
export { findDailyRecord, upsertDailyRecord } from "./dailyRecords";
export * from "./moodStreak";
export * from "./packUnlocks";
export * from "./stickerPacks";
