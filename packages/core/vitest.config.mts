import { defineConfig } from "vitest/config";

// Daylight saving in Santiago starts at midnight, which exposes date arithmetic that depends on local time.
process.env.TZ = "America/Santiago";

export default defineConfig({ test: { isolate: false, testTimeout: 60_000 } });
