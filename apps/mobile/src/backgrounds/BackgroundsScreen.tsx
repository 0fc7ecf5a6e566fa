import { BackgroundScene } from "@two-skies/artwork";
import { BACKGROUND_IDS } from "@two-skies/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChildScreen } from "@/child/ChildScreen";
import { PictureChoiceGrid } from "@/child/PictureChoiceGrid";
import { useChildLayout } from "@/child/useChildLayout";
import { useContentSize } from "@/child/useContentSize";
import { selectBackgroundId } from "@/profile/profileSelectors";
import { backgroundSelected } from "@/profile/profileSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

const THUMBNAIL_HORIZON_RATIO = 0.76;
const LANDSCAPE_CONTENT_WIDTH = 1040;

export function BackgroundsScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedId = useAppSelector(selectBackgroundId);
  const { isCompact, isLandscape } = useChildLayout();
  const maxContentWidth = isLandscape ? LANDSCAPE_CONTENT_WIDTH : undefined;
  const size = useContentSize({ maxContentWidth });
  const portraitColumnCount = isCompact ? 3 : 2;

  return (
    <ChildScreen
      title={t("backgrounds.title")}
      getSpeechText={() => t("backgrounds.speech", { name: t(`backgrounds.names.${selectedId}`) })}
      maxContentWidth={maxContentWidth}
    >
      <PictureChoiceGrid
        label={t("backgrounds.title")}
        values={BACKGROUND_IDS}
        selectedValue={selectedId}
        size={size}
        columnCount={isLandscape ? 4 : portraitColumnCount}
        getLabel={(backgroundId) => t(`backgrounds.names.${backgroundId}`)}
        renderPicture={(backgroundId, { width, height }) => (
          <BackgroundScene
            backgroundId={backgroundId}
            width={width}
            height={height}
            horizonY={height * THUMBNAIL_HORIZON_RATIO}
          />
        )}
        onSelect={(backgroundId) => dispatch(backgroundSelected(backgroundId))}
      />
    </ChildScreen>
  );
}
