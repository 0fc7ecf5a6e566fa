import type { BackendError } from "@two-skies/backend-client";

/** Requesting an e-mailed code and then entering it, for a sign-in or an account deletion. */
export type CodeFlowState = {
  step: "request" | "entry";
  status: "idle" | "sending" | "resent" | "verifying";
  code: string;
  /** Null if no send has been acknowledged, and so no resend cooldown is known. */
  sentAtMs: number | null;
  error: BackendError | null;
};

type CodeFlowEvent =
  | { type: "stepOpened"; step: CodeFlowState["step"] }
  | { type: "sendStarted" }
  | { type: "sendSucceeded"; sentAtMs: number }
  | { type: "codeChanged"; code: string }
  | { type: "verificationStarted" }
  | { type: "requestFailed"; error: BackendError };

export const INITIAL_CODE_FLOW_STATE: CodeFlowState = {
  step: "request",
  status: "idle",
  code: "",
  sentAtMs: null,
  error: null,
};

export function codeFlowReducer(state: CodeFlowState, event: CodeFlowEvent): CodeFlowState {
  switch (event.type) {
    case "stepOpened":
      return { ...INITIAL_CODE_FLOW_STATE, step: event.step };
    case "sendStarted":
      return { ...state, status: "sending", error: null };
    case "sendSucceeded": {
      if (state.status !== "sending") return state;
      const status = state.step === "entry" ? "resent" : "idle";
      return { step: "entry", status, code: "", sentAtMs: event.sentAtMs, error: null };
    }
    case "codeChanged":
      return { ...state, code: event.code, error: null };
    case "verificationStarted":
      return { ...state, status: "verifying", error: null };
    case "requestFailed":
      if (!isRequestPending(state)) return state;
      // A refused code is cleared so that the next one can be pasted. Any other failure keeps it for the retry.
      return {
        ...state,
        status: "idle",
        error: event.error,
        code: event.error.reason === "invalidCode" ? "" : state.code,
      };
  }
}

export function isRequestPending({ status }: CodeFlowState): boolean {
  return status === "sending" || status === "verifying";
}
