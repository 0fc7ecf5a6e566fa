import { createHmac } from "node:crypto";
import { hmacSecret } from "./params";

/** Codes and addresses are few enough to enumerate, so only a keyed hash hides them from a reader of the database. */
export function computeHmac(...values: string[]): string {
  return createHmac("sha256", hmacSecret.value()).update(JSON.stringify(values)).digest("hex");
}
