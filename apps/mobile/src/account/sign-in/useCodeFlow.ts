import type { BackendError } from "@two-skies/backend-client";
import { SIGN_IN_CODE_LENGTH } from "@two-skies/core";
import { useReducer } from "react";
import { Keyboard } from "react-native";
import { useServices } from "@/services/ServicesContext";
import type { RequestResult } from "../accountThunks";
import { codeFlowReducer, INITIAL_CODE_FLOW_STATE, isRequestPending, type CodeFlowState } from "./codeFlow";

type Options = {
  onSend: () => Promise<RequestResult>;
  onVerify: (code: string) => Promise<RequestResult>;
  onVerified?: () => void;
  /** Verifies as soon as the last digit is typed, pasted or autofilled. */
  verifiesAutomatically: boolean;
};

export type CodeFlow = CodeFlowState & {
  openStep: (step: CodeFlowState["step"]) => void;
  sendCode: () => void;
  changeCode: (text: string) => void;
  verifyCode: (code: string) => void;
};

export function useCodeFlow({ onSend, onVerify, onVerified, verifiesAutomatically }: Options): CodeFlow {
  const { clock } = useServices();
  const [state, dispatch] = useReducer(codeFlowReducer, INITIAL_CODE_FLOW_STATE);

  function showError(error: BackendError): void {
    // Any other error appears in a banner, which the keyboard would cover on a small device.
    if (error.reason !== "invalidEmail" && error.reason !== "invalidCode") Keyboard.dismiss();
    dispatch({ type: "requestFailed", error });
  }

  async function sendCode(): Promise<void> {
    if (isRequestPending(state)) return;
    dispatch({ type: "sendStarted" });
    const result = await onSend();
    if (result.ok) dispatch({ type: "sendSucceeded", sentAtMs: clock.getEpochMs() });
    else showError(result.error);
  }

  async function verifyCode(code: string): Promise<void> {
    if (isRequestPending(state) || code.length < SIGN_IN_CODE_LENGTH) return;
    dispatch({ type: "verificationStarted" });
    const result = await onVerify(code);
    if (result.ok) onVerified?.();
    else showError(result.error);
  }

  function changeCode(text: string): void {
    const code = text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
    dispatch({ type: "codeChanged", code });
    if (verifiesAutomatically) void verifyCode(code);
  }

  return { ...state, openStep: (step) => dispatch({ type: "stepOpened", step }), sendCode, changeCode, verifyCode };
}
