import { isSwitchPending, type ScheduleDay } from "../schedule/scheduleDays";
import type { TimeOfDay } from "../schemas/primitives";

/** The switch day to pack for: today until its switch time, otherwise tomorrow. Null if neither applies. */
export function findPackingDay(today: ScheduleDay, tomorrow: ScheduleDay, time: TimeOfDay): ScheduleDay | null {
  if (isSwitchPending(today, time)) return today;
  return tomorrow.switchTime === null ? null : tomorrow;
}
