import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { getSampleDayCount } from "../sample-data/sampleSizes";

const { values: options } = parseArgs({
  options: {
    sample: { type: "string" },
    now: { type: "string" },
    "emulator-host": { type: "string" },
    port: { type: "string", default: "8081" },
  },
});

if (options.sample !== undefined) getSampleDayCount(options.sample);
if (options.now !== undefined && (!options.now.includes("T") || Number.isNaN(Date.parse(options.now)))) {
  throw new RangeError(`--now must be a local date and time such as 2027-01-15T09:00, received ${options.now}`);
}

const emulatorHost = options["emulator-host"];
const backend = spawn(
  process.execPath,
  ["--import", "tsx", "dev/start.ts", ...(emulatorHost ? ["--host", emulatorHost] : [])],
  {
    cwd: resolve(__dirname, "../../../functions"),
    stdio: ["ignore", "inherit", "inherit"],
  },
);
backend.on("exit", (exitCode) => {
  // After a stop signal the code is above 128.
  if (exitCode === 1) console.warn("The Firebase emulators failed. The app keeps running without backup.");
});

// Expo owns the terminal and handles Ctrl-C itself, so its exit is what stops the emulators.
const expo = spawn(
  process.execPath,
  [createRequire(__filename).resolve("expo/bin/cli"), "start", "--go", "--port", options.port],
  {
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_PUBLIC_SAMPLE: options.sample,
      EXPO_PUBLIC_START_TIME: options.now,
      EXPO_PUBLIC_EMULATOR_HOST: emulatorHost,
    },
  },
);
expo.on("exit", (exitCode) => {
  process.exitCode = exitCode ?? 0;
  backend.kill();
});

for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));
