// The real components parse the props of several hundred shapes for every screen, which is a third of a test's time.
// artwork.ui.test.tsx and the browser tests use the real library.
jest.mock("react-native-svg", () => {
  const elementNames = ["Circle", "Defs", "Ellipse", "G", "LinearGradient", "Path", "Rect", "Stop", "Svg", "Use"];
  return Object.fromEntries(elementNames.map((name) => [name, name]));
});

jest.mock("react-native-reanimated", () => jest.requireActual("./fakes/fakeReanimated"));
// expo-router's testing library replaces the module above with this one.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("./fakes/fakeReanimated"));
