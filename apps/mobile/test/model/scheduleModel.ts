import { addDays, countDaysBetween, getDateParts } from "@two-skies/core";

// The model has no timestamps: in `overrides` and `holidays`, the entry at the lower index was saved later.

export function getExpectedHome(calendar, date: string) {
  const override = calendar.overrides.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
  if (override) return override.home;

  const { anchorDate, cycle } = findPattern(calendar.patterns, date);
  return findHolidayHome(calendar.holidays, date) ?? cycle.at(countDaysBetween(anchorDate, date) % cycle.length);
}

export function isSwitchDay(calendar, date: string) {
  return getExpectedHome(calendar, date) !== getExpectedHome(calendar, addDays(date, -1));
}

/** The switch days of the 365 days after `today`, at most `maxCount`. */
export function listSwitchDates(calendar, today: string, maxCount: number) {
  const dates = [];
  let previousHome = getExpectedHome(calendar, today);
  for (let dayOffset = 1; dayOffset <= 365 && dates.length < maxCount; dayOffset++) {
    const date = addDays(today, dayOffset);
    const home = getExpectedHome(calendar, date);
    if (home !== previousHome) dates.push(date);
    previousHome = home;
  }
  return dates;
}

/** `patterns` ascends by `startDate`. */
export function findPattern(patterns, date: string) {
  return patterns.findLast(({ startDate }) => startDate <= date) ?? patterns[0];
}

/** Adds a pattern that starts today or later. No earlier night changes. */
export function addPattern(patterns, pattern, today: string) {
  const keptPatterns = [...patterns];
  if (pattern.startDate <= patterns[0].startDate) {
    keptPatterns[0] = { ...patterns[0], startDate: pattern.startDate === today ? addDays(today, -1) : today };
  }
  return [...keptPatterns.filter(({ startDate }) => startDate !== pattern.startDate), pattern].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
}

/** The nights of a model holiday are all in one month. */
function findHolidayHome(holidays, date: string) {
  const { year, month, day } = getDateParts(date);
  const [shortest] = holidays
    .filter((holiday) => holiday.month === month && holiday.day <= day && day < holiday.day + holiday.nightCount)
    .filter((holiday) => addDays(date, holiday.day + holiday.nightCount - day) > holiday.creationDate)
    .sort((first, second) => first.nightCount - second.nightCount);
  return year % 2 === 0 ? shortest?.evenYearHome : shortest?.oddYearHome;
}
