import { defineConfig } from "vitest/config";

export default defineConfig({ test: { setupFiles: ["test/stubFetch.ts"], testTimeout: 60_000 } });
