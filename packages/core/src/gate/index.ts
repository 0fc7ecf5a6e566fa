export * from "./gateAttempts";
export * from "./mathQuestion";
export * from "./parentSession";
