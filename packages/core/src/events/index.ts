export * from "./eventDraft";
export { listEventOccurrences, type EventOccurrence } from "./eventOccurrences";
export * from "./eventReminder";
export { getDefaultEndDate, getSeriesPage, type EventSeries } from "./eventSeries";
export * from "./groupEvents";
