import { Screen, ScreenHeader, type ScreenProps } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useGoBack } from "./useGoBack";

type Props = Omit<ScreenProps, "header"> & {
  title: string;
  /** By default the back button leaves the route. */
  onBack?: () => void;
  headerAction?: ReactNode;
};

/** The frame of a parent screen with a back button and a title. */
export function ParentScreen({ title, onBack, headerAction, ...screenProps }: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack("/parent");
  const header = (
    <ScreenHeader title={title} backLabel={t("common.back")} onBack={onBack ?? goBack} trailing={headerAction} />
  );
  return <Screen header={header} {...screenProps} />;
}
