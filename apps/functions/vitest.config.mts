import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    env: { METADATA_SERVER_DETECTION: "none" },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    restoreMocks: true,
    projects: [
      { extends: true, test: { name: "logic", include: ["{src,scripts}/**/!(*.emulator).test.ts"] } },
      {
        extends: true,
        test: {
          name: "emulators",
          include: ["{src,test}/**/*.emulator.test.ts"],
          setupFiles: ["test/setupAdminSdk.ts"],
          // Every requestCode call locks the record of one shared IP address.
          fileParallelism: false,
        },
      },
    ],
  },
});
