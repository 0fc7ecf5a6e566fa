import { HomeIcon } from "@two-skies/artwork";
import { validateNames, type NameErrors, type NamesDraft } from "@two-skies/core";
import { useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { RecordTextField } from "@/forms/RecordTextField";

export type NameFieldsHandle = {
  /** Focusing also scrolls the field into view on a small screen. */
  focusFirstInvalidField: () => void;
};

type Props = {
  names: NamesDraft;
  errors: NameErrors;
  onChange: (changes: Partial<NamesDraft>) => void;
  ref?: Ref<NameFieldsHandle>;
};

export function NameFields({ names, errors, onChange, ref }: Props): ReactNode {
  const { t } = useTranslation();
  const childInputRef = useRef<TextInput>(null);
  const homeAInputRef = useRef<TextInput>(null);
  const homeBInputRef = useRef<TextInput>(null);

  useImperativeHandle(ref, () => ({
    focusFirstInvalidField(): void {
      const { childName, homeAName, homeBName } = validateNames(names);
      if (childName) childInputRef.current?.focus();
      else if (homeAName) homeAInputRef.current?.focus();
      else if (homeBName) homeBInputRef.current?.focus();
    },
  }));

  return (
    <>
      <RecordTextField
        ref={childInputRef}
        fieldName="childName"
        label={t("setup.names.childName")}
        value={names.childName}
        textError={errors.childName}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(childName) => onChange({ childName })}
        onSubmitEditing={() => homeAInputRef.current?.focus()}
      />
      <RecordTextField
        ref={homeAInputRef}
        fieldName="homeName"
        label={t("setup.names.homeAName")}
        placeholder={t("setup.names.homeAPlaceholder")}
        leading={<HomeIcon home="A" size={32} />}
        value={names.homeAName}
        textError={errors.homeAName}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(homeAName) => onChange({ homeAName })}
        onSubmitEditing={() => homeBInputRef.current?.focus()}
      />
      <RecordTextField
        ref={homeBInputRef}
        fieldName="homeName"
        label={t("setup.names.homeBName")}
        placeholder={t("setup.names.homeBPlaceholder")}
        leading={<HomeIcon home="B" size={32} />}
        value={names.homeBName}
        textError={errors.homeBName === "duplicate" ? undefined : errors.homeBName}
        error={errors.homeBName === "duplicate" ? t("setup.names.duplicate") : undefined}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(homeBName) => onChange({ homeBName })}
      />
    </>
  );
}
