import * as fc from "fast-check";
import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createPattern } from "../../test/builders";
import { addDays } from "../dates/isoDate";
import { PRESET_GROUPS, PRESET_IDS } from "../schemas/patternPreset";
import { patternSchema } from "../schemas/schedule";
import { buildPattern } from "./buildPattern";
import { setPreset, setStartDate } from "./draftEdits";
import { planPatternChanges } from "./patternChanges";
import { createPatternDraft } from "./patternDraft";
import { listPatternDays } from "./patternPreview";
import { movePatternStart, toPatternDraft } from "./toPatternDraft";

fc.configureGlobal({ seed: 20270115, numRuns: 200 });

const identity = { id: "pattern-1", updatedAt: "2027-01-01T00:00:00.000Z" };
const listHomes = (patterns, startDate = "2026-12-01") =>
  listPatternDays(patterns, startDate, 120).map((day) => day.home);

const homeArbitrary = fc.constantFrom("A", "B");
const dateArbitrary = fc.nat(40).map((dayCount) => addDays("2026-12-25", dayCount));
const weekdaysArbitrary = fc.subarray([1, 2, 3, 4, 5, 6, 7]);
const offsetArbitrary = fc.integer({ min: -6, max: 6 });
const createCycleArbitrary = (minLength, maxLength) => fc.array(homeArbitrary, { minLength, maxLength, size: "max" });
const weekendArbitraries = {
  weekendHome: homeArbitrary,
  anchorWeekday: fc.constantFrom(5, 6),
  weekendOrdinals: fc.subarray([1, 2, 3, 4, 5]),
  weekendWeekdays: weekdaysArbitrary,
  recurringWeekdays: weekdaysArbitrary,
};

/** A draft after the editor's steps: a preset, its fields and a start date. */
const draftArbitrary = fc
  .record({
    ...weekendArbitraries,
    presetId: fc.constantFrom(...PRESET_IDS),
    initialDate: dateArbitrary,
    startDate: dateArbitrary,
    home: homeArbitrary,
    weekendParity: fc.constantFrom("even", "odd"),
    startOffsetDays: offsetArbitrary,
    onDayCount: fc.integer({ min: 1, max: 28 }),
    offDayCount: fc.integer({ min: 1, max: 28 }),
  })
  .map(({ presetId, initialDate, startDate, ...fields }) =>
    setStartDate(setPreset({ ...createPatternDraft(initialDate), ...fields }, presetId), startDate),
  );
const editorPatternArbitrary = draftArbitrary.map((draft) => buildPattern(draft, identity));

const ruleArbitrary = fc.oneof(
  fc.record({ kind: fc.constantFrom(...PRESET_GROUPS.basic), cycle: createCycleArbitrary(1, 56) }),
  fc.record({ kind: fc.constant("monthly_weekends"), ...weekendArbitraries }),
  fc.record({
    kind: fc.constant("week_parity"),
    evenWeekCycle: createCycleArbitrary(7, 7),
    oddWeekCycle: createCycleArbitrary(7, 7),
    startOffsetDays: offsetArbitrary,
  }),
);

/** Includes patterns without a preset and patterns whose preset does not match their nights. */
const patternArbitrary = fc.oneof(
  editorPatternArbitrary,
  fc
    .tuple(ruleArbitrary, dateArbitrary, fc.option(editorPatternArbitrary, { freq: 2 }))
    .map(([rule, startDate, other]) =>
      patternSchema.parse(createPattern({ ...rule, startDate, preset: other?.preset })),
    ),
);

const plannedChangesArbitrary = fc
  .tuple(
    fc.uniqueArray(patternArbitrary, { minLength: 1, maxLength: 6, selector: (pattern) => pattern.startDate }),
    draftArbitrary,
    fc.nat(6),
  )
  .map(([anonymousPatterns, draft, editedIndex]) => {
    const patterns = anonymousPatterns.map((pattern) => ({ ...pattern, id: pattern.startDate }));
    const context = { patterns, today: "2027-01-15", updatedAt: identity.updatedAt, createId: randomUUID };
    return { patterns, changes: planPatternChanges(draft, patterns[editedIndex], context) };
  });

it("changes no night when any pattern is reopened and saved", () => {
  fc.assert(
    fc.property(patternArbitrary, (pattern) => {
      expect(listHomes([buildPattern(toPatternDraft(pattern), identity)])).toEqual(listHomes([pattern]));
    }),
  );
});

it("reopens a stored pattern with the choices that built it", () => {
  fc.assert(
    fc.property(editorPatternArbitrary, (pattern) => {
      const storedPattern = patternSchema.parse(JSON.parse(JSON.stringify(pattern)));

      expect(buildPattern(toPatternDraft(storedPattern), identity)).toEqual(pattern);
    }),
  );
});

it("changes no night when the start of any pattern is moved", () => {
  fc.assert(
    fc.property(patternArbitrary, dateArbitrary, (pattern, startDate) => {
      expect(listHomes([movePatternStart(pattern, startDate)])).toEqual(listHomes([pattern]));
    }),
  );
});

it("changes no night before the start date of a new schedule", () => {
  fc.assert(
    fc.property(plannedChangesArbitrary, ({ patterns, changes }) => {
      const change = changes.find(({ mode }) => mode === "newSchedule");
      // An edited upcoming pattern also gives up its own future dates, so the comparison ends before today.
      const [endDate] = [change.savedPattern.startDate, "2027-01-15"].sort();
      const startDate = addDays(endDate, -120);

      expect(listHomes(change.patterns, startDate)).toEqual(listHomes(patterns, startDate));
    }),
  );
});

it.each(["startDate", "id"])("never gives two patterns the same %s", (fieldName) => {
  fc.assert(
    fc.property(plannedChangesArbitrary, ({ changes }) => {
      for (const { patterns } of changes) {
        expect(new Set(patterns.map((pattern) => pattern[fieldName])).size).toBe(patterns.length);
      }
    }),
  );
});
