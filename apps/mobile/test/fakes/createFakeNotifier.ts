import type { Notifier, PermissionStatus, ScheduledNotification } from "@/services/Notifier";

type FakeNotifier = Notifier & {
  status: PermissionStatus;
  /** The user's answer to the system prompt. */
  promptResult: PermissionStatus;
  settingsOpenCount: number;
};

export function createFakeNotifier(status: PermissionStatus): FakeNotifier {
  const notifications = new Map<string, ScheduledNotification>();

  const notifier: FakeNotifier = {
    status,
    promptResult: "granted",
    settingsOpenCount: 0,
    async schedule(notification) {
      if (notifier.status === "granted") notifications.set(notification.id, notification);
    },
    async cancel(id) {
      notifications.delete(id);
    },
    listScheduled: async () => [...notifications.values()],
    permissionStatus: async () => notifier.status,
    async requestPermission() {
      if (notifier.status === "undetermined") notifier.status = notifier.promptResult;
    },
    async openSettings() {
      notifier.settingsOpenCount += 1;
    },
  };
  return notifier;
}
