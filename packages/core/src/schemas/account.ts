import { z } from "zod";
import { idSchema, timestampSchema } from "./primitives";

export const accountSchema = z.object({
  accountUserId: idSchema,
  email: z.string(),
  lastBackupAt: timestampSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;
