export * from "./callables";
export * from "./credentials";
export * from "./errors";
export * from "./getUploadOutcome";
export * from "./maskEmail";
export * from "./summarizeCalendar";
