import { renderParentScreen } from "@test/passParentalGate";
import { advanceTime, pressControl } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
import { createOverride, createPattern } from "@two-skies/core/test";

it("shows the date, time and home of the next switch", async () => {
  await renderParentScreen("/parent");

  expect(screen.getByText("Mon, Jan 18 at 5:00 PM")).toBeVisible();
  expect(screen.getByText("to Dad's house")).toBeVisible();
});

it("shows today's switch before its time", async () => {
  await renderParentScreen("/parent", { localTime: "2027-01-15T16:59" });

  expect(screen.getByText("Today at 5:00 PM")).toBeVisible();
  expect(screen.getByText("to Mom's house")).toBeVisible();
});

it("moves on to the following switch at the switch time", async () => {
  await renderParentScreen("/parent", { localTime: "2027-01-15T16:59" });

  await advanceTime(60_000);

  expect(screen.getByText("Mon, Jan 18 at 5:00 PM")).toBeVisible();
});

it("uses the start time of an override", async () => {
  const override = createOverride({ startDate: "2027-01-16", endDate: "2027-01-17", home: "B", startTime: "09:30" });

  await renderParentScreen("/parent", { calendar: { overrides: [override] } });

  expect(screen.getByText("Sat, Jan 16 at 9:30 AM")).toBeVisible();
});

it("names the current home when no switch follows", async () => {
  await renderParentScreen("/parent", { calendar: { patterns: [createPattern({ kind: "custom", cycle: ["B"] })] } });

  expect(screen.getByText("None in the next year")).toBeVisible();
  expect(screen.getByText("Staying at Dad's house")).toBeVisible();
});

it.each(["Back", "Lock"])("returns to Today on %s", async (label) => {
  await renderParentScreen("/parent");

  await pressControl(label);

  expect(screen).toHavePathname("/");
});
