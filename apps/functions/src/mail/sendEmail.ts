import { createTransport } from "nodemailer";
import { mailFromAddress, smtpHost, smtpPassword, smtpPort, smtpRequireTls, smtpUser } from "../params";

const IMPLICIT_TLS_PORT = 465;
/** Short enough that an unresponsive SMTP server is reported within the client's 15 s deadline. */
const SMTP_TIMEOUT_MS = 8_000;

export type EmailContent = { subject: string; text: string; html: string };

export async function sendEmail(recipientAddress: string, content: EmailContent): Promise<void> {
  const transport = createTransport({
    host: smtpHost.value(),
    port: smtpPort.value(),
    secure: smtpPort.value() === IMPLICIT_TLS_PORT,
    requireTLS: smtpRequireTls.value(),
    auth: { user: smtpUser.value(), pass: smtpPassword.value() },
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    ...content,
    from: { name: "Two Skies", address: mailFromAddress.value() },
    to: { name: "", address: recipientAddress },
    headers: { "Auto-Submitted": "auto-generated" },
  });
}
