import type { CallableName } from "@two-skies/core";
import { getCallableUrl } from "../dev/emulatorAddresses";

type CallableBody = { result?: unknown; error?: { message: string; details: unknown } };

/** Calls a function over plain HTTP, for input that the client would refuse to send and for HTTP status codes. */
export async function postCallable(
  name: CallableName,
  data: unknown,
  { idToken, forwardedFor }: { idToken?: string; forwardedFor?: string } = {},
) {
  const headers = new Headers({ "Content-Type": "application/json" });
  if (idToken) headers.set("Authorization", `Bearer ${idToken}`);
  if (forwardedFor) headers.set("X-Forwarded-For", forwardedFor);

  const response = await fetch(getCallableUrl(name), { method: "POST", headers, body: JSON.stringify({ data }) });
  return { status: response.status, ...((await response.json()) as CallableBody) };
}

export function createErrorResponse(status: number, reason: string) {
  return { status, error: { details: { reason } } };
}
