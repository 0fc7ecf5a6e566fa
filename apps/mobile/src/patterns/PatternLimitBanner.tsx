import { LIMITS } from "@two-skies/core";
import { Banner } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function PatternLimitBanner(): ReactNode {
  const { t } = useTranslation();
  return <Banner tone="warning" message={t("patterns.limit", { limit: LIMITS.patternCount })} />;
}
