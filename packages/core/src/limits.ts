/** The record counts keep the stored JSON below `storedDataBytes`. */
export const LIMITS = {
  cycleDays: 56,
  overrideNights: 366,
  eventCount: 2000,
  overrideCount: 1000,
  holidayRuleCount: 100,
  patternCount: 100,
  packingItemCount: 30,
  backupPayloadBytes: 2_000_000,
  /** On Android, AsyncStorage writes a value above about 2 MiB and then cannot read it. */
  storedDataBytes: 2_000_000,
} as const;
