import { IOSConfig, withDangerousMod, withPlugins, withXcodeProject, type ConfigPlugin } from "expo/config-plugins";
import { cp, writeFile } from "node:fs/promises";
import { join } from "node:path";

const SOUND_FILE_NAME = "reminder_chime.wav";
const SOUND_PATH = `assets/sounds/${SOUND_FILE_NAME}`;
const ICON_PATH = "assets/images/notification-icon.png";

// Notifee finds both resources by name at run time, so the resource shrinker sees no reference to them.
const KEEP_XML = `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@raw/reminder_chime,@drawable/notification_icon" />\n`;

const withAndroidAssets: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = join(platformProjectRoot, "app/src/main/res");
      await cp(join(projectRoot, SOUND_PATH), join(resourceDirectory, "raw", SOUND_FILE_NAME));
      await cp(join(projectRoot, ICON_PATH), join(resourceDirectory, "drawable-xxxhdpi/notification_icon.png"));
      await writeFile(join(resourceDirectory, "raw/notification_keep.xml"), KEEP_XML);
      return modConfig;
    },
  ]);

const withIosSound: ConfigPlugin = (config) =>
  withXcodeProject(config, async (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const groupName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    const filepath = `${groupName}/${SOUND_FILE_NAME}`;
    await cp(join(projectRoot, SOUND_PATH), join(platformProjectRoot, filepath));
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName,
      isBuildFile: true,
      project: modConfig.modResults,
    });
    return modConfig;
  });

/** Notifee has no config plugin. This one adds the reminder sound and Android's monochrome small icon. */
const withNotificationAssets: ConfigPlugin = (config) => withPlugins(config, [withAndroidAssets, withIosSound]);

export default withNotificationAssets;
