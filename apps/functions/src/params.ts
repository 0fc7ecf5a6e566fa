import { defineBoolean, defineInt, defineSecret, defineString } from "firebase-functions/params";

export const smtpHost = defineString("SMTP_HOST", { description: "Host name of the SMTP server" });
export const smtpPort = defineInt("SMTP_PORT", { default: 587, description: "465 for implicit TLS, 587 for STARTTLS" });
export const smtpRequireTls = defineBoolean("SMTP_REQUIRE_TLS", {
  default: true,
  description: "Whether to refuse an SMTP server that offers no TLS",
});
export const smtpUser = defineString("SMTP_USER", { description: "User name for the SMTP server" });
export const mailFromAddress = defineString("MAIL_FROM_ADDRESS", { description: "Sender address of the code e-mails" });
export const maxSendsPerIpPerHour = defineInt("MAX_SENDS_PER_IP_PER_HOUR", {
  default: 30,
  description: "Number of codes that one IP address can request in an hour",
});

export const smtpPassword = defineSecret("SMTP_PASSWORD");
export const hmacSecret = defineSecret("HMAC_SECRET");
