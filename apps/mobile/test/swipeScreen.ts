import { act, screen } from "@testing-library/react-native";
import { advanceTime } from "./renderApp";

/** Moves one finger by `dx` and `dy` points over the swipe area, in the order of React Native's responder events. */
export async function swipeScreen(dx: number, dy = 0) {
  const handlers = screen.getByTestId("swipe-area").props;
  const firstMove = createMoveEvent(1, dx / 4, dy / 4);
  const lastMove = createMoveEvent(2, (dx * 3) / 4, (dy * 3) / 4);
  act(() => {
    if (!handlers.onMoveShouldSetResponderCapture(firstMove)) return;
    handlers.onResponderGrant(firstMove);
    handlers.onResponderMove(lastMove);
    handlers.onResponderRelease(lastMove);
  });
  await advanceTime();
}

function createMoveEvent(timeStamp: number, dx: number, dy: number) {
  const touch = {
    touchActive: true,
    currentTimeStamp: timeStamp,
    previousPageX: 0,
    previousPageY: 0,
    currentPageX: dx,
    currentPageY: dy,
  };
  return {
    touchHistory: {
      touchBank: [touch],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: timeStamp,
    },
  };
}
