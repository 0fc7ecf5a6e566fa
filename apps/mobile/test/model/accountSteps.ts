import { PARENT_EMAIL } from "@test/accountScenario";
import { advanceTime } from "@test/startStore";
import { requestCode, signIn } from "@/account/accountThunks";
import { uploadRequested } from "@/account/backup/backupSlice";
import { restoreFetchedBackup } from "@/account/restore/restoreThunks";
import { signOut } from "@/account/signOut";
import { saveEvent } from "@/events/saveEvent";
import { createAppStore } from "@/store/createAppStore";
import { startApp } from "@/store/startApp";
import { createFakeBackend } from "../fakes/createFakeBackend";
import { createFakeServices } from "../fakes/createFakeServices";
import type { Run } from "./Command";

/** A thunk. */
export async function signInWithEmailedCode(dispatch, _getState, { backend }) {
  const result = await dispatch(requestCode(PARENT_EMAIL, "signIn"));
  if (result.ok) await dispatch(signIn(PARENT_EMAIL, backend.server.findLatestEmail(PARENT_EMAIL).code));
}

/** A fresh install restores the backup, adds `event` and backs up. The first device is offline meanwhile. */
export async function addEventOnSecondDevice({ backend, clock, network }: Run["device"], event) {
  const wasConnected = network.isConnected;
  network.isConnected = false;
  const services = { clock, backend: createFakeBackend(backend.server) };
  const { dispatch } = createAppStore(createFakeServices({ storedJson: null, services }));
  const stopApp = dispatch(startApp());

  for (const action of [
    signInWithEmailedCode,
    restoreFetchedBackup(),
    saveEvent(event),
    uploadRequested(),
    signOut(),
  ]) {
    await advanceTime();
    await dispatch(action);
  }

  stopApp();
  network.isConnected = wasConnected;
}
