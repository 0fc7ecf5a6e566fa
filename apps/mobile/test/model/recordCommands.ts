import { addDays, BACKGROUND_IDS, HOMES, LANGUAGES, MOODS, PACKING_ICON_IDS } from "@two-skies/core";
import fc from "fast-check";
import { eventDeleted } from "@/events/eventsSlice";
import { saveEvent } from "@/events/saveEvent";
import { logMood } from "@/mood/moodEntriesSlice";
import { packingItemDeleted, packingItemSaved } from "@/packing/packingSlice";
import { toggleChecklistItem } from "@/packing/toggleChecklistItem";
import { backgroundSelected, muteToggled } from "@/profile/profileSlice";
import { settingsChanged } from "@/settings/settingsSlice";
import { removeById } from "./calendarModel";
import { isCalendarOpen, type Command, type Run } from "./Command";
import { findPattern, isSwitchDay } from "./scheduleModel";

function findPackingDate({ model: { calendar }, device }: Run) {
  const [today, time] = device.getLocalTime().split("T");
  const tomorrow = addDays(today, 1);
  const dates = time < findPattern(calendar.patterns, today).switchTime ? [today, tomorrow] : [tomorrow];
  return dates.find((date) => isSwitchDay(calendar, date));
}

export const recordCommands: Record<string, Command> = {
  logMood: {
    weight: 25,
    inputs: { mood: fc.constantFrom(...MOODS) },
    isEnabled: isCalendarOpen,
    execute({ model, device }, { mood }) {
      device.dispatch(logMood(mood));
      model.calendar.moodsByDate[device.getToday()] = mood;
    },
  },
  saveEvent: {
    weight: 6,
    inputs: {
      // Each event has an hour of its own, so no two reminders tie at the limit of pending reminders.
      hour: fc.integer({ min: 9, max: 16 }),
      dayOffset: fc.nat(40),
      remindMinutesBefore: fc.constantFrom(undefined, 0, 1440, 10_080),
      isWeekly: fc.boolean(),
    },
    isEnabled: isCalendarOpen,
    execute({ model: { calendar }, device }, { hour, dayOffset, remindMinutesBefore, isWeekly }) {
      const date = addDays(device.getToday(), dayOffset);
      const time = hour === 9 ? undefined : `${hour}:00`;
      const recurrence = isWeekly && { frequency: "weekly", endDate: addDays(date, 90) };
      const event = { id: `event-${hour}`, title: "Swim lesson", date, time, remindMinutesBefore, ...recurrence };
      device.dispatch(saveEvent({ ...event, skippedDates: [] }));
      calendar.events = [event, ...removeById(calendar.events, event.id)];
    },
  },
  deleteNewestEvent: {
    weight: 1,
    isEnabled: (run) => isCalendarOpen(run) && run.model.calendar.events.length > 0,
    execute: ({ model, device }) => void device.dispatch(eventDeleted(model.calendar.events.shift().id)),
  },
  addPackingItem: {
    weight: 2,
    inputs: { id: fc.uuid(), icon: fc.constantFrom(...PACKING_ICON_IDS) },
    isEnabled: isCalendarOpen,
    execute({ model, device }, { id, icon }) {
      device.dispatch(packingItemSaved({ id, icon }));
      model.calendar.packing.items.push({ id, icon });
    },
  },
  deleteFirstPackingItem: {
    weight: 2,
    isEnabled: (run) => isCalendarOpen(run) && run.model.calendar.packing.items.length > 1,
    execute({ model, device }) {
      device.dispatch(packingItemDeleted(model.calendar.packing.items.shift().id));
      model.calendar.packing.checkedItemIds = [];
    },
  },
  toggleFirstPackingItem: {
    weight: 4,
    isEnabled: (run) =>
      isCalendarOpen(run) && run.model.calendar.packing.items.length > 0 && findPackingDate(run) !== undefined,
    execute(run) {
      const { packing } = run.model.calendar;
      const [{ id }] = packing.items;
      run.device.dispatch(toggleChecklistItem(id));
      const switchDate = findPackingDate(run);
      const wasChecked = packing.switchDate === switchDate && packing.checkedItemIds.includes(id);
      Object.assign(packing, { switchDate, checkedItemIds: wasChecked ? [] : [id] });
    },
  },
  changeSetting: {
    weight: 4,
    inputs: {
      change: fc.oneof(
        fc.record({ switchReminderOn: fc.constantFrom(true, true, false) }),
        fc.record({ switchReminderTime: fc.constantFrom("07:00", "19:00", "21:00") }),
        fc.record({ language: fc.constantFrom(null, ...LANGUAGES) }),
        fc.record({ deviceHome: fc.constantFrom(null, ...HOMES) }),
      ),
    },
    isEnabled: isCalendarOpen,
    execute({ model, device }, { change }) {
      device.dispatch(settingsChanged(change));
      Object.assign(model.calendar.settings, change);
    },
  },
  toggleMute: {
    weight: 1,
    isEnabled: isCalendarOpen,
    execute({ model, device }) {
      device.dispatch(muteToggled());
      model.calendar.profile.muted = !model.calendar.profile.muted;
    },
  },
  selectBackground: {
    weight: 1,
    inputs: { backgroundId: fc.constantFrom(...BACKGROUND_IDS) },
    isEnabled: isCalendarOpen,
    execute({ model, device }, { backgroundId }) {
      device.dispatch(backgroundSelected(backgroundId));
      model.calendar.profile.backgroundId = backgroundId;
    },
  },
};
