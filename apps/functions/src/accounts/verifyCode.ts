import { getAuth } from "firebase-admin/auth";
import { defineCallable } from "../callable/defineCallable";
import { consumeCode } from "../codes/activeCode";
import { hmacSecret } from "../params";

export const verifyCode = defineCallable({ name: "verifyCode", secrets: [hmacSecret] }, async ({ email, code }) => {
  await consumeCode({ email, purpose: "signIn", code });
  const userId = await findOrCreateUserId(email);
  return { token: await getAuth().createCustomToken(userId), userId };
});

async function findOrCreateUserId(email: string): Promise<string> {
  const auth = getAuth();
  const [existingUser] = (await auth.getUsers([{ email }])).users;
  if (existingUser?.emailVerified) return existingUser.uid;

  // An unverified user claimed the address through the public Auth API. Sharing its uid would expose the backup to it.
  if (existingUser) await auth.deleteUser(existingUser.uid);
  return (await auth.createUser({ email, emailVerified: true })).uid;
}
