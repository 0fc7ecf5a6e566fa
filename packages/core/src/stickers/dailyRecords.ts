import type { IsoDate } from "../schemas/primitives";

/** A list of these ascends by date, with one record per date. */
type DailyRecord = { date: IsoDate };

/** Searches from the end, so a recent date costs the same with any length of history. -1 if every record is later. */
export function findLastIndexOnOrBefore(records: DailyRecord[], date: IsoDate): number {
  for (let index = records.length - 1; index >= 0; index--) {
    const record = records[index];
    if (record && record.date <= date) return index;
  }
  return -1;
}

export function findDailyRecord<Item extends DailyRecord>(records: Item[], date: IsoDate): Item | undefined {
  const record = records[findLastIndexOnOrBefore(records, date)];
  return record?.date === date ? record : undefined;
}

/** Returns a copy with `record` inserted in date order, or in place of the record with its date. */
export function upsertDailyRecord<Item extends DailyRecord>(records: Item[], record: Item): Item[] {
  const index = findLastIndexOnOrBefore(records, record.date);
  const updatedRecords = records.slice();
  if (records[index]?.date === record.date) updatedRecords[index] = record;
  else updatedRecords.splice(index + 1, 0, record);
  return updatedRecords;
}
