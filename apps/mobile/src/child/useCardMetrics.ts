import { useChildLayout, type SizeClass } from "./useChildLayout";

type CardMetrics = {
  cardPadding: number;
  /** The picture at the start of a row, such as an event's. */
  rowPictureSize: number;
  fontSizes: Record<"caption" | "label" | "body" | "heading" | "title" | "display", number>;
};

const CARD_METRICS: Record<SizeClass, CardMetrics> = {
  compact: {
    cardPadding: 8,
    rowPictureSize: 40,
    fontSizes: { caption: 12, label: 13, body: 15, heading: 17, title: 22, display: 30 },
  },
  regular: {
    cardPadding: 12,
    rowPictureSize: 40,
    fontSizes: { caption: 13, label: 15, body: 17, heading: 20, title: 26, display: 36 },
  },
  large: {
    cardPadding: 20,
    rowPictureSize: 56,
    fontSizes: { caption: 18, label: 20, body: 22, heading: 28, title: 38, display: 54 },
  },
};

export function useCardMetrics(): CardMetrics {
  return CARD_METRICS[useChildLayout().sizeClass];
}
