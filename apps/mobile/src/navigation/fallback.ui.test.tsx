import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

it("shows the not-found screen for an unknown link", async () => {
  await renderApp({ path: "/no-such-screen" });

  expect(screen.getByText("Nothing here")).toBeOnTheScreen();
});
