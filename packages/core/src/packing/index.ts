export * from "./checkedItems";
export * from "./pendingSwitch";
