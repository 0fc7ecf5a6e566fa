export const account = {
  title: "Account and backup",
  unavailable: { title: "Backup is not available" },
  restore: { screenTitle: "Restore from a backup" },
} as const;
