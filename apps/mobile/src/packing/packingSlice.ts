import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { EMPTY_CALENDAR_DATA, togglePackingItem, type IsoDate, type PackingItem } from "@two-skies/core";
import { removeRecord, upsertRecord } from "@/store/recordReducers";

const packingSlice = createSlice({
  name: "packing",
  initialState: EMPTY_CALENDAR_DATA.packing,
  reducers: {
    packingItemSaved: (list, action: PayloadAction<PackingItem>) => {
      list.items = upsertRecord(list.items, action.payload);
    },
    packingItemDeleted: (list, action: PayloadAction<string>) => {
      list.items = removeRecord(list.items, action.payload);
      list.checkedItemIds = list.checkedItemIds.filter((id) => id !== action.payload);
    },
    packingItemToggled: (list, { payload }: PayloadAction<{ itemId: string; switchDate: IsoDate }>) =>
      togglePackingItem(list, payload.itemId, payload.switchDate),
  },
});

export const { packingItemSaved, packingItemDeleted, packingItemToggled } = packingSlice.actions;
export const packingReducer = packingSlice.reducer;
