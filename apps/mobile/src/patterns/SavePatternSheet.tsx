import { exceedsPatternLimit, getPatternPeriod, type PatternChange, type PatternChangeOptions } from "@two-skies/core";
import { Button, MenuGroup, ParentText, RadioCard, Row, spacing } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Confirmation } from "@/forms/Confirmation";
import { Sheet } from "@/forms/Sheet";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { ChangedNights } from "./ChangedNights";
import { PatternLimitBanner } from "./PatternLimitBanner";
import { usePatternLabels } from "./usePatternLabels";

type Props = { options: PatternChangeOptions; onSave: (change: PatternChange) => void; onClose: () => void };

/** Lets the parent pick one of `options`, and shows what it does to the calendar before anything is stored. */
export function SavePatternSheet({ options, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateInContext } = useDateFormatter();
  const { describePattern } = usePatternLabels();
  const [change, setChange] = useState(options[0]);
  const [isConfirmingReplacement, setIsConfirmingReplacement] = useState(false);
  const hasChoice = options.length > 1;

  function describeScope({ patterns, savedPattern }: PatternChange): string {
    const { firstDate, lastDate } = getPatternPeriod(patterns, savedPattern);
    const start = firstDate && formatDateInContext(firstDate, "long");
    const end = lastDate && formatDateInContext(lastDate, "long");
    if (start) return end ? t("patterns.scope.between", { start, end }) : t("patterns.scope.from", { start });
    return end ? t("patterns.scope.until", { end }) : t("patterns.scope.all");
  }

  const footer = (
    <Button
      label={t(`patterns.saving.${change.mode}.confirm`)}
      isDisabled={exceedsPatternLimit(change)}
      onPress={() => (change.replacedPatterns.length > 0 ? setIsConfirmingReplacement(true) : onSave(change))}
    />
  );

  return (
    <Sheet
      title={t(hasChoice ? "patterns.saving.question" : "patterns.saving.review")}
      footer={footer}
      onClose={onClose}
    >
      {exceedsPatternLimit(change) && <PatternLimitBanner />}
      {hasChoice ? (
        <View role="radiogroup" aria-label={t("patterns.saving.question")} style={styles.options}>
          {options.map((option) => (
            <RadioCard
              key={option.mode}
              title={t(`patterns.saving.${option.mode}.title`)}
              description={describeScope(option)}
              isChecked={option === change}
              onPress={() => setChange(option)}
            />
          ))}
        </View>
      ) : (
        <ParentText tone="muted">{describeScope(change)}</ParentText>
      )}
      <ChangedNights nextPatterns={change.patterns} />
      {isConfirmingReplacement && (
        <Confirmation
          title={t("patterns.replacement.title", { count: change.replacedPatterns.length })}
          message={t("patterns.replacement.message", {
            date: formatDateInContext(change.savedPattern.startDate, "long"),
          })}
          confirmLabel={t("patterns.replacement.confirm")}
          isDestructive
          onConfirm={() => onSave(change)}
          onCancel={() => setIsConfirmingReplacement(false)}
        >
          <MenuGroup>
            {change.replacedPatterns.map((pattern) => (
              <Row key={pattern.id} icon="repeat" title={describePattern(pattern)} />
            ))}
          </MenuGroup>
        </Confirmation>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
