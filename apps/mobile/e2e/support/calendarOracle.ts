import { expect, type Page } from "@playwright/test";
import { clickControl } from "./setupSteps";

/** Describes a schedule without the app's code. Each date is a UTC midnight. */
type Oracle = {
  getHomeName: (date: Date) => string;
  /** The parts of the label after the switch, such as a holiday. */
  listNotes?: (date: Date) => string[];
};

export const MILLISECONDS_PER_DAY = 86_400_000;

const dayFormat = new Intl.DateTimeFormat("en-US", { timeZone: "UTC", weekday: "long", month: "long", day: "numeric" });
const monthFormat = new Intl.DateTimeFormat("en-US", { timeZone: "UTC", month: "long", year: "numeric" });

export function addUtcDays(date: Date, dayCount: number) {
  return new Date(date.getTime() + dayCount * MILLISECONDS_PER_DAY);
}

function getExpectedLabel(date: Date, { getHomeName, listNotes = () => [] }: Oracle) {
  const switchParts = getHomeName(date) === getHomeName(addUtcDays(date, -1)) ? [] : ["switch day"];
  return [dayFormat.format(date), getHomeName(date), ...switchParts, ...listNotes(date)].join(", ");
}

/** Opens the calendar from Today and checks each day's label in `currentMonth` ("2027-01") and the 24 months after it. */
export async function expectCalendarToMatch(page: Page, currentMonth: string, oracle: Oracle) {
  await clickControl(page, "Calendar");

  for (let monthOffset = 0; monthOffset <= 24; monthOffset++) {
    const monthStart = new Date(`${currentMonth}-01`);
    monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset);
    const title = monthFormat.format(monthStart);
    const expectedLabels = Array.from({ length: 31 }, (_, index) => addUtcDays(monthStart, index))
      .filter((date) => date.getUTCMonth() === monthStart.getUTCMonth())
      .map((date) => getExpectedLabel(date, oracle));

    if (monthOffset > 0) await clickControl(page, "Next month");
    await page.getByRole("heading", { name: title }).waitFor();
    const labels = await page
      .getByRole("button", { name: /^\w+day, \w+ \d+, / })
      .evaluateAll((cells) => cells.map((cell) => cell.getAttribute("aria-label")));

    expect(labels, title).toEqual(expectedLabels);
  }
}
