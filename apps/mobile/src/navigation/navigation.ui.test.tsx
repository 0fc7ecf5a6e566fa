import { renderParentScreen } from "@test/passParentalGate";
import { pressControl, renderApp } from "@test/renderApp";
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
