import type { ActionCreatorWithPayload, Reducer } from "@reduxjs/toolkit";

type Identified = { id: string };

/** Adds the record or replaces the one with its id, so saving one draft twice stores it once. */
export function upsertRecord<Item extends Identified>(records: Item[], record: Item): Item[] {
  const isStored = records.some(({ id }) => id === record.id);
  return isStored ? records.map((other) => (other.id === record.id ? record : other)) : [...records, record];
}

export function removeRecord<Item extends Identified>(records: Item[], id: string): Item[] {
  return records.filter((record) => record.id !== id);
}

/** A plain reducer, because Immer would create a draft of every record on each save. */
export function createRecordsReducer<Item extends Identified>(
  recordSaved: ActionCreatorWithPayload<Item>,
  recordDeleted: ActionCreatorWithPayload<string>,
): Reducer<Item[]> {
  return (records = [], action) => {
    if (recordSaved.match(action)) return upsertRecord(records, action.payload);
    return recordDeleted.match(action) ? removeRecord(records, action.payload) : records;
  };
}
