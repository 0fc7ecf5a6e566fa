import { TEXT_FIELDS, type TextError, type TextFieldName } from "@two-skies/core";
import { TextField } from "@two-skies/ui";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

type Props = ComponentProps<typeof TextField> & { fieldName: TextFieldName; textError: TextError | undefined };

/** A text field that words the result of `validateText`. Any other `error` is shown as given. */
export function RecordTextField({ fieldName, textError, error, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { maxLength } = TEXT_FIELDS[fieldName];
  return <TextField {...fieldProps} error={textError ? t(`common.form.${textError}`, { maxLength }) : error} />;
}
