import { BottomSheet } from "@two-skies/ui";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function Sheet(props: Omit<ComponentProps<typeof BottomSheet>, "closeLabel">): ReactNode {
  const { t } = useTranslation();
  return <BottomSheet closeLabel={t("common.close")} {...props} />;
}
