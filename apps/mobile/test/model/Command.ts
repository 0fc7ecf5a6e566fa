import type { Arbitrary } from "fast-check";
import type { startRun } from "./startRun";

export type Run = Awaited<ReturnType<typeof startRun>>;

/** One kind of step. `execute` applies it to both the device and the model. */
export type Command = {
  weight: number;
  inputs?: Record<string, Arbitrary<unknown>>;
  isEnabled?: (run: Run) => boolean;
  execute: (run: Run, inputs) => void | Promise<void>;
};

export const isCalendarOpen = ({ model }: Run) => model.isForeground && model.calendar.profile !== null;
