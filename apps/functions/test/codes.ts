import type { CodePurpose } from "@two-skies/core";
import { createEmulatorClient, unwrapResult } from "../dev/emulatorClient";
import { readLatestCode } from "../dev/inboxClient";
import { getCodeRecordRef } from "../src/collections";

export async function requestAndReadCode(email: string, purpose: CodePurpose = "signIn") {
  unwrapResult(await createEmulatorClient().requestCode({ email, purpose }));
  return readLatestCode(email);
}

export function getWrongCode(code: string) {
  return code === "000000" ? "111111" : "000000";
}

export async function submitWrongCodes(email: string, count: number) {
  const client = createEmulatorClient();
  const code = getWrongCode(await readLatestCode(email));
  for (let index = 0; index < count; index++) await client.signIn({ email, code });
}

/** Moves every time in the address's record into the past, because a test cannot advance the server's clock. */
export async function ageCodeRecord(email: string, { minutes }: { minutes: number }) {
  const record = (await getCodeRecordRef(email).get()).data();
  if (!record) throw new Error(`No code record exists for email ${email}`);

  const shiftTime = (timeMs: number) => timeMs - minutes * 60_000;
  await getCodeRecordRef(email).update({
    activeCode: record.activeCode && { ...record.activeCode, expiresAtMs: shiftTime(record.activeCode.expiresAtMs) },
    cooldownUntilMs: shiftTime(record.cooldownUntilMs),
    sendTimesMs: record.sendTimesMs.map(shiftTime),
    failureTimesMs: record.failureTimesMs.map(shiftTime),
  });
}
