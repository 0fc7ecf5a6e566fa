import { z } from "zod";

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_COOLDOWN_SECONDS = 60;

/** The longest address that SMTP can deliver to. */
const MAX_EMAIL_LENGTH = 254;

/** One address, trimmed and in lower case. A line break, display name or second recipient fails validation. */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

/** The digits of an e-mailed code, without the whitespace and hyphens of a pasted "123 456" or "123-456". */
export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(/^\d+$/)
  .length(SIGN_IN_CODE_LENGTH);

/** A code works only for the purpose that it was requested for. */
export const codePurposeSchema = z.enum(["signIn", "deleteAccount"]);
export type CodePurpose = z.infer<typeof codePurposeSchema>;
