import { getAuth } from "firebase-admin/auth";
import { authenticateRequest } from "../callable/authenticateRequest";
import { createHttpsError } from "../callable/createHttpsError";
import { defineCallable } from "../callable/defineCallable";
import { consumeCode } from "../codes/activeCode";
import { getBackupRef, getCodeRecordRef } from "../collections";
import { hmacSecret } from "../params";

/** Requires an e-mailed code besides the ID token, because the signed-in device visits both homes. */
export const deleteAccount = defineCallable(
  { name: "deleteAccount", secrets: [hmacSecret] },
  async ({ code }, request) => {
    const { uid, email, email_verified: isEmailVerified } = await authenticateRequest(request);
    if (!email || !isEmailVerified) throw createHttpsError("signInRequired", "The ID token has no verified email");
    await consumeCode({ email, purpose: "deleteAccount", code });

    // The backup is deleted before the user, who could not retry a failure afterwards.
    await getBackupRef(uid).delete();
    await getAuth().deleteUser(uid);
    // An upload can have recreated the backup between those two steps.
    await Promise.all([getBackupRef(uid).delete(), getCodeRecordRef(email).delete()]);
    return null;
  },
);
