export * from "./checkedItems";
export * from "./pendingSwitch";
export * from "./suggestPackingIcon";
