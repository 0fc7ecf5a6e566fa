import { parseArgs } from "node:util";
import { LOOPBACK_HOST } from "./emulatorAddresses";
import type { InboxMessage } from "./inboxClient";
import { runWithEmulators } from "./runWithEmulators";

function printMessage({ recipients, subject, text }: InboxMessage): void {
  console.log(`\n--- E-mail to ${recipients.join(", ")}: ${subject} ---\n${text.trim()}\n---\n`);
}

const { host = LOOPBACK_HOST } = parseArgs({ options: { host: { type: "string" } } }).values;

void runWithEmulators({ host, onMessage: printMessage }, () => {
  console.log(`The Firebase emulators are ready on ${host}. Sign-in e-mails are printed here.`);
  // Never resolves: only a signal stops the dev server.
  return new Promise(() => {});
});
