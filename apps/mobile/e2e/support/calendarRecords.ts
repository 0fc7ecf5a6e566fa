import { createProfile, LONG_NAMES } from "@test/scenario";
import { EVENT_ICON_IDS, type CalendarData } from "@two-skies/core";
import { createEvent, createHolidayRule, createOverride } from "@two-skies/core/test";

/** An ordinary January 2027. */
export const TYPICAL_MONTH: Partial<CalendarData> = {
  overrides: [createOverride({ startDate: "2027-01-30", endDate: "2027-01-31" })],
  holidayRules: [createHolidayRule()],
  events: [
    createEvent({
      date: "2027-01-08",
      time: "18:00",
      icon: "swim",
      recurrence: { frequency: "weekly", skippedDates: [] },
    }),
    createEvent({ id: "event-2", date: "2027-01-26", title: "Noah’s birthday party", icon: "birthday" }),
  ],
  moodEntries: [{ date: "2027-01-08", mood: "happy", loggedAt: "2027-01-08T20:00:00.000Z" }],
};

/** Texts of the maximum length, and eight events on the switch day 2027-01-30, in a month of six rows. */
export const MAXIMUM_CONTENT_MONTH: Partial<CalendarData> = {
  profile: createProfile({ ...LONG_NAMES, backgroundId: "stars" }),
  overrides: [
    createOverride({
      startDate: "2027-01-30",
      endDate: "2027-01-31",
      label: "Winter weekend with Grandma and Grandpa!",
    }),
  ],
  events: EVENT_ICON_IDS.slice(0, 8).map((icon, index) =>
    createEvent({
      id: `event-${index}`,
      date: "2027-01-30",
      time: `${10 + index}:30`,
      icon,
      title: "Rehearsal for the winter concert in the big school gymnasium",
    }),
  ),
};
