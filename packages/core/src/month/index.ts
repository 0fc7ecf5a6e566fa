export * from "./buildMonth";
export * from "./listDayEvents";
export * from "./monthDates";
