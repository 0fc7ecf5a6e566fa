import { createFakeNotifier } from "@test/fakes/createFakeNotifier";
import { renderParentScreen } from "@test/passParentalGate";
import { fillField, pressControl, resumeApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

function renderNotifications(status = "granted") {
  return renderParentScreen("/parent/notifications", { services: { notifier: createFakeNotifier(status) } });
}

it("lists the pending reminders", async () => {
  await renderNotifications();

  expect(screen.getByText("Sun, Jan 17 at 7:00 PM")).toBeOnTheScreen();
});

it("lists all 50 on request", async () => {
  await renderNotifications();

  await pressControl("Show all 50");

  expect(screen.getAllByText(/^Switch on /)).toHaveLength(50);
});

it("moves the reminders to a new time", async () => {
  await renderNotifications();

  await fillField("Reminder time", "20:15");

  expect(screen.getByText("Sun, Jan 17 at 8:15 PM")).toBeOnTheScreen();
});

it("cancels the switch reminders when they are turned off", async () => {
  const { notifier } = await renderNotifications();

  await pressControl("Switch reminder", "switch");

  expect(await notifier.listScheduled()).toEqual([]);
});

it("schedules the reminders once permission is given", async () => {
  await renderNotifications("undetermined");

  await pressControl("Allow reminders");

  expect(screen.getByText("Switch on Monday, January 18")).toBeOnTheScreen();
});

it("opens the device's settings after a denial", async () => {
  const { notifier } = await renderNotifications("denied");

  await pressControl("Open phone settings");

  expect(notifier.settingsOpenCount).toBe(1);
});

it("reads the permission again on return from the device's settings", async () => {
  const services = await renderNotifications("denied");

  services.notifier.status = "granted";
  await resumeApp(services);

  expect(screen.getByText("Notifications are allowed")).toBeOnTheScreen();
});
