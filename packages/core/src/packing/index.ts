export * from "./checkedItems";
export * from "./findPackingDay";
export * from "./suggestPackingIcon";
