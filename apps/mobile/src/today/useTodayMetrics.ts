import { useWindowDimensions } from "react-native";
import { useChildLayout } from "@/child/useChildLayout";

const PHONE_METRICS = {
  margin: 16,
  gap: 10,
  cardPadding: 12,
  /** The fraction of the window's height that the house keeps when the cards need to scroll. */
  minHeroRatio: 0.21,
  captionFontSize: 13,
  labelFontSize: 15,
  bodyFontSize: 17,
  headingFontSize: 20,
  titleFontSize: 26,
  homeNameFontSize: 36,
  dayIconSize: 38,
  buttonPictureSize: 46,
  /** How far the text-to-speech button rises above the answer card, whose corner it overlaps. */
  speechButtonOffset: 26,
};

type SizeMetrics = typeof PHONE_METRICS;

/** The tallest answer card fits a 320 × 568 phone without scrolling, and seven day cells are 44 points wide each. */
const COMPACT_METRICS: SizeMetrics = {
  margin: 6,
  gap: 7,
  cardPadding: 8,
  minHeroRatio: 0.22,
  captionFontSize: 12,
  labelFontSize: 13,
  bodyFontSize: 15,
  headingFontSize: 17,
  titleFontSize: 22,
  homeNameFontSize: 30,
  dayIconSize: 32,
  buttonPictureSize: 34,
  speechButtonOffset: 34,
};

const TABLET_METRICS: SizeMetrics = {
  margin: 24,
  gap: 16,
  cardPadding: 20,
  minHeroRatio: 0.35,
  captionFontSize: 18,
  labelFontSize: 20,
  bodyFontSize: 22,
  headingFontSize: 28,
  titleFontSize: 38,
  homeNameFontSize: 54,
  dayIconSize: 58,
  buttonPictureSize: 72,
  speechButtonOffset: 20,
};

/** A smaller tablet has the tablet layout with the phone's sizes. */
const MIN_LARGE_TABLET_SIZE = 700;
/** The answer card's share of the content width. */
const TABLET_ANSWER_RATIO = { portrait: 0.62, landscape: 0.5 };

export function useTodayMetrics(): SizeMetrics & { answerWidth: number } {
  const { width, height } = useWindowDimensions();
  const { isCompact, isTablet, isLandscape } = useChildLayout();
  const phoneMetrics = isCompact ? COMPACT_METRICS : PHONE_METRICS;
  const metrics = Math.min(width, height) >= MIN_LARGE_TABLET_SIZE ? TABLET_METRICS : phoneMetrics;
  const answerRatio = isTablet ? TABLET_ANSWER_RATIO[isLandscape ? "landscape" : "portrait"] : 1;
  return { ...metrics, answerWidth: Math.round((width - 2 * metrics.margin) * answerRatio) };
}
