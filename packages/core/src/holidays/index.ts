export * from "./upcomingHolidays";
