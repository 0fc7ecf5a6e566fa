import { createFakeNotifier } from "@test/fakes/createFakeNotifier";
import { renderParentScreen } from "@test/passParentalGate";
import { readStoredData } from "@test/readStoredData";
import { fillField, pressControl } from "@test/renderApp";
import { selectOption } from "@test/selectOption";
import { screen } from "@testing-library/react-native";
import { calendarDataSchema } from "@two-skies/core";
import { createEvent } from "@two-skies/core/test";

const readEvents = (services) => calendarDataSchema.parse(readStoredData(services).calendar).events;

async function listEventReminderTimes({ notifier }) {
  const notifications = await notifier.listScheduled();
  return notifications.filter(({ id }) => id.startsWith("event-")).map(({ at }) => new Date(at).toISOString());
}

describe("adding", () => {
  async function enterEvent(permissionStatus = "granted") {
    const notifier = createFakeNotifier(permissionStatus);
    const services = await renderParentScreen("/parent/events", { services: { notifier } });
    await pressControl("Add event");
    await fillField("Title", "Dinner with Dad");
    await fillField("Date", "2027-01-21");
    return services;
  }

  it("saves every field", async () => {
    const services = await enterEvent();

    await pressControl("Time, All day");
    await fillField("Time", "18:00");
    await selectOption("Repeat", "Every two weeks");
    await pressControl("End date, No end");
    await fillField("End date", "2027-06-24");
    await selectOption("Reminder", "1 hour before");
    await pressControl("Dinner", "radio");
    await pressControl("Save event");

    expect(readEvents(services)).toMatchObject([
      {
        title: "Dinner with Dad",
        date: "2027-01-21",
        time: "18:00",
        icon: "dinner",
        remindMinutesBefore: 60,
        recurrence: { frequency: "biweekly", endDate: "2027-06-24", skippedDates: [] },
      },
    ]);
  });

  it("schedules the reminder of an untimed event at the time that its option names", async () => {
    const services = await enterEvent();

    await selectOption("Reminder", /^1 day before at 6:00\sPM/);
    await pressControl("Save event");

    expect(await listEventReminderTimes(services)).toEqual(["2027-01-20T23:00:00.000Z"]);
  });

  it("lets the parent allow notifications in the form", async () => {
    const services = await enterEvent("undetermined");

    await selectOption("Reminder", /^That day at 9:00/);
    await pressControl(/^Allow/);
    await pressControl("Save event");

    expect(await listEventReminderTimes(services)).toEqual(["2027-01-21T14:00:00.000Z"]);
  });

  it("says that a reminder cannot arrive while notifications are denied", async () => {
    await enterEvent("denied");

    await selectOption("Reminder", /^That day at 9:00/);

    expect(screen.getByText(/reminders are off in phone settings/i)).toBeOnTheScreen();
  });

  it("warns about a reminder whose time has passed", async () => {
    await enterEvent();

    await selectOption("Reminder", /^7 days before/);

    expect(screen.getByText("The time for this reminder has already passed.")).toBeOnTheScreen();
  });
});

describe("a weekly event", () => {
  async function openDinner(skippedDates = []) {
    const recurrence = { frequency: "weekly", endDate: "2027-12-30", skippedDates };
    const events = [createEvent({ title: "Dinner", date: "2027-01-07", remindMinutesBefore: 0, recurrence })];
    const services = await renderParentScreen("/parent/events", { calendar: { events } });
    await pressControl(/^Dinner/);
    return services;
  }

  it("skips an occurrence months ahead", async () => {
    const services = await openDinner();

    await pressControl("Skip dates, None");
    await pressControl("Later dates");
    await pressControl("Skip Thu, Jun 17", "checkbox");
    await pressControl("Done");
    await pressControl("Save event");

    expect(readEvents(services)[0].recurrence.skippedDates).toEqual(["2027-06-17"]);
  });

  it("lists a restored occurrence as the next one", async () => {
    await openDinner(["2027-01-21"]);

    await pressControl("Skip dates, Jan 21");
    await pressControl("Skip Thu, Jan 21", "checkbox");
    await pressControl("Done");
    await pressControl("Save event");

    expect(screen.getByRole("button", { name: /^Dinner, Thu, Jan 21/ })).toBeOnTheScreen();
  });

  it("refuses an end date before the first date", async () => {
    await openDinner();

    await fillField("End date", "2027-01-06");
    await pressControl("Save event");

    expect(screen.getByText("That is before the first date.")).toBeOnTheScreen();
  });

  it("loses its reminders when it is deleted", async () => {
    const services = await openDinner();
    expect(await listEventReminderTimes(services)).toContain("2027-01-21T14:00:00.000Z");

    await pressControl("Delete event");
    await pressControl("Delete");

    expect(await listEventReminderTimes(services)).toEqual([]);
  });
});
