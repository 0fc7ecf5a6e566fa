import { render, screen } from "@testing-library/react-native";
import { EventIcon, PackingIcon, Sticker } from "@two-skies/artwork";
import { EVENT_ICON_IDS, PACKING_ICON_IDS, STICKER_IDS } from "@two-skies/core";
import { renderApp } from "./renderApp";

// The native components report a color, transform or reference that they cannot parse on the console.
jest.unmock("react-native-svg");

const logProblem = jest.fn();

beforeEach(() => {
  logProblem.mockClear();
  jest.spyOn(console, "warn").mockImplementation(logProblem);
  jest.spyOn(console, "error").mockImplementation(logProblem);
});

function expectValidNativeShapes() {
  expect(screen.UNSAFE_queryAllByType("RNSVGPath").length).toBeGreaterThan(0);
  expect(logProblem).not.toHaveBeenCalled();
}

it.each([
  ["sticker", STICKER_IDS.map((id) => <Sticker key={id} stickerId={id} size={80} />)],
  ["event icon", EVENT_ICON_IDS.map((id) => <EventIcon key={id} iconId={id} size={80} />)],
  ["packing icon", PACKING_ICON_IDS.map((id) => <PackingIcon key={id} iconId={id} size={80} />)],
])("draws every %s with valid native shapes", (_name, drawings) => {
  render(<>{drawings}</>);

  expectValidNativeShapes();
});

it.each(["/", "/calendar", "/mood", "/backgrounds"])("draws %s with valid native shapes", async (path) => {
  await renderApp({ path });

  expectValidNativeShapes();
});
