import type { BackendError } from "@two-skies/backend-client";
import type { TFunction } from "i18next";

export function getErrorMessage(t: TFunction, { reason, retryAfterSeconds = 60 }: BackendError): string {
  if (reason === "invalidRequest") return t("account.errors.serverError");
  if (reason !== "rateLimited") return t(`account.errors.${reason}`);

  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  if (minuteCount < 60) return t("account.rateLimited.minutes", { count: minuteCount });
  return t("account.rateLimited.hours", { count: Math.ceil(minuteCount / 60) });
}
