import { readStoredData } from "@test/readStoredData";
import { fillField, pressControl, relaunchApp, renderApp } from "@test/renderApp";
import { act, screen } from "@testing-library/react-native";
import { readdirSync } from "node:fs";
import { resolve } from "node:path";
import { BackHandler, Platform } from "react-native";

const WELCOME_TITLE = "Welcome to Two Skies";

/** A link to every route file, so that a route added later is covered too. */
const routePaths = readdirSync(resolve(__dirname, "../../app"), { recursive: true, encoding: "utf8" })
  .filter((fileName) => fileName.endsWith(".tsx") && !/_layout|\+not-found|welcome/.test(fileName))
  .map((fileName) => `/${fileName.replace(/(index)?\.tsx$/, "").replace("[date]", "2027-01-15")}`);

afterEach(() => jest.restoreAllMocks());

async function submitNames(homeAName = "Mom's house", homeBName = "Dad's house") {
  const services = await renderApp({ storedJson: null });
  await fillField("Sun home", homeAName);
  await fillField("Moon home", homeBName);
  await pressControl("Choose a schedule");
  return services;
}

describe("links", () => {
  it.each(routePaths)("shows Welcome for %s before a pattern is saved", async (path) => {
    await renderApp({ storedJson: null, path });

    expect(screen.getByText(WELCOME_TITLE)).toBeOnTheScreen();
  });

  it("shows Today for /welcome after setup", async () => {
    await renderApp({ path: "/welcome" });

    expect(screen.getByText("Tonight you sleep at")).toBeOnTheScreen();
  });
});

describe("names", () => {
  it("reports each missing home name", async () => {
    await submitNames("", " ");

    expect(screen.getAllByText("Please fill this in.")).toHaveLength(2);
  });

  it("reports two identical home names", async () => {
    await submitNames("Home", "home ");

    expect(screen.getByText("The two homes need different names.")).toBeOnTheScreen();
  });

  it("stores trimmed names in any script", async () => {
    const services = await submitNames(" ママの家 ", "У папы ");
    await pressControl("Save pattern");

    expect(readStoredData(services).calendar.profile).toMatchObject({ homeAName: "ママの家", homeBName: "У папы" });
  });
});

describe("saving", () => {
  it("stores the preset, start date, starting home and switch time", async () => {
    const services = await submitNames();
    await pressControl("2-2-3", "radio");
    await fillField("Start date", "2027-01-11");
    await fillField("Switch time", "18:30");
    await pressControl("Dad's house", "radio");
    await pressControl("Save pattern");

    expect(readStoredData(services).calendar.patterns).toMatchObject([
      { kind: "p223", cycle: [..."BBAABBBAABBAAA"], startDate: "2027-01-11", switchTime: "18:30" },
    ]);
  });

  it("shows Today after a relaunch during the reminder step", async () => {
    const services = await submitNames();
    await pressControl("Save pattern");
    await relaunchApp(services);

    expect(screen.getByText("Tonight you sleep at")).toBeOnTheScreen();
  });
});

describe("going back", () => {
  it("keeps the names", async () => {
    await submitNames();
    await pressControl("Back");

    expect(screen.getByLabelText("Moon home")).toHaveDisplayValue("Dad's house");
  });

  it("keeps the names after a visit to the restore screen", async () => {
    await renderApp({ storedJson: null });
    await fillField("Sun home", "Mom's house");
    await pressControl("Restore from a backup");
    await pressControl("Back");

    expect(screen.getByLabelText("Sun home")).toHaveDisplayValue("Mom's house");
  });

  it("keeps the pattern", async () => {
    await submitNames();
    await pressControl("2-2-5-5", "radio");
    await pressControl("Back");
    await pressControl("Choose a schedule");

    expect(screen.getByRole("radio", { name: "2-2-5-5" })).toBeChecked();
  });

  it("keeps the names after Android's back button", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    await submitNames();

    const [, handleBackPress] = addEventListener.mock.lastCall;
    await act(async () => handleBackPress());

    expect(screen.getByLabelText("Sun home")).toHaveDisplayValue("Mom's house");
  });

  it("replaces the pattern when it is saved a second time", async () => {
    const services = await submitNames();
    await pressControl("Save pattern");
    await pressControl("Back");
    await pressControl("2-2-3", "radio");
    await pressControl("Save pattern");

    expect(readStoredData(services).calendar.patterns).toMatchObject([{ kind: "p223" }]);
  });
});

it("previews tonight when the first pattern has a later start date", async () => {
  await submitNames();

  await fillField("Start date", "2027-02-01");

  expect(screen.getByLabelText("Fri, Jan 15: Dad's house")).toBeOnTheScreen();
});
