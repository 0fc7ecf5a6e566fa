import { EMULATOR_PORTS, LOOPBACK_HOST } from "./emulatorAddresses";

export type InboxMessage = { recipients: string[]; subject: string; text: string; html: string };

/** Returns the messages that the local inbox has received for `address`, oldest first. */
export async function readMessages(address: string): Promise<InboxMessage[]> {
  const response = await fetch(getInboxUrl("/messages", address));
  return (await response.json()) as InboxMessage[];
}

/** The inbox has the message by the time `requestCode` responds, so there is no need to poll after that. */
export async function readLatestCode(address: string): Promise<string> {
  const code = (await readMessages(address)).at(-1)?.text.match(/^\d+$/m)?.[0];
  if (!code) throw new Error(`The inbox has no code for address ${address}`);
  return code;
}

/** Makes the inbox answer the next delivery to `address` with an SMTP error. */
export async function rejectNextMessage(address: string): Promise<void> {
  await fetch(getInboxUrl("/rejections", address), { method: "POST" });
}

function getInboxUrl(pathname: string, address: string): string {
  return `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.inboxHttp}${pathname}?address=${encodeURIComponent(address)}`;
}
