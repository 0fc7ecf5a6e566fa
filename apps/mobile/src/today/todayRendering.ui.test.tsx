import { MINUTE_MS } from "@test/durations";
import { createFakeServices } from "@test/fakes/createFakeServices";
import { advanceTime, renderApp } from "@test/renderApp";
import { createPackingList } from "@test/todayScenarios";
import { screen } from "@testing-library/react-native";
import { BackgroundScene } from "@two-skies/artwork";
import { createEvent } from "@two-skies/core/test";
import { renderRouter } from "expo-router/testing-library";
import { Profiler } from "react";
import { View } from "react-native";
import { AppProviders } from "@/AppProviders";
import { TodayScreen } from "./TodayScreen";

/** Renders Today with every card at 16:50 on a switch day. Returns a mock that each later render calls. */
async function renderIdleToday() {
  const onRender = jest.fn();
  const calendar = { events: [createEvent({ date: "2027-01-18" })], packing: createPackingList(3) };
  const services = createFakeServices({ localTime: "2027-01-18T16:49", calendar });
  const Wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  const ProfiledToday = () => (
    <Profiler id="today" onRender={onRender}>
      <TodayScreen />
    </Profiler>
  );
  renderRouter({ index: ProfiledToday }, { wrapper: Wrapper });
  await advanceTime();
  await advanceTime(MINUTE_MS);
  onRender.mockClear();
  return onRender;
}

afterEach(() => jest.restoreAllMocks());

it("does not render on minute ticks that change no text", async () => {
  const onRender = await renderIdleToday();

  await advanceTime(9 * MINUTE_MS);

  expect(onRender).not.toHaveBeenCalled();
});

it("renders on the minute tick of the switch time", async () => {
  const onRender = await renderIdleToday();

  await advanceTime(10 * MINUTE_MS);

  expect(onRender).toHaveBeenCalled();
});

it("puts the horizon at the scene's lower edge without waiting for a layout event", async () => {
  jest.spyOn(View.prototype, "getBoundingClientRect").mockReturnValue({ y: 113, height: 262 });

  await renderApp();

  expect(screen.UNSAFE_getByType(BackgroundScene.type).props.horizonY).toBe(375);
});
