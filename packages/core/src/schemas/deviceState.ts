import { z } from "zod";
import { accountSchema } from "./account";
import { idSchema, timestampSchema } from "./primitives";

const gateAttemptsSchema = z.object({ wrongAnswerCount: z.int().min(0), gateLockUntil: timestampSchema.nullable() });
export type GateAttempts = z.infer<typeof gateAttemptsSchema>;

/** State that belongs to one installation and never enters a backup. */
export const deviceStateSchema = z.object({
  /** Names the owner of the backup. An upload creates a new one after a reset, a restore or a failed write. */
  deviceId: idSchema.nullable(),
  gateAttempts: gateAttemptsSchema,
  /** Android reports a permission that was never requested as denied. */
  hasRequestedNotificationPermission: z.boolean(),
  /** Null while signed out. */
  account: accountSchema.nullable(),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;

export const EMPTY_DEVICE_STATE: DeviceState = {
  deviceId: null,
  gateAttempts: { wrongAnswerCount: 0, gateLockUntil: null },
  hasRequestedNotificationPermission: false,
  account: null,
};
