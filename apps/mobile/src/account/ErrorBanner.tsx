import type { BackendError } from "@two-skies/backend-client";
import { Banner } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "./getErrorMessage";

export function ErrorBanner(error: BackendError): ReactNode {
  const { t } = useTranslation();
  return <Banner tone="warning" message={getErrorMessage(t, error)} />;
}
