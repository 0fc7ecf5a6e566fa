import type { TFunction } from "i18next";
import type { HomeNames } from "@/profile/profileSelectors";
import type { TodayStatus } from "./todaySelectors";

/** "3 sleeps until …", "Then 2 sleeps until …" or "Staying at …". */
export function describeCountdown(t: TFunction, status: TodayStatus, homeNames: HomeNames): string {
  const { day, nextSwitch, pendingSwitchTime } = status;
  if (nextSwitch === null) return t("today.staying", { home: homeNames[day.home] });
  const values = { count: nextSwitch.daysUntilSwitch, home: homeNames[nextSwitch.home] };
  return t(pendingSwitchTime === null ? "today.sleepsUntil" : "today.thenSleepsUntil", values);
}
