import { StepperField, type StepperFieldProps } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function NumberField(props: Omit<StepperFieldProps, "decreaseLabel" | "increaseLabel">): ReactNode {
  const { t } = useTranslation();
  const { label } = props;
  return (
    <StepperField
      {...props}
      decreaseLabel={t("common.form.decrease", { label })}
      increaseLabel={t("common.form.increase", { label })}
    />
  );
}
