import type { ExpoConfig } from "expo/config";
import { dirname, join } from "node:path";
import { version } from "./package.json";

const APP_ID = "app.twoskies.calendar";
const BACKGROUND_COLOR = "#192038";

// Notifee ships its Android core as a Maven repository inside its npm package.
const notifeeMavenRepository = join(dirname(require.resolve("@notifee/react-native/package.json")), "android/libs");

// Expo's template or a library declares each of these, and the app uses none.
const BLOCKED_PERMISSIONS = [
  "ACCESS_NOTIFICATION_POLICY",
  "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
  "READ_EXTERNAL_STORAGE",
  "RECORD_AUDIO",
  "SCHEDULE_EXACT_ALARM",
  "SYSTEM_ALERT_WINDOW",
  "WRITE_EXTERNAL_STORAGE",
];

const config: ExpoConfig = {
  name: "Two Skies",
  slug: "two-skies",
  description: "Custody calendar for kids",
  scheme: "twoskies",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  // The system's pickers and dialogs appear only above the navy parent screens.
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon-foreground.png",
      backgroundImage: "./assets/images/adaptive-icon-background.png",
      monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-splash-screen", { image: "./assets/images/splash.png", imageWidth: 180, backgroundColor: BACKGROUND_COLOR }],
    ["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    // The layouts are left to right, like all four languages, also on a device whose own language is not.
    ["expo-localization", { supportedLocales: ["en", "es", "fr", "de"], supportsRTL: false }],
    ["expo-build-properties", { android: { extraMavenRepos: [notifeeMavenRepository] } }],
    "./plugins/withNotificationAssets.ts",
    "./plugins/withoutDeviceTransfer.ts",
    "./plugins/withIosSourceMap.ts",
  ],
  experiments: { typedRoutes: true },
};

export default config;
