import {
  addDays,
  EMPTY_CALENDAR_DATA,
  getStartOfWeek,
  LIMITS,
  listDates,
  MOODS,
  STICKER_PACKS,
  type CalendarData,
  type CalendarEvent,
  type Home,
  type IsoDate,
  type Override,
  type StickerCollection,
  type Timestamp,
} from "@two-skies/core";
import { SAMPLE_DAY_COUNTS } from "./sampleSizes";

const FUTURE_DAY_COUNT = 30;

const EVENT_TEMPLATES = [
  { title: "Swim lesson", icon: "swim", time: "18:00", remindMinutesBefore: 60 },
  { title: "Soccer practice", icon: "sport", time: "16:30" },
  { title: "Call with Grandma", icon: "call", time: "19:00" },
  { title: "Noah’s birthday party", icon: "birthday", time: "14:00", remindMinutesBefore: 1440 },
  { title: "Library day", icon: "library" },
] as const;

const OVERRIDE_LABELS = ["Ski weekend", "Swapped nights", "Visiting cousins"];

type Options = { today: IsoDate; dayCount: number };

/** A family that has used the app on each of the `dayCount` days before `today`. 15 years reach the record limits. */
export function createSampleData({ today, dayCount }: Options): CalendarData {
  const firstDate = addDays(today, -dayCount);
  const pastDates = listDates(firstDate, dayCount);

  function spreadDates(limit: number): IsoDate[] {
    const spanDays = dayCount + FUTURE_DAY_COUNT;
    const count = Math.round((limit * spanDays) / (SAMPLE_DAY_COUNTS["15-years"] + FUTURE_DAY_COUNT));
    return Array.from({ length: count }, (_, index) => addDays(firstDate, Math.floor((index * spanDays) / count)));
  }

  return {
    ...EMPTY_CALENDAR_DATA,
    profile: {
      id: createId(1, 0),
      childName: "Mia",
      homeAName: "Mom’s house",
      homeBName: "Dad’s house",
      backgroundId: "clouds",
      muted: false,
      createdAt: toNoonTimestamp(firstDate),
    },
    patterns: [
      {
        id: createId(2, 0),
        kind: "p223",
        cycle: [..."AABBAAABBAABBB"] as Home[],
        startDate: getStartOfWeek(firstDate, 1),
        switchTime: "17:00",
        updatedAt: toNoonTimestamp(firstDate),
      },
    ],
    overrides: dayCount === 0 ? [] : spreadDates(LIMITS.overrideCount).map(createOverride),
    events: spreadDates(LIMITS.eventCount).map(createEvent),
    moodEntries: pastDates.map((date, index) => ({
      date,
      mood: pickCyclic(MOODS, index),
      loggedAt: toNoonTimestamp(date),
    })),
    stickers: createStickerCollection(pastDates),
    packing: {
      ...EMPTY_CALENDAR_DATA.packing,
      items: (["teddy", "schoolBag", "toothbrush", "pajamas", "book"] as const).map((icon, index) => ({
        id: createId(5, index),
        icon,
      })),
    },
  };
}

function createOverride(date: IsoDate, index: number): Override {
  return {
    id: createId(3, index),
    startDate: date,
    endDate: addDays(date, index % 2),
    home: index % 3 === 0 ? "A" : "B",
    label: pickCyclic(OVERRIDE_LABELS, index),
    updatedAt: toNoonTimestamp(addDays(date, -FUTURE_DAY_COUNT)),
  };
}

function createEvent(date: IsoDate, index: number): CalendarEvent {
  return {
    id: createId(4, index),
    date,
    ...pickCyclic(EVENT_TEMPLATES, index),
    updatedAt: toNoonTimestamp(addDays(date, -FUTURE_DAY_COUNT)),
  };
}

function createStickerCollection(dates: IsoDate[]): StickerCollection {
  const unlockedPacks = STICKER_PACKS.filter((pack) => pack.unlockStreak <= dates.length);
  const stickerIds = unlockedPacks.flatMap((pack) => pack.stickerIds);
  const checkIns = dates.map((date, index) => ({ date, stickerId: pickCyclic(stickerIds, index) }));
  return {
    checkIns,
    earnedStickers: checkIns
      .slice(0, stickerIds.length)
      .map(({ date, stickerId }) => ({ stickerId, earnedAt: toNoonTimestamp(date) })),
    unlockedPackIds: unlockedPacks.map((pack) => pack.id),
  };
}

/** Has the length of a real UUID, so that sample data has the size of real data. */
function createId(recordType: number, index: number): string {
  return `0000000${recordType}-0000-4000-8000-${String(index).padStart(12, "0")}`;
}

function toNoonTimestamp(date: IsoDate): Timestamp {
  return `${date}T12:00:00.000Z`;
}

function pickCyclic<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}
