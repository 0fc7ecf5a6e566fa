export * from "./eventOccurrences";
