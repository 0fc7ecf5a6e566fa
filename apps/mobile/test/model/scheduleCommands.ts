import { addDays, createHolidayDraft, createPatternDraft, getDateParts, HOMES } from "@two-skies/core";
import fc from "fast-check";
import { holidayRuleDeleted } from "@/holidays/holidayRulesSlice";
import { saveHolidayRule } from "@/holidays/saveHolidayRule";
import { overrideDeleted } from "@/overrides/overridesSlice";
import { saveOverride } from "@/overrides/saveOverride";
import { patternsChanged } from "@/patterns/patternsSlice";
import { preparePatternChanges } from "@/patterns/preparePatternChanges";
import { saveSetup } from "@/setup/saveSetup";
import { removeById } from "./calendarModel";
import { isCalendarOpen, type Command } from "./Command";
import { addPattern } from "./scheduleModel";

const homeArbitrary = fc.constantFrom(...HOMES);
const patternInputs = {
  dayOffset: fc.nat(10),
  cycle: fc.array(homeArbitrary, { minLength: 1, maxLength: 14 }),
  switchTime: fc.constantFrom("08:00", "17:00"),
};

function createPattern(today: string, { dayOffset, cycle, switchTime }) {
  const startDate = addDays(today, dayOffset);
  return {
    draft: { ...createPatternDraft(startDate), presetId: "custom", customCycle: cycle, switchTime },
    pattern: { startDate, anchorDate: startDate, cycle, switchTime },
  };
}

export const scheduleCommands: Record<string, Command> = {
  finishSetup: {
    weight: 10,
    inputs: patternInputs,
    isEnabled: ({ model }) => model.isForeground && model.calendar.profile === null,
    execute({ model, device }, inputs) {
      const names = { childName: "Mia", homeAName: "Mom's house", homeBName: "Dad's house" };
      const { draft, pattern } = createPattern(device.getToday(), inputs);
      device.dispatch(saveSetup({ ...names, ...draft }));
      model.calendar.profile = { ...names, backgroundId: "clouds", muted: false };
      model.calendar.patterns = [pattern];
    },
  },
  startNewSchedule: {
    weight: 2,
    inputs: patternInputs,
    isEnabled: isCalendarOpen,
    execute({ model: { calendar }, device }, inputs) {
      const { draft, pattern } = createPattern(device.getToday(), inputs);
      const [change] = device.dispatch(preparePatternChanges(draft));
      device.dispatch(patternsChanged(change.patterns));
      calendar.patterns = addPattern(calendar.patterns, pattern, device.getToday());
    },
  },
  saveOverride: {
    weight: 6,
    inputs: { index: fc.nat(11), dayOffset: fc.integer({ min: -3, max: 10 }), span: fc.nat(9), home: homeArbitrary },
    isEnabled: isCalendarOpen,
    execute({ model: { calendar }, device }, { index, dayOffset, span, home }) {
      const id = `override-${index}`;
      const startDate = addDays(device.getToday(), dayOffset);
      const endDate = addDays(startDate, span);
      const override = { id, startDate, endDate, home, label: "" };
      device.dispatch(saveOverride(override));

      const saved = calendar.overrides.find((record) => record.id === id);
      if (saved?.startDate === startDate && saved.endDate === endDate && saved.home === home) saved.label = "";
      else calendar.overrides = [override, ...removeById(calendar.overrides, id)];
    },
  },
  renameOlderOverride: {
    weight: 2,
    inputs: { label: fc.string({ unit: "grapheme-composite", maxLength: 40 }) },
    isEnabled: (run) => isCalendarOpen(run) && run.model.calendar.overrides.length > 1,
    execute({ model, device }, { label }) {
      const override = model.calendar.overrides[1];
      device.dispatch(saveOverride({ ...override, label }));
      override.label = label.trim();
    },
  },
  deleteNewestOverride: {
    weight: 1,
    isEnabled: (run) => isCalendarOpen(run) && run.model.calendar.overrides.length > 0,
    execute: ({ model, device }) => void device.dispatch(overrideDeleted(model.calendar.overrides.shift().id)),
  },
  addHoliday: {
    weight: 2,
    inputs: {
      id: fc.uuid(),
      day: fc.integer({ min: 1, max: 20 }),
      nightCount: fc.integer({ min: 1, max: 9 }),
      homes: fc.record({ evenYearHome: homeArbitrary, oddYearHome: homeArbitrary }),
    },
    isEnabled: isCalendarOpen,
    execute({ model, device }, { id, day, nightCount, homes }) {
      const today = device.getToday();
      const { month } = getDateParts(addDays(today, 10));
      const timing = { anchor: { kind: "fixed_date", month, day }, startOffsetDays: 0, nightCount };
      const draft = createHolidayDraft({ id, label: "School break", entryMode: "custom" }, timing, today);
      device.dispatch(saveHolidayRule({ ...draft, ...homes }));
      model.calendar.holidays.unshift({ id, month, day, nightCount, ...homes, creationDate: today });
    },
  },
  deleteOldestHoliday: {
    weight: 2,
    isEnabled: (run) => isCalendarOpen(run) && run.model.calendar.holidays.length > 1,
    execute: ({ model, device }) => void device.dispatch(holidayRuleDeleted(model.calendar.holidays.pop().id)),
  },
};
