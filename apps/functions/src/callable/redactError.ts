const LOGGED_PROPERTIES = ["name", "code", "responseCode"];

/** Omits the message, because the errors of SMTP servers and the Admin SDK quote addresses and input values. */
export function redactError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { name: typeof error };

  const stackLines = error.stack?.replace(error.message, "").split("\n") ?? [];
  return {
    ...Object.fromEntries(LOGGED_PROPERTIES.map((property) => [property, Reflect.get(error, property)])),
    stackFrames: stackLines.map((line) => line.trim()).filter((line) => line.startsWith("at ")),
  };
}
