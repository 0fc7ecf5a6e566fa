export * from "./buildMonth";
export * from "./monthDates";
