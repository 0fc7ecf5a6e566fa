import { withXcodeProject, type ConfigPlugin } from "expo/config-plugins";

/** Without a source map, Hermes keeps its debug tables inside the bundle. Android builds write one by default. */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty("SOURCEMAP_FILE", '"$(PROJECT_DIR)/main.jsbundle.map"', "Release");
    return modConfig;
  });

export default withIosSourceMap;
