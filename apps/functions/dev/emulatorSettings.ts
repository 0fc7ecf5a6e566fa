import { EMULATOR_PORTS, LOOPBACK_HOST } from "./emulatorAddresses";

export const EMULATOR_PARAMS = {
  SMTP_HOST: LOOPBACK_HOST,
  SMTP_PORT: EMULATOR_PORTS.inboxSmtp,
  SMTP_REQUIRE_TLS: false,
  SMTP_USER: "dev-smtp-user",
  MAIL_FROM_ADDRESS: "sign-in@two-skies.example",
  // Tests and benchmarks share one IP address.
  MAX_SENDS_PER_IP_PER_HOUR: 2000,
};

export const EMULATOR_SECRETS = { SMTP_PASSWORD: "dev-smtp-password", HMAC_SECRET: "dev-hmac-secret" };
