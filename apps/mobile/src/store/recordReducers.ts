import type { PayloadAction } from "@reduxjs/toolkit";

type Identified = { id: string };

/** Adds the record or replaces the one with its id, so saving one draft twice stores it once. */
export function upsertRecord<Item extends Identified>(records: Item[], { payload }: PayloadAction<Item>): void {
  const index = records.findIndex((record) => record.id === payload.id);
  if (index === -1) records.push(payload);
  else records[index] = payload;
}

export function removeRecord<Item extends Identified>(records: Item[], { payload: id }: PayloadAction<string>): Item[] {
  return records.filter((record) => record.id !== id);
}
