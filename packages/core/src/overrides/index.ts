export * from "./groupOverrides";
