import { Icon, parentColors, ParentPressable, ParentText, radius, touchTarget } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

const KEY_HEIGHT_RATIO = 0.088;
const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

type Props = {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
};

export function Keypad({ isDisabled, onDigit, onDelete, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const keyStyle = [styles.key, { height: Math.round(windowHeight * KEY_HEIGHT_RATIO) }];

  function renderDigitKey(digit: string): ReactNode {
    return (
      <ParentPressable key={digit} label={digit} disabled={isDisabled} onPress={() => onDigit(digit)} style={keyStyle}>
        <ParentText variant="title" maxFontSizeMultiplier={1.3} style={styles.digit}>
          {digit}
        </ParentText>
      </ParentPressable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join("")} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <ParentPressable
          label={t("parentalGate.deleteDigit")}
          disabled={isDisabled}
          onPress={onDelete}
          style={keyStyle}
        >
          <Icon name="backspace" color={parentColors.text} size={28} />
        </ParentPressable>
        {renderDigitKey("0")}
        <ParentPressable
          label={t("parentalGate.submit")}
          disabled={isDisabled}
          onPress={onSubmit}
          style={[keyStyle, styles.submitKey]}
        >
          <Icon name="checkmark" color={parentColors.onPrimary} size={32} />
        </ParentPressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: 10 },
  row: { flexDirection: "row", gap: 10 },
  key: {
    flex: 1,
    minHeight: touchTarget.parent,
    maxHeight: 80,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.parent,
    backgroundColor: parentColors.surface,
  },
  submitKey: { backgroundColor: parentColors.primary },
  digit: { fontSize: 28 },
});
