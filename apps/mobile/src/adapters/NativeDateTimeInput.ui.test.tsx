import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { renderParentScreen } from "@test/passParentalGate";
import { readStoredData } from "@test/readStoredData";
import { advanceTime, fillField, pressControl } from "@test/renderApp";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { NativeDateTimeInput } from "./NativeDateTimeInput";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const services = { DateTimeInput: NativeDateTimeInput };

/** Opens the picker of a field and has it report `timestamp`, as the native picker does. */
async function pickInstant(fieldLabel, timestamp) {
  await pressControl(fieldLabel);
  const pickerProps =
    Platform.OS === "android"
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType("DateTimePicker").props;
  act(() => pickerProps.onValueChange({}, new Date(timestamp)));
  await (Platform.OS === "android" ? advanceTime() : pressControl("Done"));
}

it.each([
  ["America/Los_Angeles", "2027-01-11T23:30-08:00"],
  ["Pacific/Auckland", "2027-01-11T00:15+13:00"],
])("stores the 11th when it is picked in %s at %s", async (timeZone, timestamp) => {
  const device = await renderParentScreen("/parent/events", { timeZone, services });
  await pressControl("Add event");
  await fillField("Title", "Swim lesson");

  await pickInstant(/^Date, /, timestamp);
  await pressControl("Save event");

  expect(readStoredData(device).calendar.events[0].date).toBe("2027-01-11");
});

it("stores a picked time as the local time", async () => {
  const device = await renderParentScreen("/parent/notifications", { timeZone: "Pacific/Auckland", services });

  await pickInstant(/^Reminder time, /, "2027-01-15T18:45+13:00");

  expect(readStoredData(device).calendar.settings.switchReminderTime).toBe("18:45");
});
