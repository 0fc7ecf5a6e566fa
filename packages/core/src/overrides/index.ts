export * from "./countReplacedNights";
export * from "./groupOverrides";
export * from "./nightRange";
export * from "./overrideDraft";
export * from "./previewOverride";
export * from "./weekendNights";
