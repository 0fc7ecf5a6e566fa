import { renderParentScreen } from "@test/passParentalGate";
import { readStoredData } from "@test/readStoredData";
import { advanceTime, fillField, pressControl, renderApp } from "@test/renderApp";
import { createPackingList } from "@test/todayScenarios";
import { act, fireEvent, screen } from "@testing-library/react-native";

const DAY_BEFORE_SWITCH = "2027-01-17T18:00";

describe("Today's packing button", () => {
  it("shows the progress and opens the checklist", async () => {
    const packing = createPackingList(5, { switchDate: "2027-01-18", checkedItemIds: ["item-1", "item-2"] });
    await renderApp({ localTime: DAY_BEFORE_SWITCH, calendar: { packing } });

    await pressControl("Pack your bag, 2 of 5");

    expect(screen).toHavePathname("/packing");
  });

  it("shows a finished list after returning from the checklist", async () => {
    await renderApp({ localTime: DAY_BEFORE_SWITCH, calendar: { packing: createPackingList(1) } });

    await pressControl("Pack your bag, 0 of 1");
    await pressControl("Teddy", "checkbox");
    await pressControl("Back");

    expect(screen.getByRole("button", { name: "All packed!" })).toBeOnTheScreen();
  });
});

describe("child's checklist", () => {
  const packing = createPackingList(0, {
    items: [
      { id: "item-1", icon: "teddy", name: "Mister Snuggles" },
      { id: "item-2", icon: "charger" },
    ],
  });
  const renderChecklist = (localTime = DAY_BEFORE_SWITCH) =>
    renderApp({ path: "/packing", localTime, calendar: { packing } });

  it("checks an item on a tap", async () => {
    await renderChecklist();

    await pressControl("Charger", "checkbox");

    expect(screen.getByRole("checkbox", { name: "Charger" })).toBeChecked();
    expect(screen.getByText("1 of 2")).toBeOnTheScreen();
  });

  it("celebrates when every item is checked", async () => {
    await renderChecklist();

    await pressControl("Charger", "checkbox");
    await pressControl("Mister Snuggles", "checkbox");

    expect(screen.getByText("All packed!")).toBeOnTheScreen();
  });

  it("reads the unchecked items aloud", async () => {
    const { speech } = await renderChecklist();
    await pressControl("Charger", "checkbox");

    await pressControl("Read aloud");

    expect(speech.utterances[0].text).toBe(
      "Your bag goes with you to Dad's house. Pack your bag: one thing to go. Mister Snuggles.",
    );
  });

  it("names items after their drawings in the anonymous text", async () => {
    const { speech } = await renderChecklist();

    await pressControl("Read aloud");

    expect(speech.utterances[0].anonymousText).toBe(
      "Your bag goes with you to the moon house. Pack your bag: 2 things to go. Teddy. Charger.",
    );
  });

  it("explains when to pack if a link opens it with no switch near", async () => {
    await renderChecklist("2027-01-16T09:00");

    expect(screen.getByText("Your bag can rest. You pack it the day before you switch.")).toBeOnTheScreen();
  });

  it("points to a parent if a link opens it with an empty list", async () => {
    await renderApp({ path: "/packing", localTime: DAY_BEFORE_SWITCH });

    expect(screen.getByText("A grown-up can put your favorite things on the list.")).toBeOnTheScreen();
  });

  it("leads to Today when there is nothing to pack", async () => {
    await renderApp({ path: "/packing" });

    await pressControl("Today");

    expect(screen).toHavePathname("/");
  });
});

describe("parent's list", () => {
  const renderList = (itemCount) =>
    renderParentScreen("/parent/packing-list", { calendar: { packing: createPackingList(itemCount) } });
  const readItems = (services) => readStoredData(services).calendar.packing.items;

  it("lists an item without a name under its drawing's name", async () => {
    await renderList(0);

    await pressControl("Add something to pack");
    await pressControl("Medicine", "radio");
    await fillField("Name (optional)", "   ");
    await pressControl("Save to the list");

    expect(screen.getByRole("button", { name: "Medicine" })).toBeOnTheScreen();
  });

  it("stores the trimmed name of an edited item", async () => {
    const services = await renderList(1);

    await pressControl("Teddy");
    await fillField("Name (optional)", " Bruno ");
    await pressControl("Save to the list");

    expect(readItems(services)).toEqual([{ id: "item-1", icon: "teddy", name: "Bruno" }]);
  });

  it("saves once on a double tap", async () => {
    const services = await renderList(0);
    await pressControl("Add something to pack");
    const saveButton = screen.getByRole("button", { name: "Save to the list" });

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();

    expect(readItems(services)).toHaveLength(1);
  });

  it("refuses a name of 25 characters", async () => {
    const services = await renderList(0);

    await pressControl("Add something to pack");
    await fillField("Name (optional)", "x".repeat(25));
    await pressControl("Save to the list");

    expect(screen.getByText("Please use 24 characters or fewer.")).toBeOnTheScreen();
    expect(readItems(services)).toEqual([]);
  });

  it("names the invalid field above the save button", async () => {
    await renderList(0);

    await pressControl("Add something to pack");
    await fillField("Name (optional)", "x".repeat(25));
    await pressControl("Save to the list");

    expect(screen.getByText(/^Not saved yet\..*Name$/)).toBeOnTheScreen();
  });

  it("deletes an item after a confirmation", async () => {
    const services = await renderList(2);

    await pressControl("Teddy");
    await pressControl("Delete from the list");
    await pressControl("Delete");

    expect(readItems(services)).toEqual([{ id: "item-2", icon: "schoolBag" }]);
  });

  it("refuses a 31st item", async () => {
    await renderList(30);

    await pressControl("Add something to pack");

    expect(screen.getByText(/There is room for 30 entries/)).toBeOnTheScreen();
  });

  it("opens from the Hub row, which counts the items", async () => {
    await renderParentScreen("/parent", { calendar: { packing: createPackingList(5) } });

    await pressControl("Packing list, 5 things");

    expect(screen).toHavePathname("/parent/packing-list");
  });
});
