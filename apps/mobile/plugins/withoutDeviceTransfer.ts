import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from "expo/config-plugins";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

const EXCLUSIONS = ["root", "file", "database", "sharedpref"]
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join("");

const RULES_XML = `<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const xmlDirectory = join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(join(xmlDirectory, "data_extraction_rules.xml"), RULES_XML);
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });

/**
 * From Android 12, `allowBackup: false` does not stop a device-to-device transfer. The copy would have the same
 * `deviceId`, so two devices could overwrite each other's backup without a conflict.
 */
const withoutDeviceTransfer: ConfigPlugin = (config) => withPlugins(config, [withRulesFile, withRulesAttribute]);

export default withoutDeviceTransfer;
