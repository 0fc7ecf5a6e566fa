import { spawn, type ChildProcess } from "node:child_process";
import { appendFileSync, writeFileSync } from "node:fs";
import { createInterface } from "node:readline";
import { EMULATOR_FIREBASE_OPTIONS, EMULATOR_PORTS } from "./emulatorAddresses";
import { EMULATOR_LOG_PATH, EMULATOR_PROJECT_DIRECTORY } from "./emulatorProject";

const CLI_ENVIRONMENT = {
  // These keep the CLI, and the npm commands that it runs, on loopback.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  npm_config_offline: "true",
  // The CLI posts its status to this local port for an editor extension. The inbox ignores that request.
  VSCODE_WEBHOOK_PORT: String(EMULATOR_PORTS.inboxHttp),
  // With its own configuration directory, the CLI does not use the developer's Firebase login.
  XDG_CONFIG_HOME: EMULATOR_PROJECT_DIRECTORY,
  // The emulator starts one Node process per concurrent request, by default up to 50. Further requests are queued.
  FUNCTIONS_EMULATOR_PARALLEL: "4",
  // In seconds. The default of 10 is too short while Metro is bundling.
  FUNCTIONS_DISCOVERY_TIMEOUT: "60",
};

/** Starts the Firebase CLI with its output in `EMULATOR_LOG_PATH`. `ready` stays pending if the start-up fails. */
export function spawnEmulators(): { cliProcess: ChildProcess; ready: Promise<void> } {
  const cliProcess = spawn(
    "firebase",
    ["emulators:start", "--only", "auth,firestore,functions", "--project", EMULATOR_FIREBASE_OPTIONS.projectId],
    {
      cwd: EMULATOR_PROJECT_DIRECTORY,
      env: { ...process.env, ...CLI_ENVIRONMENT },
      stdio: ["ignore", "pipe", "pipe"],
      // Ctrl-C must not reach the CLI directly: on a second signal it exits without stopping Java.
      detached: true,
    },
  );

  writeFileSync(EMULATOR_LOG_PATH, "");
  const ready = new Promise<void>((resolve) => {
    for (const input of [cliProcess.stdout, cliProcess.stderr]) {
      createInterface({ input }).on("line", (line) => {
        appendFileSync(EMULATOR_LOG_PATH, `${line}\n`);
        if (line.includes("All emulators ready")) resolve();
      });
    }
  });
  return { cliProcess, ready };
}
