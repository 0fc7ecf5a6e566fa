import type { IsoDate } from "../schemas/primitives";

/** Lists of these ascend by date, one record per date. Searches start at the end, where the recent dates are. */
type DailyRecord = { date: IsoDate };

export function findDailyRecord<Item extends DailyRecord>(records: Item[], date: IsoDate): Item | undefined {
  const record = records.findLast((candidate) => candidate.date <= date);
  return record?.date === date ? record : undefined;
}

/** Inserts `record` in date order, or replaces the record with its date. */
export function upsertDailyRecord<Item extends DailyRecord>(records: Item[], record: Item): Item[] {
  const index = records.findLastIndex(({ date }) => date < record.date) + 1;
  const replacedCount = records[index]?.date === record.date ? 1 : 0;
  const updatedRecords = records.slice();
  updatedRecords.splice(index, replacedCount, record);
  return updatedRecords;
}
