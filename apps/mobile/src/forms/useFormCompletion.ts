import type { UnknownAction } from "@reduxjs/toolkit";
import { useToast } from "@two-skies/ui";
import { useAppDispatch } from "@/store/hooks";
import type { AppThunk } from "@/store/types";

/** Returns a function that dispatches a save or a deletion, confirms it with a toast and closes the form. */
export function useFormCompletion(onClose: () => void): (action: UnknownAction | AppThunk, message: string) => void {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return (action, message) => {
    dispatch(action);
    showToast(message);
    onClose();
  };
}
