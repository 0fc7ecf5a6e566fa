/** Android reports a permission that was never requested as denied, which is "deniedOrUndetermined". */
export type PermissionStatus = "undetermined" | "granted" | "denied" | "deniedOrUndetermined";

export type ScheduledNotification = {
  id: string;
  at: Date;
  title: string;
  body: string;
  isSilent?: boolean;
};

export type Notifier = {
  /** Replaces a pending notification with the same `id`. Does nothing without permission. */
  schedule: (notification: ScheduledNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Includes notifications that are due and not yet delivered. */
  listScheduled: () => Promise<ScheduledNotification[]>;
  permissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
};
