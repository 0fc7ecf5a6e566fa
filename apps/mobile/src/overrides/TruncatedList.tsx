import { Button } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

const VISIBLE_ROW_COUNT = 3;

/** Shows its first rows, and a button for the rest. */
export function TruncatedList({ children }: { children: ReactNode[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenRowCount = children.length - VISIBLE_ROW_COUNT;

  // The button is as tall as a row, so it never replaces only one.
  if (isExpanded || hiddenRowCount <= 1) return children;
  return (
    <>
      {children.slice(0, VISIBLE_ROW_COUNT)}
      <Button
        variant="text"
        label={t("overrides.preview.showMore", { hiddenRowCount })}
        onPress={() => setIsExpanded(true)}
      />
    </>
  );
}
