const ESM_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@notifee",
  "@sentry/react-native",
  "@shopify/flash-list",
  "@reduxjs",
  "immer",
  "react-redux",
  "standard-navigation",
];

function createProject(platform) {
  const caller = { name: "metro", bundler: "jest", platform };
  const babelJest = ["babel-jest", { presets: ["babel-preset-expo"], caller }];
  return {
    preset: `jest-expo/${platform}`,
    // A preset's `testMatch` is merged with ours, so the files of the other runners are ignored instead.
    testPathIgnorePatterns: ["/node_modules/", "(?<!\\.ui\\.test\\.tsx)$"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@test/(.*)$": "<rootDir>/test/$1",
      // expo-router imports this for a native toolbar that the app does not use. jest-expo would spend 3 s in each test
      // file searching for the mocks of its native views.
      "^@expo/ui/jetpack-compose$": "<rootDir>/test/emptyModule.ts",
    },
    transform: { "\\.[jt]sx?$": babelJest, "\\.mjs$": babelJest },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGE_PREFIXES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
      "/react-native-(reanimated|worklets)/plugin/",
    ],
    // React reads these for every element, and a global is slow to look up in the sandbox.
    sandboxInjectedGlobals: ["Array", "Error", "Map", "Math", "Object", "Set", "Symbol"],
    setupFilesAfterEnv: ["<rootDir>/test/setUpScreenTests.ts", "<rootDir>/test/mockGraphics.ts"],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  maxWorkers: "100%",
  // With an empty cache, the first test of a worker also compiles every screen.
  testTimeout: 300_000,
};
