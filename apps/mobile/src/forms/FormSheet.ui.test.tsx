import { renderParentScreen } from "@test/passParentalGate";
import { readStoredData } from "@test/readStoredData";
import { advanceTime, fillField, pressControl } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Modal } from "react-native";

const TOO_LONG_TITLE = "x".repeat(61);

async function openForm(title = "") {
  const services = await renderParentScreen("/parent/events");
  await pressControl("Add event");
  await fillField("Title", title);
  return services;
}

/** Android sends its back button to the open modal. */
async function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  await advanceTime();
}

describe("closing", () => {
  it("closes an unchanged form without a question", async () => {
    await openForm();

    await pressControl("Close");

    expect(screen.queryByText("New event", { includeHiddenElements: true })).toBeNull();
  });

  it("keeps the input when the parent keeps editing", async () => {
    await openForm("Swim");

    await pressControl("Close");
    await pressControl("Keep editing");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Swim");
  });

  it("starts the next form empty after the changes are discarded", async () => {
    await openForm("Swim");

    await pressControl("Close");
    await pressControl("Discard changes");
    await pressControl("Add event");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
  });
});

describe("Android's back button", () => {
  it("asks before discarding changes", async () => {
    await openForm("Swim");

    await pressAndroidBack();

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });

  it("closes only the top sheet", async () => {
    await openForm();
    await pressControl(/^Repeat/);

    await pressAndroidBack();

    expect(screen.queryByText("Every week")).toBeNull();
    expect(screen.getByText("New event")).toBeOnTheScreen();
  });
});

describe("saving", () => {
  it("saves once on a double tap", async () => {
    const services = await openForm("Swim");
    const saveButton = screen.getByRole("button", { name: "Save event" });

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();

    expect(readStoredData(services).calendar.events).toHaveLength(1);
  });

  it("stores the latest supported date for a later one", async () => {
    const services = await openForm("Swim");

    await fillField("Date", "9999-12-20");
    await pressControl("Save event");

    expect(readStoredData(services).calendar.events).toMatchObject([{ date: "2100-12-31" }]);
  });

  it("shows an error at its field and keeps the input", async () => {
    await openForm(TOO_LONG_TITLE);

    await pressControl("Save event");

    expect(screen.getByText("Please use 60 characters or fewer.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue(TOO_LONG_TITLE);
  });

  it("names the invalid field beside the save button", async () => {
    await openForm();

    await pressControl("Save event");

    expect(screen.getByRole("alert", { name: "Not saved yet. Check: Title" })).toBeOnTheScreen();
  });

  it("removes the errors when the field is corrected", async () => {
    await openForm();
    await pressControl("Save event");

    await fillField("Title", "Swim");

    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("the screen reader", () => {
  it("announces a question that opens over the form", async () => {
    await openForm("Swim");

    await pressControl("Close");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Leave without saving?");
  });

  it("announces a second refused save", async () => {
    await openForm();
    await pressControl("Save event");
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressControl("Save event");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/^Not saved.*Title/));
  });
});
