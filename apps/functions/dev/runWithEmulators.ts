import { once } from "node:events";
import { readFileSync } from "node:fs";
import { constants } from "node:os";
import { CALLABLE_REQUEST_SCHEMAS } from "@two-skies/core";
import { getCallableUrl } from "./emulatorAddresses";
import { EMULATOR_LOG_PATH, writeEmulatorProject } from "./emulatorProject";
import { spawnEmulators } from "./spawnEmulators";
import { startInbox, type MessageListener } from "./startInbox";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;

/**
 * Starts the inbox and the emulators and calls `runTask`. When that resolves to an exit code, a stop signal arrives or
 * the emulators fail, it stops the emulators and exits the process.
 */
export async function runWithEmulators(
  { host, onMessage }: { host: string; onMessage?: MessageListener },
  runTask: () => Promise<number>,
): Promise<never> {
  console.error(`Starting the Firebase emulators (log: ${EMULATOR_LOG_PATH})`);
  // The inbox starts first, so that a second launcher fails on its port before overwriting the first one's files.
  await startInbox(onMessage);
  await writeEmulatorProject(host);

  const stopSignal = waitForStopSignal();
  const { cliProcess, ready } = spawnEmulators();
  const cliExit = once(cliProcess, "exit");
  const interruption = Promise.race([stopSignal, cliExit.then(throwUnexpectedExit)]);
  try {
    const startupExitCode = await Promise.race([interruption, ready.then(() => warmUpFunctions(host))]);
    process.exitCode = startupExitCode ?? (await Promise.race([interruption, runTask()]));
  } catch (error) {
    console.error(readFileSync(EMULATOR_LOG_PATH, "utf8"));
    console.error(`${error}\nThe emulators need the Firebase CLI and Java on PATH, and their ports free.`);
    process.exitCode = 1;
  }

  cliProcess.kill("SIGINT");
  await Promise.allSettled([cliExit]);
  process.exit();
}

/** Resolves to the shell's exit code for the signal. The listeners stay, so that a repeated signal is ignored. */
function waitForStopSignal(): Promise<number> {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve(128 + constants.signals[signal]));
  });
}

function throwUnexpectedExit([exitCode]: unknown[]): never {
  throw new Error(`The Firebase CLI exited with code ${exitCode}`);
}

/** The emulator loads a function on its first request, which can take longer than the client's deadline. */
async function warmUpFunctions(host: string): Promise<undefined> {
  await Promise.all(
    Object.keys(CALLABLE_REQUEST_SCHEMAS).map(async (name) => {
      const response = await fetch(getCallableUrl(name, host), { method: "OPTIONS" });
      if (!response.ok) throw new Error(`Function ${name} did not load: HTTP status ${response.status}`);
    }),
  );
}
