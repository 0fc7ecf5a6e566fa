import { useIsLargeText, useSizeClass, type SizeClass } from "@two-skies/ui";
import { useWindowDimensions } from "react-native";
import { useChildLayout } from "@/child/useChildLayout";

type TodayMetrics = {
  margin: number;
  gap: number;
  cardPadding: number;
  /** The fraction of the window's height that the house keeps when the cards need to scroll. */
  minSceneRatio: number;
  dayIconSize: number;
  buttonPictureSize: number;
  /** How far the text-to-speech button rises above the answer card, whose corner it overlaps. */
  speechButtonOffset: number;
};

const TODAY_METRICS: Record<SizeClass, TodayMetrics> = {
  // The tallest answer card fits a 320 × 568 phone without scrolling, and seven day cells are 44 points wide each.
  compact: {
    margin: 6,
    gap: 7,
    cardPadding: 8,
    minSceneRatio: 0.22,
    dayIconSize: 32,
    buttonPictureSize: 34,
    speechButtonOffset: 34,
  },
  regular: {
    margin: 16,
    gap: 10,
    cardPadding: 12,
    minSceneRatio: 0.21,
    dayIconSize: 38,
    buttonPictureSize: 46,
    speechButtonOffset: 30,
  },
  large: {
    margin: 24,
    gap: 16,
    cardPadding: 20,
    minSceneRatio: 0.32,
    dayIconSize: 58,
    buttonPictureSize: 72,
    speechButtonOffset: 24,
  },
};

/** The answer card's share of the content width. */
const TABLET_ANSWER_RATIO = { portrait: 0.62, landscape: 0.5 };

export function useTodayMetrics(): TodayMetrics & { answerWidth: number } {
  const { width } = useWindowDimensions();
  const { isTablet, isLandscape } = useChildLayout();
  const metrics = TODAY_METRICS[useSizeClass()];
  const isLargeText = useIsLargeText();
  const answerRatio = isTablet && !isLargeText ? TABLET_ANSWER_RATIO[isLandscape ? "landscape" : "portrait"] : 1;
  return { ...metrics, answerWidth: Math.round((width - 2 * metrics.margin) * answerRatio) };
}
