/** The labels of the fields that have an error, in the order of `labels`. */
export function listInvalidFieldLabels<Errors extends Record<string, unknown>>(
  errors: Errors,
  labels: Record<keyof Errors, string>,
): string[] {
  return Object.entries<string>(labels)
    .filter(([fieldName]) => errors[fieldName] !== undefined)
    .map(([, label]) => label);
}
