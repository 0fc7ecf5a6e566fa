import { useEffect } from "react";
import { useAppDispatch } from "@/store/hooks";
import { accountScreenClosed, accountScreenOpened } from "./backup/backupSlice";

/** Has the store fetch a backup that awaits the parent's choice, and ends any restore when the screen closes. */
export function useAccountScreenLifecycle(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(accountScreenOpened());
    return () => void dispatch(accountScreenClosed());
  }, [dispatch]);
}
