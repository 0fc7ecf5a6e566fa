import { z } from "zod";

/** The rule for each text that a parent types. Forms and schemas share it. */
export const TEXT_FIELDS = {
  childName: { maxLength: 20, isRequired: false },
  homeName: { maxLength: 20, isRequired: true },
  overrideLabel: { maxLength: 40, isRequired: false },
  holidayLabel: { maxLength: 40, isRequired: true },
  eventTitle: { maxLength: 60, isRequired: true },
  packingItemName: { maxLength: 24, isRequired: false },
} as const;

export type TextFieldName = keyof typeof TEXT_FIELDS;
export type TextError = "required" | "tooLong";

/** Ignores surrounding whitespace and counts Unicode code points. */
export function validateText(fieldName: TextFieldName, text: string): TextError | undefined {
  const { maxLength, isRequired } = TEXT_FIELDS[fieldName];
  const length = Array.from(text.trim()).length;
  if (length === 0 && isRequired) return "required";
  return length > maxLength ? "tooLong" : undefined;
}

export function createTextSchema(fieldName: TextFieldName): z.ZodString {
  const { maxLength, isRequired } = TEXT_FIELDS[fieldName];
  return z.string().refine((text) => validateText(fieldName, text) === undefined, {
    error: `${fieldName} must have ${isRequired ? 1 : 0} to ${maxLength} characters`,
  });
}
