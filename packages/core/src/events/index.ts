export { listEventOccurrences, type EventOccurrence } from "./eventOccurrences";
export * from "./groupEvents";
