import { Button, EmptyState, FloatingAddButton, ParentText } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ParentScreen } from "@/navigation/ParentScreen";
import { RecordList, type RecordListProps } from "./RecordList";
import { Sheet } from "./Sheet";

type Props<Item> = RecordListProps<Item> & {
  title: string;
  addLabel: string;
  onAdd: () => void;
  emptyState: { picture: ReactNode; title: string; message: string };
  /** With this many items, the add button explains the limit and does not call `onAdd`. */
  maxItemCount: number;
};

export function RecordListScreen<Item>({
  title,
  addLabel,
  onAdd,
  emptyState,
  maxItemCount,
  ...listProps
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);
  const closeLimitSheet = (): void => setIsLimitSheetOpen(false);
  const itemCount = listProps.sections.reduce((total, { items }) => total + items.length, 0);

  if (itemCount === 0) {
    return (
      <ParentScreen title={title}>
        <EmptyState {...emptyState}>
          <Button label={addLabel} icon="add" onPress={onAdd} />
        </EmptyState>
      </ParentScreen>
    );
  }

  return (
    <ParentScreen title={title} isScrollable={false}>
      <RecordList {...listProps} />
      <FloatingAddButton
        label={addLabel}
        onPress={itemCount < maxItemCount ? onAdd : () => setIsLimitSheetOpen(true)}
      />
      {isLimitSheetOpen && (
        <Sheet
          title={t("common.list.fullTitle")}
          onClose={closeLimitSheet}
          footer={<Button label={t("common.list.backToList")} onPress={closeLimitSheet} />}
        >
          <ParentText tone="muted">{t("common.list.fullMessage", { maxItemCount })}</ParentText>
        </Sheet>
      )}
    </ParentScreen>
  );
}
