import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { resolve } from "node:path";
import { AppProviders } from "@/AppProviders";
import { createFakeServices, type FakeServices, type FakeServicesOptions } from "./fakes/createFakeServices";
import { FakeDateTimeInput } from "./fakes/FakeDateTimeInput";

const ROUTE_DIRECTORY = resolve(__dirname, "../app");

/** Launches the app with its real router and store, and returns the fake device. */
export async function renderApp(options: FakeServicesOptions & { path?: string } = {}) {
  const services = createFakeServices(options);
  await launchApp(services, options.path);
  return services;
}

/** Ends the process, with every pending timer, and launches again on the same device. */
export async function relaunchApp(services: FakeServices, path?: string) {
  screen.unmount();
  // clearAllTimers also rewinds the fake time.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  await launchApp(services, path);
}

async function launchApp(fakeServices: FakeServices, path = "/") {
  const services = { DateTimeInput: FakeDateTimeInput, ...fakeServices };
  const Wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  renderRouter(ROUTE_DIRECTORY, { initialUrl: path, wrapper: Wrapper });
  await advanceTime();
}

/** Advances the fake timers and lets the listeners and React finish. */
export async function advanceTime(durationMs = 5) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Types into a text field, or picks a date or a time. */
export async function fillField(label: string | RegExp, value: string) {
  fireEvent.changeText(screen.getByLabelText(label), value);
  await advanceTime();
}

/** Sends the app to the background and brings it back, at `localTime` if given. */
export async function resumeApp(services: FakeServices, localTime?: string) {
  await act(async () => services.lifecycle.setForeground(false));
  if (localTime) services.clock.setLocalTime(localTime);
  await act(async () => services.lifecycle.setForeground(true));
  await advanceTime();
}
