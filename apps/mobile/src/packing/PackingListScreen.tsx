import { BagPicture, PackingIcon } from "@two-skies/artwork";
import { LIMITS, type PackingItem } from "@two-skies/core";
import { MenuRow } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyListPicture } from "@/forms/EmptyListPicture";
import { RecordListScreen } from "@/forms/RecordListScreen";
import { useAppSelector } from "@/store/hooks";
import { getPackingItemName } from "./describePacking";
import { PackingItemSheet } from "./PackingItemSheet";
import { selectPackingItems } from "./packingSelectors";

const EMPTY_PICTURE = (
  <EmptyListPicture
    left={<PackingIcon iconId="teddy" size={52} />}
    center={<BagPicture size={104} />}
    right={<PackingIcon iconId="toothbrush" size={52} />}
  />
);

/** The parent's list of things that go with the child at each switch. */
export function PackingListScreen(): ReactNode {
  const { t } = useTranslation();
  const items = useAppSelector(selectPackingItems);
  const [sheet, setSheet] = useState<{ item?: PackingItem } | null>(null);

  return (
    <>
      <RecordListScreen
        title={t("packing.list.title")}
        sections={[{ title: t("packing.list.sectionTitle"), items }]}
        getItemId={({ id }) => id}
        renderRow={(item) => (
          <MenuRow
            title={getPackingItemName(item)}
            leading={<PackingIcon iconId={item.icon} size={44} />}
            onPress={() => setSheet({ item })}
          />
        )}
        addLabel={t("packing.list.add")}
        onAdd={() => setSheet({})}
        emptyState={{
          picture: EMPTY_PICTURE,
          title: t("packing.list.emptyTitle"),
          message: t("packing.list.emptyMessage"),
        }}
        maxItemCount={LIMITS.packingItemCount}
      />
      {sheet && <PackingItemSheet item={sheet.item} onClose={() => setSheet(null)} />}
    </>
  );
}
