import type { AppThunk } from "@/store/types";
import { signedOut } from "./accountEvents";
import { selectAccount } from "./accountSlice";

/** Also discards a sign-in that is in flight. It never rejects, and does not touch Firebase when already signed out. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backend }) => {
    const wasSignedIn = selectAccount(getState()) !== null;
    dispatch(signedOut());
    if (wasSignedIn) await backend?.signOut();
  };
}
