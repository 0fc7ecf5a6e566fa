import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": `${import.meta.dirname}/src`, "@test": `${import.meta.dirname}/test` } },
  test: { include: ["**/*.test.ts"], testTimeout: 120_000 },
});
