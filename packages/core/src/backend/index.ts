export * from "./callables";
export * from "./credentials";
export * from "./errors";
