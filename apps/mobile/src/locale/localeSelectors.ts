import { createSelector } from "@reduxjs/toolkit";
import type { IsoWeekday, Language } from "@two-skies/core";
import { selectToday } from "@/clock/clockSlice";
import type { DeviceLocale } from "@/services/deviceServices";
import { selectSettings } from "@/settings/settingsSlice";
import type { RootState } from "@/store/types";
import { createDateFormatter } from "./createDateFormatter";
import { findDeviceLanguage, getLanguageTag } from "./languageTags";

export const selectDeviceLocale = (state: RootState): DeviceLocale => state.session.deviceLocale;

export const selectLanguage = (state: RootState): Language =>
  selectSettings(state).language ?? findDeviceLanguage(selectDeviceLocale(state).languageTags);

export const selectLanguageTag = (state: RootState): string =>
  getLanguageTag(selectLanguage(state), selectDeviceLocale(state).languageTags);

export const selectFirstDayOfWeek = (state: RootState): IsoWeekday =>
  selectSettings(state).firstDayOfWeek ?? selectDeviceLocale(state).firstDayOfWeek;

export const selectDateFormatter = createSelector(
  [selectLanguageTag, (state: RootState) => selectDeviceLocale(state).uses24HourClock, selectToday],
  createDateFormatter,
);
