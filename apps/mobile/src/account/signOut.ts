import type { AppThunk } from "@/store/types";
import { signedOut } from "./accountSlice";

/** Never rejects, and does not touch Firebase when already signed out. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backend }) => {
    if (!getState().device.account) return;
    dispatch(signedOut());
    await backend?.signOut();
  };
}
