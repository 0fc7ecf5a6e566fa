import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import type { ParseError } from "@two-skies/core";
import { backupRestored, dataReset, storedDataLoaded } from "@/store/appEvents";
import type { RootState } from "@/store/types";

export type ReadError = ParseError | "unavailable";
export type WriteError = "tooLarge" | "unavailable";

type StorageState = {
  /** Nothing is written unless this is "ready". */
  status: "loading" | "ready" | "unreadable";
  readError: ReadError | null;
  writeError: WriteError | null;
  /** Requested writes that have neither succeeded nor failed yet. */
  pendingWriteCount: number;
};

const initialState: StorageState = { status: "loading", readError: null, writeError: null, pendingWriteCount: 0 };

const storageSlice = createSlice({
  name: "storage",
  initialState,
  reducers: {
    readFailed(state, action: PayloadAction<ReadError>) {
      state.status = "unreadable";
      state.readError = action.payload;
    },
    writeRequested(state) {
      state.pendingWriteCount += 1;
    },
    writeSettled(state) {
      state.pendingWriteCount -= 1;
    },
    writeFailed(state, action: PayloadAction<WriteError>) {
      state.writeError = action.payload;
    },
    writeSucceeded(state) {
      state.writeError = null;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(storedDataLoaded, backupRestored, dataReset), (state) => {
      state.status = "ready";
      state.readError = null;
    });
  },
});

export const { readFailed, writeRequested, writeSettled, writeFailed, writeSucceeded } = storageSlice.actions;
export const storageReducer = storageSlice.reducer;

export const selectStorageStatus = (state: RootState): StorageState["status"] => state.session.storage.status;
export const selectReadError = (state: RootState): ReadError | null => state.session.storage.readError;
export const selectWriteError = (state: RootState): WriteError | null => state.session.storage.writeError;
export const selectIsWritePending = (state: RootState): boolean => state.session.storage.pendingWriteCount > 0;
