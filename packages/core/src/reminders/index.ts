export * from "./planReminders";
