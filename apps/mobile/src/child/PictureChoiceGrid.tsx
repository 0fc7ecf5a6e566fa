import {
  CheckBadge,
  childCardStyle,
  childColors,
  ChildText,
  radius,
  spacing,
  useChildFontSizes,
  useIsLargeText,
} from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { SoundName } from "@/services/feedbackServices";
import { ChildButton } from "./ChildButton";
import { selectedCardStyle } from "./selectedCardStyle";
import { CARD_GAP, type Size } from "./useContentSize";

const BORDER_WIDTH = 4;
const MIN_LARGE_TILE_HEIGHT = 160;
/** The height under a picture, in font sizes of its label. */
const LABEL_HEIGHT_RATIO = 1.8;

type Props<Value> = {
  label: string;
  values: readonly Value[];
  selectedValue: Value | undefined;
  /** The area that the tiles fill. */
  size: Size;
  columnCount: number;
  sound?: SoundName;
  getLabel: (value: Value) => string;
  renderPicture: (value: Value, size: Size) => ReactNode;
  onSelect: (value: Value) => void;
};

/** Tiles with a picture and a word. The selected one has a frame and a check mark. */
export function PictureChoiceGrid<Value extends string>({
  label,
  values,
  selectedValue,
  size,
  columnCount,
  sound,
  getLabel,
  renderPicture,
  onSelect,
}: Props<Value>): ReactNode {
  const fontSizes = useChildFontSizes();
  const isLargeText = useIsLargeText();
  // Large text has fewer and wider tiles of the same height, and the screen scrolls.
  const width = getTileLength(size.width, isLargeText ? Math.max(columnCount - 1, 2) : columnCount);
  const height = getTileLength(size.height, Math.ceil(values.length / columnCount));
  const labelVariant = height >= MIN_LARGE_TILE_HEIGHT ? "heading" : "bodyBold";
  const labelHeight = Math.ceil(fontSizes[labelVariant] * LABEL_HEIGHT_RATIO);
  const pictureSize = { width: width - 2 * BORDER_WIDTH, height: height - 2 * BORDER_WIDTH - labelHeight };

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <ChildButton
            key={value}
            role="radio"
            aria-checked={isSelected}
            label={getLabel(value)}
            sound={sound}
            onPress={() => onSelect(value)}
            style={[styles.tile, { width, minHeight: height }, isSelected && selectedCardStyle]}
          >
            <View style={[styles.picture, pictureSize]}>{renderPicture(value, pictureSize)}</View>
            <ChildText variant={labelVariant} isCentered numberOfLines={1} adjustsFontSizeToFit>
              {getLabel(value)}
            </ChildText>
            {isSelected && <CheckBadge size={30} style={styles.checkMark} />}
          </ChildButton>
        );
      })}
    </View>
  );
}

function getTileLength(totalLength: number, tileCount: number): number {
  return Math.floor((totalLength - CARD_GAP * (tileCount - 1)) / tileCount);
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: CARD_GAP },
  tile: { ...childCardStyle, gap: 3, borderWidth: BORDER_WIDTH, borderColor: childColors.card },
  picture: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderTopLeftRadius: radius.child - BORDER_WIDTH,
    borderTopRightRadius: radius.child - BORDER_WIDTH,
  },
  checkMark: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    borderWidth: 2,
    borderColor: childColors.card,
  },
});
