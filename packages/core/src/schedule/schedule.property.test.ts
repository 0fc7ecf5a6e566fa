import { getISOWeek } from "date-fns/getISOWeek";
import { parseISO } from "date-fns/parseISO";
import * as fc from "fast-check";
import { RRule, Weekday } from "rrule";
import { expect, it } from "vitest";
import { createHolidayRule, createOverride, createPattern, createSchedule } from "../../test/builders";
import { findNextSwitch, getHomeForDate, listScheduleDays } from "./scheduleDays";

fc.configureGlobal({ seed: 20270115, numRuns: 60 });

function listRuleDates(options) {
  const rule = new RRule({ dtstart: new Date("2025-12-01"), until: new Date("2029-01-31"), ...options });
  return rule.all().map((date) => date.toISOString().slice(0, 10));
}

// The oracles fill every date. A month at each end is left out of the comparison, because rules reach across the ends.
const allDates = listRuleDates({ freq: RRule.DAILY });
const trimEnds = (values) => values.slice(31, -31);
const listHomes = (schedule) => trimEnds(allDates).map((date) => getHomeForDate(schedule, date));

const homeArbitrary = fc.constantFrom("A", "B");
const dateIndexArbitrary = fc.nat(700);
const weekCycleArbitrary = fc.array(homeArbitrary, { minLength: 7, maxLength: 7 });

/** A cycle with overrides, and its homes found by stepping one day at a time away from the start date. */
const walkedScheduleArbitrary = fc
  .record({
    cycle: fc.array(homeArbitrary, { minLength: 1, maxLength: 56, size: "max" }),
    startIndex: dateIndexArbitrary,
    spans: fc.array(fc.record({ index: dateIndexArbitrary, length: fc.nat(60), home: homeArbitrary })),
  })
  .map(({ cycle, startIndex, spans }) => {
    const queue = [...cycle];
    for (let index = startIndex; index > 0; index--) queue.unshift(queue.pop());
    const expectedHomes = allDates.map(() => {
      queue.push(queue.shift());
      return queue.at(-1);
    });
    for (const { index, length, home } of spans) expectedHomes.fill(home, index, index + length + 1);
    const overrides = spans.map(({ index, length, home }, order) =>
      createOverride({
        startDate: allDates[index],
        endDate: allDates[index + length],
        home,
        updatedAt: new Date(order).toISOString(),
      }),
    );
    const patterns = [createPattern({ kind: "custom", cycle, startDate: allDates[startIndex] })];
    return { schedule: createSchedule({ patterns, overrides }), expectedHomes };
  });

it("getHomeForDate equals a day-by-day walk", () => {
  fc.assert(
    fc.property(walkedScheduleArbitrary, ({ schedule, expectedHomes }) => {
      expect(listHomes(schedule)).toEqual(trimEnds(expectedHomes));
    }),
  );
});

it("listScheduleDays equals a day-by-day walk", () => {
  fc.assert(
    fc.property(walkedScheduleArbitrary, ({ schedule, expectedHomes }) => {
      expect(listScheduleDays(schedule, allDates[0], allDates.length).map((day) => day.home)).toEqual(expectedHomes);
    }),
  );
});

it("findNextSwitch equals a day-by-day walk", () => {
  fc.assert(
    fc.property(walkedScheduleArbitrary, dateIndexArbitrary, ({ schedule, expectedHomes }, index) => {
      const expectedDays = expectedHomes.slice(index, index + 366).findIndex((home) => home !== expectedHomes[index]);

      expect(findNextSwitch(schedule, allDates[index])?.daysUntilSwitch ?? -1).toBe(expectedDays);
    }),
  );
});

it("monthly weekends equal the anchor dates of rrule", () => {
  const fieldsArbitrary = fc.record({
    anchorWeekday: fc.constantFrom(5, 6),
    weekendOrdinals: fc.subarray([1, 2, 3, 4, 5], { minLength: 1 }),
    weekendWeekdays: fc.subarray([4, 5, 6, 7]),
    recurringWeekdays: fc.subarray([1, 2, 3, 4]),
  });

  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      const byweekday = fields.weekendOrdinals.map((ordinal) => new Weekday(fields.anchorWeekday - 1, ordinal));
      const weekendDates = listRuleDates({ freq: RRule.MONTHLY, byweekday }).flatMap((anchorDate) =>
        fields.weekendWeekdays.map(
          (weekday) => allDates[allDates.indexOf(anchorDate) + weekday - fields.anchorWeekday],
        ),
      );
      const recurringDates = fields.recurringWeekdays.flatMap((weekday) =>
        listRuleDates({ freq: RRule.WEEKLY, byweekday: weekday - 1 }),
      );
      const datesAtB = new Set([...weekendDates, ...recurringDates]);
      const patterns = [createPattern({ kind: "monthly_weekends", weekendHome: "B", ...fields })];

      expect(listHomes(createSchedule({ patterns }))).toEqual(
        trimEnds(allDates).map((date) => (datesAtB.has(date) ? "B" : "A")),
      );
    }),
  );
});

it("even and odd weeks equal cycles laid out from the ISO week numbers of date-fns", () => {
  const fieldsArbitrary = fc.record({
    evenWeekCycle: weekCycleArbitrary,
    oddWeekCycle: weekCycleArbitrary,
    startOffsetDays: fc.integer({ min: -6, max: 6 }),
  });
  const mondays = listRuleDates({ freq: RRule.WEEKLY, byweekday: RRule.MO }).slice(1, -2);

  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      const expectedHomes = allDates.map(() => null);
      for (const monday of mondays) {
        const cycle = getISOWeek(parseISO(monday)) % 2 === 0 ? fields.evenWeekCycle : fields.oddWeekCycle;
        expectedHomes.splice(allDates.indexOf(monday) + fields.startOffsetDays, 7, ...cycle);
      }
      const patterns = [createPattern({ kind: "week_parity", ...fields })];

      expect(listHomes(createSchedule({ patterns }))).toEqual(trimEnds(expectedHomes));
    }),
  );
});

it("nth-weekday holidays equal the yearly dates of rrule", () => {
  const anchorArbitrary = fc.record({
    month: fc.integer({ min: 1, max: 12 }),
    weekday: fc.integer({ min: 1, max: 7 }),
    ordinal: fc.constantFrom(1, 2, 3, 4, -1),
  });

  fc.assert(
    fc.property(anchorArbitrary, fc.integer({ min: 1, max: 20 }), (anchor, nightCount) => {
      const expectedHomes = allDates.map(() => "A");
      const byweekday = new Weekday(anchor.weekday - 1, anchor.ordinal);
      for (const date of listRuleDates({ freq: RRule.YEARLY, bymonth: anchor.month, byweekday })) {
        expectedHomes.fill("B", allDates.indexOf(date), allDates.indexOf(date) + nightCount);
      }
      const holidayRules = [createHolidayRule({ anchor: { kind: "nth_weekday", ...anchor }, nightCount })];

      expect(listHomes(createSchedule({ patterns: [createPattern({ cycle: ["A"] })], holidayRules }))).toEqual(
        trimEnds(expectedHomes),
      );
    }),
  );
});
