import { pressControl, relaunchApp, renderApp } from "@test/renderApp";
import { render, screen } from "@testing-library/react-native";
import { BackgroundScene } from "@two-skies/artwork";
import { StatusBar } from "react-native";

// One test reads the size of the native canvas.
jest.unmock("react-native-svg");

async function selectSpace() {
  const services = await renderApp({ path: "/backgrounds" });
  await pressControl("Space", "radio");
  return services;
}

it("offers ten backgrounds", async () => {
  await renderApp({ path: "/backgrounds" });

  expect(screen.getAllByRole("radio")).toHaveLength(10);
});

it("marks the tapped background", async () => {
  await selectSpace();

  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Space");
});

it("applies the tapped background at once", async () => {
  await selectSpace();

  expect(screen.getByTestId("background-space")).toBeOnTheScreen();
});

it("uses a light status bar on a dark background", async () => {
  await selectSpace();

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe("light-content");
});

it("covers a window whose size is not a whole number of points", () => {
  render(<BackgroundScene backgroundId="clouds" width={411.43} height={914.29} horizonY={400} />);

  expect(screen.root).toHaveStyle({ width: 412, height: 915 });
});

it("shows the background on Today after a relaunch", async () => {
  await relaunchApp(await selectSpace());

  expect(screen.getByTestId("background-space")).toBeOnTheScreen();
});
