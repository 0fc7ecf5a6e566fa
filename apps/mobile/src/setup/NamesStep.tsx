import { Button, ParentText, Screen, spacing, useIsShortWindow } from "@two-skies/ui";
import { useRef, useState, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { NameFields, type NameFieldsHandle } from "@/profile/NameFields";
import { SetupProgress } from "./SetupProgress";
import { WelcomePicture } from "./WelcomePicture";

type Props = ComponentProps<typeof NameFields> & { onSubmit: () => void; onRestore: () => void };

export function NamesStep({ onSubmit, onRestore, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const fieldsRef = useRef<NameFieldsHandle>(null);
  // Above the keyboard, with a small phone or large text, a second footer button would hide the focused field.
  const isCompact = useIsShortWindow();
  // Above the fields the restore button shows without scrolling, but it would push the errors of a submit out of view.
  const [wasSubmitted, setWasSubmitted] = useState(false);

  function submitNames(): void {
    setWasSubmitted(true);
    fieldsRef.current?.focusFirstInvalidField();
    onSubmit();
  }

  const restoreButton = <Button label={t("setup.restore")} variant="text" onPress={onRestore} />;
  const footer = (
    <>
      <Button label={t("setup.chooseSchedule")} onPress={submitNames} />
      {!isCompact && restoreButton}
    </>
  );

  return (
    <Screen header={<SetupProgress step="names" />} footer={footer}>
      <View style={styles.introduction}>
        <WelcomePicture houseWidth={Math.round(height * (isCompact ? 0.1 : 0.16))} />
        <ParentText variant="display" role="heading" isCentered style={isCompact && styles.compactTitle}>
          {t("setup.title")}
        </ParentText>
        <ParentText tone="muted" isCentered>
          {t("setup.message")}
        </ParentText>
      </View>
      {isCompact && !wasSubmitted && restoreButton}
      <NameFields {...fieldProps} ref={fieldsRef} />
      {isCompact && wasSubmitted && restoreButton}
      {!isCompact && <View style={styles.spacer} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: "flex-end", gap: spacing.xs },
  compactTitle: { fontSize: 24 },
  spacer: { flexGrow: 1 },
});
