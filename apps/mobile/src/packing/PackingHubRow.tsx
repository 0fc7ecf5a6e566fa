import { MenuRow } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "@/store/hooks";
import { selectPackingItems } from "./packingSelectors";

export function PackingHubRow(): ReactNode {
  const { t } = useTranslation();
  const itemCount = useAppSelector(selectPackingItems).length;
  return (
    <MenuRow
      icon="bag-handle"
      title={t("packing.list.title")}
      detail={itemCount === 0 ? t("packing.list.emptyStatus") : t("packing.list.itemCount", { count: itemCount })}
      onPress={() => router.navigate("/parent/packing-list")}
    />
  );
}
