import { ClientError, toBackendError } from "./errors";
import type { BackendResult } from "./types";

const DEADLINE_MS = 15_000;

/**
 * Converts the outcome of `operation` to a result, or to "offline" after the deadline. The SDK's own timeout excludes
 * the token fetch, and the SDK cannot abort a request, so `signal` only tells `operation` to start no further one.
 */
export async function runWithDeadline<Data>(
  operation: (signal: AbortSignal) => Promise<Data>,
): Promise<BackendResult<Data>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DEADLINE_MS);
  const deadline = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener("abort", () => reject(new ClientError("offline")));
  });
  try {
    return { ok: true, data: await Promise.race([operation(controller.signal), deadline]) };
  } catch (error) {
    return { ok: false, error: toBackendError(error) };
  } finally {
    clearTimeout(timer);
  }
}
