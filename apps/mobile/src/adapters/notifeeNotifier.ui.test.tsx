import { NativeModules, Platform } from "react-native";
import { notifeeNotifier } from "./notifeeNotifier";

// Only the native module is replaced, so every argument passes through Notifee's own validators.
jest.mock("@notifee/react-native", () => {
  jest.requireActual("react-native").NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    addListener() {},
    removeListeners() {},
  };
  return jest.requireActual("@notifee/react-native");
});

const nativeModule = NativeModules.NotifeeApiModule;
const reminder = {
  id: "switch-2027-01-18",
  at: new Date("2027-01-18T00:00:00Z"),
  title: "Switch",
  body: "<b>Mum & Co</b>",
  isSilent: false,
};
let triggers;
let channels;

beforeEach(() => {
  jest.setSystemTime(new Date("2027-01-15T12:00:00Z"));
  triggers = [];
  channels = [];
  Object.assign(nativeModule, {
    getNotificationSettings: async () => ({ authorizationStatus: 1 }),
    isChannelBlocked: async () => false,
    createChannel: async (channel) => channels.push(channel),
    createTriggerNotification: async (notification, trigger) => triggers.push({ notification, trigger }),
    getTriggerNotifications: async () => triggers,
  });
});

const getSoundName = () => (Platform.OS === "android" ? channels[0].sound : triggers[0].notification.ios.sound);

it("schedules an inexact alarm that fires during Doze", async () => {
  await notifeeNotifier.schedule(reminder);

  expect(triggers[0].trigger).toEqual({
    type: 0,
    timestamp: 1800230400000,
    repeatFrequency: -1,
    alarmManager: { type: 1 },
  });
});

it("lists a notification as it was scheduled", async () => {
  await notifeeNotifier.schedule(reminder);

  expect(await notifeeNotifier.listScheduled()).toEqual([reminder]);
});

it("shows markup in a name as text", async () => {
  await notifeeNotifier.schedule(reminder);

  expect(triggers[0].notification.body).toBe(
    Platform.select({ android: "&lt;b&gt;Mum &amp; Co&lt;/b&gt;", ios: "<b>Mum & Co</b>" }),
  );
});

it("plays the chime", async () => {
  await notifeeNotifier.schedule(reminder);

  expect(getSoundName()).toBe(Platform.select({ android: "reminder_chime", ios: "reminder_chime.wav" }));
});

it("plays no sound when silent", async () => {
  await notifeeNotifier.schedule({ ...reminder, isSilent: true });

  expect(getSoundName()).toBeUndefined();
});

it("schedules nothing without permission", async () => {
  nativeModule.getNotificationSettings = async () => ({ authorizationStatus: 0 });

  await notifeeNotifier.schedule(reminder);

  expect(triggers).toEqual([]);
});

it("reports a denial as ambiguous on Android only", async () => {
  nativeModule.getNotificationSettings = async () => ({ authorizationStatus: 0 });

  expect(await notifeeNotifier.permissionStatus()).toBe(
    Platform.select({ android: "deniedOrUndetermined", ios: "denied" }),
  );
});

it("reports a blocked Android channel as denied", async () => {
  nativeModule.isChannelBlocked = async () => true;

  expect(await notifeeNotifier.permissionStatus()).toBe(Platform.select({ android: "denied", ios: "granted" }));
});

it("asks for alerts and sounds, and for no badge", async () => {
  nativeModule.requestPermission = jest.fn(async () => ({ authorizationStatus: 1 }));

  await notifeeNotifier.requestPermission();

  expect(nativeModule.requestPermission.mock.calls).toEqual([
    Platform.select({ android: [], ios: [expect.objectContaining({ alert: true, sound: true, badge: false })] }),
  ]);
});

it("lists a notification that is due and not yet delivered", async () => {
  await notifeeNotifier.schedule(reminder);

  jest.setSystemTime(new Date("2027-01-18T00:05:00Z"));

  expect(await notifeeNotifier.listScheduled()).toEqual([reminder]);
});
