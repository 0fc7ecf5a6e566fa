export * from "./callables";
export * from "./credentials";
export * from "./errors";
export * from "./getLastEntryTime";
export * from "./getUploadOutcome";
export * from "./maskEmail";
