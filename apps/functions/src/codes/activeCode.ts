import { randomInt, timingSafeEqual } from "node:crypto";
import { CODE_LIFETIME_MINUTES, SIGN_IN_CODE_LENGTH, type CodePurpose } from "@two-skies/core";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { createHttpsError } from "../callable/createHttpsError";
import { getCodeRecordRef, type ActiveCode } from "../collections";
import { computeHmac } from "../computeHmac";
import { ADDRESS_FAILURE_LIMIT, appendEventTime, assertNotRateLimited, getNextAllowedTimeMs } from "./rateLimits";

const MAX_ATTEMPTS_PER_CODE = 5;

type CodeCredentials = { email: string; purpose: CodePurpose; code: string };

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

/** Replaces the address's earlier code, whatever its purpose. */
export async function storeCode(credentials: CodeCredentials): Promise<void> {
  const activeCode: ActiveCode = {
    hmac: computeCodeHmac(credentials),
    expiresAtMs: Date.now() + CODE_LIFETIME_MINUTES * 60_000,
    attemptCount: 0,
  };
  await getCodeRecordRef(credentials.email).update({ activeCode });
}

/** Erases the active code if `credentials` match it. Otherwise counts the failure and throws. */
export async function consumeCode(credentials: CodeCredentials): Promise<void> {
  const codeRecordRef = getCodeRecordRef(credentials.email);

  // A mismatch is returned from the transaction, because throwing would roll back the failure count.
  const isMatch = await getFirestore().runTransaction(async (transaction) => {
    const { activeCode = null, failureTimesMs = [] } = (await transaction.get(codeRecordRef)).data() ?? {};
    const nowMs = Date.now();

    assertNotRateLimited(getNextAllowedTimeMs(ADDRESS_FAILURE_LIMIT, failureTimesMs), nowMs);
    if (!activeCode || activeCode.expiresAtMs <= nowMs || activeCode.attemptCount >= MAX_ATTEMPTS_PER_CODE) {
      throw createHttpsError("invalidCode", "email has no active code");
    }

    if (timingSafeEqual(Buffer.from(activeCode.hmac), Buffer.from(computeCodeHmac(credentials)))) {
      transaction.update(codeRecordRef, { activeCode: null, cooldownUntilMs: 0 });
      return true;
    }
    transaction.update(codeRecordRef, {
      activeCode: { ...activeCode, attemptCount: activeCode.attemptCount + 1 },
      failureTimesMs: appendEventTime(ADDRESS_FAILURE_LIMIT, failureTimesMs, nowMs),
      deleteAt: Timestamp.fromMillis(nowMs + ADDRESS_FAILURE_LIMIT.windowMs),
    });
    return false;
  });

  if (!isMatch) throw createHttpsError("invalidCode", "code does not match the active code");
}

function computeCodeHmac({ email, purpose, code }: CodeCredentials): string {
  return computeHmac(email, purpose, code);
}
