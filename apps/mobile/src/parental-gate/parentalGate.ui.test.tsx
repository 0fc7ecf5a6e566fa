import { MINUTE_MS } from "@test/durations";
import { passParentalGate, renderParentScreen, submitGateAnswer } from "@test/passParentalGate";
import { advanceTime, fillField, pressControl, relaunchApp, renderApp, resumeApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { readdirSync } from "node:fs";
import { parse, resolve } from "node:path";
import { DeviceEventEmitter, Platform, StyleSheet } from "react-native";

const PARENT_PATHS = readdirSync(resolve(__dirname, "../../app/parent"))
  .map((fileName) => parse(fileName).name)
  .filter((routeName) => routeName !== "_layout")
  .map((routeName) => (routeName === "index" ? "/parent" : `/parent/${routeName}`));

const queryGate = () => screen.queryByRole("heading", { name: "For grown-ups" });
const touchElement = (element) => fireEvent(element, "startShouldSetResponderCapture");

async function startLockout() {
  const services = await renderApp({ path: "/parent" });
  for (let count = 0; count < 3; count++) await submitGateAnswer("1");
  return services;
}

async function navigateTo(path) {
  act(() => router.navigate(path));
  await advanceTime();
}

async function lockOverUnsavedName() {
  await fillField("Sun home", "Mama");
  await advanceTime(5 * MINUTE_MS);
}

describe("question", () => {
  it.each(PARENT_PATHS)("guards a link to %s", async (path) => {
    await renderApp({ path });

    expect(screen.getAllByRole("heading").map((heading) => heading.props.children)).toEqual(["For grown-ups", "2 × 2"]);
  });

  it("shows the linked route after the correct answer", async () => {
    await renderParentScreen("/parent/privacy");

    expect(screen.getByRole("heading", { name: "Privacy" })).toBeVisible();
  });

  it("asks a different question after a wrong answer", async () => {
    await renderApp({ path: "/parent" });

    await submitGateAnswer("5");

    expect(screen.getByText("Not quite. Try this one.")).toBeVisible();
    expect(screen.getByLabelText("What is 2 times 3?")).toBeVisible();
  });

  it("ignores an empty answer", async () => {
    await renderApp({ path: "/parent" });

    await submitGateAnswer("");

    expect(screen.getByText("2 × 2")).toBeVisible();
  });

  it("deletes the last digit", async () => {
    await renderApp({ path: "/parent" });

    for (const key of ["4", "7", "Delete the last digit"]) await pressControl(key);

    expect(screen.getByLabelText("Your answer: 4")).toBeVisible();
  });

  it("accepts at most three digits", async () => {
    await renderApp({ path: "/parent" });

    for (const key of "1234") await pressControl(key);

    expect(screen.getByLabelText("Your answer: 123")).toBeVisible();
  });
});

describe("lockout", () => {
  it("disables the keypad after three wrong answers", async () => {
    await startLockout();

    expect(screen.getByRole("button", { name: "4" })).toBeDisabled();
  });

  it("counts down the seconds", async () => {
    await startLockout();

    await advanceTime(29_000);

    expect(screen.getByText("Try again in 1 second.")).toBeVisible();
  });

  it("continues after a relaunch", async () => {
    const services = await startLockout();
    await advanceTime(10_000);

    await relaunchApp(services, "/parent");

    expect(screen.getByText("Try again in 20 seconds.")).toBeVisible();
  });

  it("accepts an answer after 30 s", async () => {
    await startLockout();

    await advanceTime(30_000);
    await passParentalGate();

    expect(screen.getByRole("heading", { name: "Grown-ups" })).toBeVisible();
  });

  it("ends although the clock went back a year", async () => {
    const services = await startLockout();

    await resumeApp(services, "2026-01-15T18:00");
    await advanceTime(30_000);

    expect(screen.getByRole("button", { name: "4" })).toBeEnabled();
  });
});

describe("inactivity", () => {
  it("restarts the timeout on a touch", async () => {
    await renderParentScreen("/parent/settings");

    await advanceTime(4 * MINUTE_MS);
    touchElement(screen.getByText("Preferences"));
    await advanceTime(4 * MINUTE_MS);

    expect(queryGate()).toBeNull();
  });

  it("does not re-render the screen on a touch", async () => {
    await renderParentScreen("/parent");
    const propsBeforeTouch = screen.getByText("Next switch").props;

    touchElement(screen.getByText("Next switch"));
    await advanceTime();

    expect(screen.getByText("Next switch").props).toBe(propsBeforeTouch);
  });

  it("restarts the timeout on a touch inside a sheet", async () => {
    await renderParentScreen("/parent/settings");
    await pressControl(/^Language/);

    await advanceTime(4 * MINUTE_MS);
    touchElement(screen.getByText("Deutsch"));
    await advanceTime(4 * MINUTE_MS);

    expect(queryGate()).toBeNull();
  });

  it("restarts the timeout on a keystroke", async () => {
    await renderParentScreen("/parent/settings");

    await advanceTime(4 * MINUTE_MS);
    await fillField("Sun home", "Mama");
    await advanceTime(4 * MINUTE_MS);

    expect(queryGate()).toBeNull();
  });

  it("hides an open form", async () => {
    await renderParentScreen("/parent/settings");

    await lockOverUnsavedName();

    expect(queryGate()).toBeVisible();
    expect(screen.queryByDisplayValue("Mama")).toBeNull();
  });

  it("keeps the draft until the next correct answer", async () => {
    await renderParentScreen("/parent/settings");
    await lockOverUnsavedName();

    await passParentalGate();

    expect(screen.getByDisplayValue("Mama")).toBeVisible();
  });

  describe("the native views under the gate", () => {
    const hasDisplayNone = (element) =>
      element !== null &&
      (StyleSheet.flatten(element.props.style)?.display === "none" || hasDisplayNone(element.parent));

    it("keep the parent stack, which would otherwise dismiss its screens on iOS", async () => {
      await renderParentScreen("/parent/settings");

      await lockOverUnsavedName();

      expect(screen.UNSAFE_getAllByType("RNSScreenStack").map(hasDisplayNone)).toEqual([false, false]);
    });

    it("leave no field for a hardware keyboard to reach", async () => {
      await renderParentScreen("/parent/settings");

      await lockOverUnsavedName();

      expect(hasDisplayNone(screen.getByDisplayValue("Mama", { includeHiddenElements: true }))).toBe(true);
    });
  });

  it("dismisses the native modal of an open sheet", async () => {
    await renderParentScreen("/parent/settings");
    await pressControl(/^Language/);

    await advanceTime(5 * MINUTE_MS);

    expect(screen.queryByText("Deutsch", { includeHiddenElements: true })).toBeNull();
  });

  it("goes back to Today from above an unsaved form", async () => {
    await renderApp();
    await navigateTo("/parent");
    await passParentalGate();
    await pressControl(/^Settings/);
    await lockOverUnsavedName();

    await pressControl("Back");

    expect(screen).toHavePathname("/");
  });

  it("goes to Today from above an unsaved form that a link opened", async () => {
    await renderParentScreen("/parent/settings");
    await lockOverUnsavedName();

    await pressControl("Back");

    expect(screen).toHavePathname("/");
  });

  it("hides a route that a link opens while locked", async () => {
    await renderParentScreen("/parent");
    await advanceTime(5 * MINUTE_MS);

    await navigateTo("/parent/privacy");

    expect(screen.queryByRole("heading", { name: "Privacy" })).toBeNull();
  });

  it("asks no question on a return from Today within 5 minutes", async () => {
    await renderParentScreen("/parent");
    await pressControl("Back");

    await navigateTo("/parent");

    expect(screen.getByRole("heading", { name: "Grown-ups" })).toBeVisible();
  });

  it("asks again after the Hub's lock button", async () => {
    await renderParentScreen("/parent");
    await pressControl("Lock");

    await navigateTo("/parent");

    expect(queryGate()).toBeVisible();
  });
});

if (Platform.OS === "android") {
  describe("hardware back button", () => {
    async function pressHardwareBack() {
      act(() => DeviceEventEmitter.emit("hardwareBackPress"));
      await advanceTime();
    }

    it("goes to Today from above an unsaved form", async () => {
      await renderParentScreen("/parent/settings");
      await lockOverUnsavedName();

      await pressHardwareBack();

      expect(screen).toHavePathname("/");
    });

    it("does not reach a hidden screen", async () => {
      await renderParentScreen("/parent");
      await advanceTime(5 * MINUTE_MS);
      await navigateTo("/parent/reset");

      await pressHardwareBack();

      expect(screen).toHavePathname("/");
    });
  });
}
