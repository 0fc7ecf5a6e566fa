import type { Notifier, ScheduledNotification } from "@/services/Notifier";

/**
 * Makes the pending notifications equal `planned`, by id. One that fails does not stop the others. Returns whether all
 * succeeded. With `replacesUnchanged`, notifications that are already listed are scheduled again.
 */
export async function reconcileNotifier(
  notifier: Notifier,
  planned: ScheduledNotification[],
  { replacesUnchanged }: { replacesUnchanged: boolean },
): Promise<boolean> {
  const pending = await notifier.listScheduled();
  const obsolete = pending.filter(({ id }) => !planned.some((notification) => notification.id === id));
  const missing = planned.filter(
    (notification) => replacesUnchanged || !pending.some((other) => areNotificationsEqual(notification, other)),
  );

  // Cancelling first keeps the count within the platform's limit.
  const cancelResults = await Promise.allSettled(obsolete.map(({ id }) => notifier.cancel(id)));
  const scheduleResults = await Promise.allSettled(missing.map((notification) => notifier.schedule(notification)));
  return [...cancelResults, ...scheduleResults].every((result) => result.status === "fulfilled");
}

function areNotificationsEqual(first: ScheduledNotification, second: ScheduledNotification): boolean {
  return (
    first.id === second.id &&
    first.at.getTime() === second.at.getTime() &&
    first.title === second.title &&
    first.body === second.body &&
    first.isSilent === second.isSilent
  );
}
