import { createBackup, PARENT_EMAIL } from "@test/accountScenario";
import releasedIds from "@test/fixtures/idsVersion1.json";
import fixture from "@test/fixtures/storedDataVersion1.json";
import { readStoredData } from "@test/readStoredData";
import { startSignedOutDevice } from "@test/startAccountStore";
import { startStore } from "@test/startStore";
import {
  BACKGROUND_IDS,
  EVENT_ICON_IDS,
  getScheduleDay,
  LANGUAGES,
  PACKING_ICON_IDS,
  PRESET_IDS,
  RECURRENCE_FREQUENCIES,
  STICKER_IDS,
  STICKER_PACK_IDS,
} from "@two-skies/core";
import { expect, it } from "vitest";
import { restoreFetchedBackup } from "@/account/restore/restoreThunks";
import { selectSchedule } from "@/schedule/scheduleSelectors";

// The fixtures represent released data and never change. If a test here fails, add a migration.
const storedJson = JSON.stringify(fixture);

it("loads the whole calendar of a stored value", async () => {
  const { store } = await startStore({ storedJson });

  expect(store.getState().calendar).toEqual(fixture.calendar);
});

it("loads the whole device state of a stored value", async () => {
  const { store } = await startStore({ storedJson });

  expect(store.getState().device).toEqual(fixture.device);
});

it("restores the whole calendar of a backup", async () => {
  const device = await startSignedOutDevice(undefined, { storedJson: null });
  device.server.backups.set(PARENT_EMAIL, createBackup({ schemaVersion: 1, payload: fixture.calendar }));
  await device.signIn();

  await device.dispatch(restoreFetchedBackup());

  expect(readStoredData(device.services).calendar).toEqual(fixture.calendar);
});

it.each([
  ["alternating weeks", "2026-01-12", "B", "17:00"],
  ["2-2-5-5", "2026-03-11", "B", "17:00"],
  ["a custom cycle", "2026-05-07", "B", "07:30"],
  ["monthly weekends", "2026-07-17", "B", "18:00"],
  ["week parity", "2026-09-11", "A", "16:00"],
  ["2-2-3 with a weekday's own time", "2027-01-15", "A", "15:30"],
  ["the start of an override", "2027-01-16", "B", "08:00"],
  ["the end of an override", "2027-01-17", "A", "19:30"],
  ["a holiday on a fixed date", "2026-12-24", "B", "12:00"],
  ["a holiday on the last Monday", "2026-05-25", "A", null],
  ["Orthodox Easter", "2027-05-02", "A", null],
])("reads the home and the switch time of %s on %s", async (_description, date, home, switchTime) => {
  const { store } = await startStore({ storedJson });

  expect(getScheduleDay(selectSchedule(store.getState()), date)).toMatchObject({ home, switchTime });
});

it.each(
  Object.entries({
    BACKGROUND_IDS,
    EVENT_ICON_IDS,
    LANGUAGES,
    PACKING_ICON_IDS,
    PRESET_IDS,
    RECURRENCE_FREQUENCIES,
    STICKER_IDS,
    STICKER_PACK_IDS,
  }),
)("keeps every released value of %s", (name, currentIds) => {
  expect(currentIds).toEqual(expect.arrayContaining(releasedIds[name].split(" ")));
});
