import { readFileSync } from "node:fs";
import { expect, it, vi } from "vitest";
import { EMULATOR_LOG_PATH } from "../dev/emulatorProject";
import { readLatestCode, rejectNextMessage } from "../dev/inboxClient";
import { createSignedInAccount } from "./accounts";
import { createUpload } from "./fixtures";

it("logs no address, code or payload for a sign-in, an upload and a failed send", async () => {
  const startOffset = readFileSync(EMULATOR_LOG_PATH, "utf8").length;
  const readNewLog = () => readFileSync(EMULATOR_LOG_PATH, "utf8").slice(startOffset);

  const { client, email } = await createSignedInAccount();
  const code = await readLatestCode(email);
  await client.putBackup(createUpload({ payload: { childName: "Wilhelmina" } }));
  await rejectNextMessage(email);
  await client.requestCode({ email });
  await vi.waitUntil(() => readNewLog().includes("sendEmail failed"), { timeout: 30_000 });

  // The lookbehind excludes the fractional digits of the emulator's own durations.
  expect(readNewLog()).not.toMatch(new RegExp(`${email}|Wilhelmina|(?<![\\d.])${code}`));
});
