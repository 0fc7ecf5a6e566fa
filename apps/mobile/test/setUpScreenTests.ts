import { View } from "react-native";
import { setWindow } from "./setWindow";

beforeEach(() => {
  setWindow();
  jest.useFakeTimers();
});

afterEach(() => jest.clearAllTimers());

// React Native's mock of View lacks this method of the native element.
View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0, width: 390, height: 240 });

// FlashList measures native views to decide which rows to render.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

// React's development build captures a stack trace for each element. Jest raises the limit from Node's 10 to 100.
Error.stackTraceLimit = 10;

// React Native's preset mocks this function, and would record each of the scheduler's calls.
performance.now = Date.now;
