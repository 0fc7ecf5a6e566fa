import * as logger from "firebase-functions/logger";
import { createHttpsError } from "../callable/createHttpsError";
import { defineCallable } from "../callable/defineCallable";
import { redactError } from "../callable/redactError";
import { generateCode, storeCode } from "../codes/activeCode";
import { getClientNetwork } from "../codes/getClientNetwork";
import { cancelSendReservation, reserveSend } from "../codes/sendReservation";
import { renderCodeEmail } from "../mail/renderCodeEmail";
import { sendEmail } from "../mail/sendEmail";
import { hmacSecret, smtpPassword } from "../params";

/** Never looks up the user, so neither the response nor its timing shows whether an address has an account. */
export const requestCode = defineCallable(
  { name: "requestCode", secrets: [hmacSecret, smtpPassword] },
  async (input, request) => {
    const { email } = input;
    const purpose = input.purpose ?? "signIn";
    const language = input.language ?? "en";
    const code = generateCode();

    const reservation = await reserveSend(email, getClientNetwork(request.rawRequest.header("X-Forwarded-For")));
    try {
      await sendEmail(email, renderCodeEmail({ code, purpose, language }));
    } catch (error) {
      logger.error("sendEmail failed", redactError(error));
      await cancelSendReservation(reservation);
      throw createHttpsError("mailNotSent", "The SMTP server did not accept the message");
    }

    // Stored after the send, so that a failed send leaves the earlier code valid.
    await storeCode({ email, purpose, code });
    return null;
  },
);
