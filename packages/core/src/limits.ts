/** The record counts keep the stored JSON below `storedDataBytes`. */
export const LIMITS = {
  /** The dates that a form accepts. The iOS picker offers years that do not have four digits. */
  dates: { startDate: "1900-01-01", endDate: "2100-12-31" },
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
