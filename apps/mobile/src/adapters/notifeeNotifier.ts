import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type TriggerNotification,
} from "@notifee/react-native";
import escapeHtml from "escape-html";
import { Linking, Platform } from "react-native";
import { i18n } from "@/i18n/i18n";
import type { Notifier, PermissionStatus, ScheduledNotification } from "@/services/Notifier";

// plugins/withNotificationAssets.ts puts the sound and the icon into the native projects under these names.
const SOUND_NAME = "reminder_chime";
const SMALL_ICON_NAME = "notification_icon";

// The sound of an Android channel cannot change, so muted reminders have a channel of their own.
const CHANNEL_IDS = ["chime", "silent"] as const;

// Notifee requires a handler at module scope. A press only opens the app, which needs no code.
notifee.onBackgroundEvent(async () => {});

export const notifeeNotifier: Notifier = {
  schedule: scheduleNotification,
  cancel: (id) => notifee.cancelTriggerNotification(id),
  listScheduled: async () => (await notifee.getTriggerNotifications()).map(readNotification),
  permissionStatus: getPermissionStatus,
  async requestPermission() {
    await notifee.requestPermission({ badge: false, carPlay: false });
  },
  openSettings: () => (Platform.OS === "android" ? notifee.openNotificationSettings() : Linking.openSettings()),
};

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "undetermined";
  if (authorizationStatus === AuthorizationStatus.DENIED)
    return Platform.OS === "android" ? "deniedOrUndetermined" : "denied";
  const blockedStates = await Promise.all(CHANNEL_IDS.map((id) => notifee.isChannelBlocked(id)));
  return blockedStates.includes(true) ? "denied" : "granted";
}

async function scheduleNotification({ id, at, title, body, isSilent = false }: ScheduledNotification): Promise<void> {
  if ((await getPermissionStatus()) !== "granted") return;

  const channelId = isSilent ? "silent" : "chime";
  const androidSound = isSilent ? {} : { sound: SOUND_NAME };
  await notifee.createChannel({
    id: channelId,
    name: i18n.t(`reminders.channel.${channelId}`),
    importance: AndroidImportance.DEFAULT,
    vibration: !isSilent,
    ...androidSound,
  });

  await notifee.createTriggerNotification(
    {
      id,
      title: toNotificationText(title),
      body: toNotificationText(body),
      data: { at: at.toISOString(), title, body, channelId },
      android: { channelId, smallIcon: SMALL_ICON_NAME, pressAction: { id: "default" }, ...androidSound },
      ios: isSilent ? {} : { sound: `${SOUND_NAME}.wav` },
    },
    // Doze defers the default trigger, and an exact alarm never fires without a permission that the app does not ask for.
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at.getTime(),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** On Android, Notifee renders the title and the body as HTML. */
function toNotificationText(text: string): string {
  return Platform.OS === "android" ? escapeHtml(text) : text;
}

function readNotification({ notification: { id, data } }: TriggerNotification): ScheduledNotification {
  return {
    id: String(id),
    at: new Date(String(data?.at)),
    title: String(data?.title),
    body: String(data?.body),
    isSilent: data?.channelId === "silent",
  };
}
