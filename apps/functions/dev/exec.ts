import { spawn } from "node:child_process";
import { once } from "node:events";
import { REPOSITORY_ROOT } from "../scripts/buildFunctions";
import { LOOPBACK_HOST } from "./emulatorAddresses";
import { runWithEmulators } from "./runWithEmulators";

async function runShellCommand(shellCommand: string): Promise<number> {
  const shell = spawn(shellCommand, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, METADATA_SERVER_DETECTION: "none" },
    shell: true,
    stdio: ["ignore", "inherit", "inherit"],
    // In its own process group, the shell can be stopped together with its descendants.
    detached: true,
  });

  function stopProcessGroup(): void {
    if (shell.pid) process.kill(-shell.pid, "SIGINT");
  }

  process.on("exit", stopProcessGroup);
  const [exitCode] = await once(shell, "exit");
  process.off("exit", stopProcessGroup);
  return exitCode ?? 1;
}

const [command, ...extraArguments] = process.argv.slice(2);
if (!command || extraArguments.length > 0) {
  console.error('Expected one argument: npm run emulators:exec -w apps/functions -- "<command>"');
  process.exit(2);
}

void runWithEmulators({ host: LOOPBACK_HOST }, () => runShellCommand(command));
