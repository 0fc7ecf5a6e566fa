import { createCalendarData } from "@test/scenario";
import { startStore } from "@test/startStore";
import { createPatternDraft } from "@two-skies/core";
import { expect, it } from "vitest";
import { backupRestored } from "@/store/appEvents";
import { saveSetup } from "./saveSetup";
import { selectIsReminderStepPending } from "./setupSlice";

it("ends setup when a backup is restored after going back from the reminder step", async () => {
  const { store } = await startStore({ storedJson: null });
  store.dispatch(saveSetup({ childName: "", homeAName: "Mom", homeBName: "Dad", ...createPatternDraft("2027-01-11") }));

  store.dispatch(backupRestored(createCalendarData()));

  expect(selectIsReminderStepPending(store.getState())).toBe(false);
});
