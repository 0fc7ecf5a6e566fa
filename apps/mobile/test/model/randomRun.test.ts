import { advanceTime } from "@test/startStore";
import fc from "fast-check";
import { expect, it } from "vitest";
import { accountCommands } from "./accountCommands";
import { awardStickers } from "./calendarModel";
import { isCalendarOpen, type Run } from "./Command";
import { deviceCommands } from "./deviceCommands";
import { checkCloud, checkMemory, checkReminders, checkStorage, checkToday } from "./invariants";
import { recordCommands } from "./recordCommands";
import { scheduleCommands } from "./scheduleCommands";
import { startRun } from "./startRun";

/** `MODEL_SEED=7 npx vitest run test/model` runs another sequence. */
const SEED = Number(process.env.MODEL_SEED ?? 1);
const STEP_COUNT = 2000;
const TIMEOUT_MS = 600_000;
const COMMANDS = { ...scheduleCommands, ...recordCommands, ...deviceCommands, ...accountCommands };

/** Generates more than `STEP_COUNT`, because a step whose command is not enabled is skipped. */
function generateSteps() {
  const arbitraries = Object.entries(COMMANDS).map(([name, { weight, inputs = {} }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), inputs: fc.record(inputs) }),
  }));
  return fc.sample(fc.noBias(fc.oneof(...arbitraries)), { seed: SEED, numRuns: 4 * STEP_COUNT });
}

async function executeStep(run: Run, { name, inputs }) {
  const previousCalendar = structuredClone(run.model.calendar);
  await COMMANDS[name].execute(run, inputs);
  await advanceTime();
  if (isCalendarOpen(run)) awardStickers(run.model.calendar, run.device.getToday());

  checkMemory(run);
  checkCloud(run, previousCalendar);
  checkStorage(run);
  if (isCalendarOpen(run)) checkToday(run);
  if (run.model.isForeground) await checkReminders(run);
}

it(`agrees with the model after each of ${STEP_COUNT} steps of seed ${SEED}`, { timeout: TIMEOUT_MS }, async () => {
  const run = await startRun();
  const executedSteps = [];

  for (const step of generateSteps()) {
    if (executedSteps.length === STEP_COUNT) break;
    if (COMMANDS[step.name].isEnabled?.(run) === false) continue;
    executedSteps.push(step);
    await executeStep(run, step).catch((error) => {
      const lastSteps = executedSteps.slice(-20).map(({ name, inputs }) => `${name} ${JSON.stringify(inputs)}`);
      throw new Error(`Step ${executedSteps.length} failed. The last steps:\n${lastSteps.join("\n")}`, {
        cause: error,
      });
    });
  }

  expect(executedSteps).toHaveLength(STEP_COUNT);
  expect(new Set(executedSteps.map(({ name }) => name))).toEqual(new Set(Object.keys(COMMANDS)));
});
