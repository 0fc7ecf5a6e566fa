import { renderParentScreen } from "@test/passParentalGate";
import { pressControl } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
import { createEvent, createHolidayRule, createOverride } from "@two-skies/core/test";

const createRecords = (createRecord, length) => Array.from({ length }, (_, index) => createRecord({ id: `${index}` }));

it.each([
  ["/parent/overrides", "1,000", { overrides: createRecords(createOverride, 1000) }],
  ["/parent/holidays", "100", { holidayRules: createRecords(createHolidayRule, 100) }],
  ["/parent/events", "2,000", { events: createRecords(createEvent, 2000) }],
])("refuses to add to %s at %s records", async (path, limitText, calendar) => {
  await renderParentScreen(path, { calendar });

  await pressControl(/^Add /);

  expect(screen.getByText(`There is room for ${limitText} entries`, { exact: false })).toBeOnTheScreen();
});

it("adds to a list that is one record below its limit", async () => {
  await renderParentScreen("/parent/holidays", { calendar: { holidayRules: createRecords(createHolidayRule, 99) } });

  await pressControl("Add holiday");

  expect(screen.getByText("Choose a holiday")).toBeOnTheScreen();
});
