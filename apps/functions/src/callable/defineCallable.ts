import {
  CALLABLE_REQUEST_SCHEMAS,
  getValidationErrorReason,
  type CallableInput,
  type CallableName,
  type CallableResponses,
} from "@two-skies/core";
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type HttpsFunction,
} from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import { z } from "zod";
import { createHttpsError } from "./createHttpsError";
import { redactError } from "./redactError";

/** `maxInstances` bounds the cost of abuse. `concurrency` is low because a request can hold a 2 MB payload. */
const RUNTIME_OPTIONS: CallableOptions = { maxInstances: 10, concurrency: 10, memory: "512MiB", timeoutSeconds: 30 };

/** Defines a callable whose input is validated by the shared schema and whose every error has a reason. */
export function defineCallable<Name extends CallableName>(
  { name, secrets = [] }: { name: Name; secrets?: CallableOptions["secrets"] },
  handleRequest: (input: CallableInput<Name>, request: CallableRequest<unknown>) => Promise<CallableResponses[Name]>,
): HttpsFunction {
  return onCall<unknown>({ ...RUNTIME_OPTIONS, secrets }, async (request) => {
    const input = CALLABLE_REQUEST_SCHEMAS[name].safeParse(request.data);
    if (!input.success) throw createHttpsError(getValidationErrorReason(input.error), z.prettifyError(input.error));

    try {
      return await handleRequest(input.data as CallableInput<Name>, request);
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      logger.error(`${name} failed`, redactError(error));
      throw createHttpsError("serverError", `${name} failed`);
    }
  });
}
