import { renderParentScreen } from "@test/passParentalGate";
import { advanceTime, pressControl, renderApp, resumeApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

afterEach(() => jest.restoreAllMocks());

it("leads from an unknown link back to Today", async () => {
  await renderApp({ path: "/no-such-screen" });

  await pressControl("Today");

  expect(screen.getByText("3 sleeps until Dad's house")).toBeOnTheScreen();
});

describe("a screen that throws", () => {
  const error = new Error("render failed");

  async function renderFailingScreen() {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const crashReporter = { start() {}, stop() {}, captureError: jest.fn() };
    function DateTimeInput() {
      throw error;
    }
    return renderParentScreen("/parent/notifications", { services: { DateTimeInput, crashReporter } });
  }

  it("leads back to Today", async () => {
    await renderFailingScreen();

    await pressControl("Today");

    expect(screen.getByText("3 sleeps until Dad's house")).toBeOnTheScreen();
  });

  it("is passed to the crash reporter", async () => {
    const { crashReporter } = await renderFailingScreen();

    expect(crashReporter.captureError).toHaveBeenCalledWith(error);
  });
});

describe("a failed write", () => {
  async function failCheckInWrite() {
    const services = await renderApp();
    services.storage.failsToWrite = true;
    await resumeApp(services, "2027-01-16T08:00");
    return services;
  }

  it("is shown", async () => {
    await failCheckInWrite();

    expect(screen.getByText(/is not saved yet/)).toBeOnTheScreen();
  });

  it("is no longer shown after a retry succeeds", async () => {
    const { storage } = await failCheckInWrite();

    storage.failsToWrite = false;
    await advanceTime(5010);

    expect(screen.queryByText(/is not saved yet/)).toBeNull();
  });
});
