export * from "./buildHolidayRule";
export { createHolidayAnchor, getLeapYearDate, WEEKDAY_ORDINALS } from "./holidayAnchors";
export * from "./holidayDraft";
export * from "./holidayTemplates";
export { getNextHolidayNights } from "./holidayTiming";
export * from "./previewHoliday";
export { listUpcomingHolidays, type UpcomingHoliday } from "./upcomingHolidays";
