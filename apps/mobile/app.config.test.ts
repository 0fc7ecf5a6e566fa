import { AndroidConfig } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

const ANDROID_MAIN = "android/app/src/main";

const projectDirectory = mkdtempSync(join(tmpdir(), "two-skies-prebuild-"));

const hasProjectFile = (path) => existsSync(join(projectDirectory, path));
const readProjectFile = (path) => readFileSync(join(projectDirectory, path), "utf8");
const readManifest = () =>
  AndroidConfig.Manifest.readAndroidManifestAsync(join(projectDirectory, ANDROID_MAIN, "AndroidManifest.xml"));

beforeAll(() => {
  for (const name of ["package.json", "app.config.ts", "plugins", "assets"]) {
    cpSync(join(import.meta.dirname, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(join(import.meta.dirname, "../../node_modules"), join(projectDirectory, "node_modules"), "junction");
  execFileSync(process.execPath, ["node_modules/expo/bin/cli", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    stdio: "pipe",
  });
}, 120_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("the generated Android project", () => {
  async function listPermissions({ isBlocked }) {
    const { manifest } = await readManifest();
    return manifest["uses-permission"]
      .filter(({ $: attributes }) => (attributes["tools:node"] === "remove") === isBlocked)
      .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));
  }

  it("declares only network, audio-settings and vibration permissions", async () => {
    expect(await listPermissions({ isBlocked: false })).toEqual(["INTERNET", "MODIFY_AUDIO_SETTINGS", "VIBRATE"]);
  });

  it.each([
    "RECORD_AUDIO",
    "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
    "SCHEDULE_EXACT_ALARM",
  ])("blocks %s, which a library could declare", async (permission) => {
    expect(await listPermissions({ isBlocked: true })).toContain(permission);
  });

  it("turns Auto Backup off", async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());

    expect(application.$["android:allowBackup"]).toBe("false");
  });

  it("excludes the database from a device-to-device transfer", async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
    const rulesXml = readProjectFile(
      `${ANDROID_MAIN}/res/${application.$["android:dataExtractionRules"].slice(1)}.xml`,
    );

    expect(rulesXml).toMatch(/<device-transfer>.*<exclude domain="database" path="\." \/>/);
  });

  it("has the Maven repository that holds Notifee's core", () => {
    const [, repositoriesJson] = /^android\.extraMavenRepos=(.*)$/m.exec(readProjectFile("android/gradle.properties"));
    const [{ url }] = JSON.parse(repositoriesJson);

    expect(existsSync(join(url, "app/notifee/core"))).toBe(true);
  });

  it.each(["raw/reminder_chime.wav", "drawable-xxxhdpi/notification_icon.png", "mipmap-anydpi-v26/ic_launcher.xml"])(
    "has the resource %s",
    (path) => {
      expect(hasProjectFile(`${ANDROID_MAIN}/res/${path}`)).toBe(true);
    },
  );
});

describe("the generated iOS project", () => {
  const readInfoPlist = () => readProjectFile("ios/TwoSkies/Info.plist");

  it.each(["NSMicrophoneUsageDescription", "UIBackgroundModes"])("does not declare %s", (key) => {
    expect(readInfoPlist()).not.toContain(key);
  });

  it("excludes the stored data from the system backup", () => {
    expect(readInfoPlist()).toMatch(/<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  });

  it("writes a source map in a release build", () => {
    expect(readProjectFile("ios/TwoSkies.xcodeproj/project.pbxproj")).toContain(
      'SOURCEMAP_FILE = "$(PROJECT_DIR)/main.jsbundle.map";',
    );
  });

  it("bundles the reminder chime", () => {
    expect(hasProjectFile("ios/TwoSkies/reminder_chime.wav")).toBe(true);
    expect(readProjectFile("ios/TwoSkies.xcodeproj/project.pbxproj")).toContain("reminder_chime.wav in Resources");
  });
});
