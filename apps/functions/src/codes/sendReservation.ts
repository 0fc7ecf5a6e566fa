import { RESEND_COOLDOWN_SECONDS } from "@two-skies/core";
import { FieldValue, getFirestore, Timestamp } from "firebase-admin/firestore";
import { getCodeRecordRef, getIpRecordRef } from "../collections";
import { maxSendsPerIpPerHour } from "../params";
import {
  ADDRESS_FAILURE_LIMIT,
  ADDRESS_SEND_LIMIT,
  appendEventTime,
  assertNotRateLimited,
  getNextAllowedTimeMs,
  HOUR_MS,
  type RateLimit,
} from "./rateLimits";

type SendReservation = { email: string; reservedAtMs: number };

/** Counts a send before the e-mail goes out, so that concurrent requests cannot exceed a limit. */
export function reserveSend(email: string, clientNetwork: string): Promise<SendReservation> {
  const codeRecordRef = getCodeRecordRef(email);
  const ipRecordRef = getIpRecordRef(clientNetwork);
  const ipSendLimit: RateLimit = { maxCount: maxSendsPerIpPerHour.value(), windowMs: HOUR_MS };

  return getFirestore().runTransaction(async (transaction) => {
    const codeRecord = (await transaction.get(codeRecordRef)).data();
    const { activeCode = null, cooldownUntilMs = 0, sendTimesMs = [], failureTimesMs = [] } = codeRecord ?? {};
    const ipSendTimesMs = (await transaction.get(ipRecordRef)).data()?.sendTimesMs ?? [];
    const nowMs = Date.now();

    const nextAllowedTimeMs = Math.max(
      cooldownUntilMs,
      getNextAllowedTimeMs(ADDRESS_SEND_LIMIT, sendTimesMs),
      getNextAllowedTimeMs(ADDRESS_FAILURE_LIMIT, failureTimesMs),
      getNextAllowedTimeMs(ipSendLimit, ipSendTimesMs),
    );
    assertNotRateLimited(nextAllowedTimeMs, nowMs);

    transaction.set(codeRecordRef, {
      activeCode,
      cooldownUntilMs: nowMs + RESEND_COOLDOWN_SECONDS * 1000,
      sendTimesMs: appendEventTime(ADDRESS_SEND_LIMIT, sendTimesMs, nowMs),
      failureTimesMs,
      deleteAt: Timestamp.fromMillis(nowMs + ADDRESS_FAILURE_LIMIT.windowMs),
    });
    transaction.set(ipRecordRef, {
      sendTimesMs: appendEventTime(ipSendLimit, ipSendTimesMs, nowMs),
      deleteAt: Timestamp.fromMillis(nowMs + ipSendLimit.windowMs),
    });
    return { email, reservedAtMs: nowMs };
  });
}

/** Lets the address retry at once. The per-IP count stays, so that failing sends are limited too. */
export async function cancelSendReservation({ email, reservedAtMs }: SendReservation): Promise<void> {
  await getCodeRecordRef(email).update({ cooldownUntilMs: 0, sendTimesMs: FieldValue.arrayRemove(reservedAtMs) });
}
