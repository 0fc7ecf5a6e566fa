const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/test/**", "**/e2e/**", "benchmarks/**"];

const SHIPPED_CODE_ZONES = [
  {
    target: ".",
    from: ["./apps/*/{dev,test,e2e}/**", "./packages/*/test/**"],
    message: "Code that ships must not import dev/ or test/.",
  },
  { target: "./packages", from: "./apps", message: "A package must not import an app." },
  { target: "./apps/mobile/src", from: "./apps/mobile/app", message: "A feature must not import a route." },
  {
    target: ["./apps/mobile/app/**", "./apps/mobile/src/*.*", "./apps/mobile/src/!(adapters)/**"],
    from: "./apps/mobile/src/adapters",
    message: "Only an entry point imports src/adapters/.",
  },
];

function restrictImports(files, group, message) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/expo-env.d.ts", "apps/mobile/{android,ios}/"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: `${__dirname}/apps/mobile/tsconfig.json` } } },
    rules: {
      // The type check covers these, and they parse every imported library.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["{apps,packages}/*/src/**", "apps/mobile/app/**", "apps/mobile/index.tsx"],
    ignores: TEST_FILES,
    rules: { "import/no-restricted-paths": ["error", { basePath: __dirname, zones: SHIPPED_CODE_ZONES }] },
  },
  restrictImports(
    ["packages/core/src/**"],
    ["react", "react-*", "expo*", "@two-skies/*"],
    "core imports no React and no other workspace.",
  ),
  restrictImports(
    ["packages/{ui,artwork}/src/**"],
    ["react-redux", "@reduxjs/*", "expo-router", "*i18next"],
    "ui and artwork have no store, router or translations.",
  ),
]);
