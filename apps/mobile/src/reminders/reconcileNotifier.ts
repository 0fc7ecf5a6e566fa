import type { Notifier, ScheduledNotification } from "@/services/Notifier";

type Options = {
  /** Schedules the notifications that are already listed again. */
  replacesUnchanged?: boolean;
  /** Exempts a notification that is not planned from being cancelled. */
  shouldKeep?: (notification: ScheduledNotification) => boolean;
};

/** Makes the pending notifications equal `planned`, by id. Returns false if one failed, which does not stop the others. */
export async function reconcileNotifier(
  notifier: Notifier,
  planned: ScheduledNotification[],
  { replacesUnchanged, shouldKeep }: Options = {},
): Promise<boolean> {
  const pending = await notifier.listScheduled();
  const obsolete = pending.filter(
    (notification) => !planned.some(({ id }) => id === notification.id) && !shouldKeep?.(notification),
  );
  const missing = planned.filter(
    (notification) => replacesUnchanged || !pending.some((other) => areNotificationsEqual(notification, other)),
  );

  // Cancelling first keeps the count within the platform's limit.
  const cancelResults = await Promise.allSettled(obsolete.map(({ id }) => notifier.cancel(id)));
  const scheduleResults = await Promise.allSettled(missing.map((notification) => notifier.schedule(notification)));
  return [...cancelResults, ...scheduleResults].every((result) => result.status === "fulfilled");
}

export function areNotificationsEqual(first: ScheduledNotification, second: ScheduledNotification): boolean {
  return (
    first.id === second.id &&
    first.at.getTime() === second.at.getTime() &&
    first.title === second.title &&
    first.body === second.body &&
    first.isSilent === second.isSilent
  );
}
