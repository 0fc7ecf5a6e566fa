import { BagPicture } from "@two-skies/artwork";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChildScreen } from "@/child/ChildScreen";
import { PictureMessage } from "@/child/PictureMessage";
import { TodayButton } from "@/child/TodayButton";
import { useGoBack } from "@/navigation/useGoBack";
import { useAppSelector } from "@/store/hooks";
import { describeChecklist } from "./describePacking";
import { MAX_GRID_WIDTH, PackingGrid } from "./PackingGrid";
import { PackingProgress } from "./PackingProgress";
import { selectPackingChecklist, selectPackingItems } from "./packingSelectors";

/** The child's checklist for the coming switch. */
export function PackingScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack("/");
  const checklist = useAppSelector(selectPackingChecklist);
  const hasItems = useAppSelector(selectPackingItems).length > 0;

  if (checklist === null) {
    const title = t("packing.empty.title");
    const message = t(hasItems ? "packing.empty.noSwitch" : "packing.empty.noItems");
    return (
      <ChildScreen
        backgroundLayout={{}}
        getSpeechText={() => `${title}. ${message}`}
        footer={<TodayButton onPress={goBack} />}
      >
        <PictureMessage Picture={BagPicture} title={title} message={message} />
      </ChildScreen>
    );
  }

  return (
    <ChildScreen
      title={t("packing.title")}
      maxContentWidth={MAX_GRID_WIDTH}
      getSpeechText={(context) => describeChecklist(checklist, context)}
      footer={<PackingProgress checklist={checklist} />}
    >
      <PackingGrid checklist={checklist} />
    </ChildScreen>
  );
}
