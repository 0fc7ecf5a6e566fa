import { promisify } from "node:util";
import { gunzip, gzip } from "node:zlib";
import { LIMITS } from "@two-skies/core";
import * as logger from "firebase-functions/logger";
import { createHttpsError } from "../callable/createHttpsError";
import { redactError } from "../callable/redactError";

/** A Firestore document holds 1,048,576 bytes, including its name and its other fields. */
const MAX_GZIPPED_PAYLOAD_BYTES = 1_040_000;

export async function compressPayload(payload: Record<string, unknown>): Promise<Buffer> {
  const json = Buffer.from(JSON.stringify(payload));
  assertMaxSize("payload", json, LIMITS.backupPayloadBytes);
  const gzippedPayload = await promisify(gzip)(json);
  assertMaxSize("gzipped payload", gzippedPayload, MAX_GZIPPED_PAYLOAD_BYTES);
  return gzippedPayload;
}

/** Returns null for corrupt data, which the app reports as a damaged backup instead of retrying a server error. */
export async function decompressPayload(gzippedPayload: Buffer): Promise<unknown> {
  try {
    return JSON.parse((await promisify(gunzip)(gzippedPayload)).toString());
  } catch (error) {
    logger.error("decompressPayload failed", redactError(error));
    return null;
  }
}

function assertMaxSize(name: string, buffer: Buffer, maxBytes: number): void {
  if (buffer.length > maxBytes) {
    throw createHttpsError("payloadTooLarge", `${name} must have at most ${maxBytes} bytes, received ${buffer.length}`);
  }
}
