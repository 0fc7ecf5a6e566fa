import { addDays, listDates, STICKER_PACKS, type CalendarData } from "@two-skies/core";
import { getExpectedHome, isSwitchDay } from "./scheduleModel";

/** What the family has entered and earned, in the simplest form that predicts the app's answers. */
export function createCalendarModel() {
  return {
    profile: null,
    patterns: [],
    overrides: [],
    holidays: [],
    events: [],
    packing: { items: [], switchDate: null, checkedItemIds: [] },
    moodsByDate: {},
    stickerIdsByDate: {},
    unlockedPackIds: ["forest"],
    settings: {
      switchReminderOn: true,
      switchReminderTime: "19:00",
      firstDayOfWeek: null,
      language: null,
      deviceHome: null,
    },
  };
}

export const removeById = (records, id: string) => records.filter((record) => record.id !== id);

/** The effect of having the app open on `today`. The fake random source always picks the first candidate sticker. */
export function awardStickers(calendar, today: string) {
  const streakLength = countStreakDays(calendar, today);
  const packs = STICKER_PACKS.filter(
    ({ id, unlockStreak }) => calendar.unlockedPackIds.includes(id) || unlockStreak <= streakLength,
  );
  const stickerIds = packs.flatMap((pack) => pack.stickerIds);
  const earnedIds = Object.values(calendar.stickerIdsByDate);
  calendar.unlockedPackIds = packs.map(({ id }) => id);
  calendar.stickerIdsByDate[today] ??= stickerIds.find((id) => !earnedIds.includes(id)) ?? stickerIds[0];
}

function countStreakDays(calendar, today: string) {
  const { deviceHome } = calendar.settings;
  const isExcused = (date) =>
    date === today || (deviceHome && (getExpectedHome(calendar, date) !== deviceHome || isSwitchDay(calendar, date)));
  const [firstDate = today] = Object.keys(calendar.moodsByDate).sort();
  let dayCount = 0;
  for (let date = today; date >= firstDate; date = addDays(date, -1)) {
    if (date in calendar.moodsByDate) dayCount++;
    else if (!isExcused(date)) break;
  }
  return dayCount;
}

/** One line of text per record, to compare with `describeData`. */
export function describeModel(calendar) {
  const listCycleHomes = (pattern) =>
    listDates(pattern.startDate, pattern.cycle.length).map((date) =>
      getExpectedHome({ patterns: [pattern], overrides: [], holidays: [] }, date),
    );
  return describeRecords({
    ...calendar,
    patterns: calendar.patterns.map((pattern) => ({ ...pattern, cycle: listCycleHomes(pattern) })),
    moods: Object.entries(calendar.moodsByDate).sort(),
    checkIns: Object.entries(calendar.stickerIdsByDate).sort(),
  });
}

export function describeData(data: CalendarData) {
  return describeRecords({
    ...data,
    holidays: data.holidayRules.map((rule) => ({ ...rule, ...rule.anchor })),
    events: data.events.map((event) => ({ ...event, ...event.recurrence })),
    moods: data.moodEntries.map(({ date, mood }) => [date, mood]),
    checkIns: data.stickers.checkIns.map(({ date, stickerId }) => [date, stickerId]),
    unlockedPackIds: data.stickers.unlockedPackIds,
  });
}

function describeRecords(records) {
  const describeEach = (list, fields) => list.map((record) => JSON.stringify(record, fields)).sort();
  return [
    JSON.stringify(records.profile, ["childName", "homeAName", "homeBName", "backgroundId", "muted"]),
    ...describeEach(records.patterns, ["startDate", "cycle", "switchTime"]),
    ...describeEach(records.overrides, ["id", "startDate", "endDate", "home", "label"]),
    ...describeEach(records.holidays, ["id", "month", "day", "nightCount", "evenYearHome", "oddYearHome"]),
    ...describeEach(records.events, ["id", "title", "date", "time", "remindMinutesBefore", "frequency", "endDate"]),
    ...records.moods.map((entry) => `mood ${entry}`),
    ...records.checkIns.map((entry) => `check-in ${entry}`),
    `unlocked packs ${records.unlockedPackIds}`,
    JSON.stringify(records.packing),
    JSON.stringify(records.settings),
  ].join("\n");
}
