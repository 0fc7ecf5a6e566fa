import { Headline } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { CloudCopy } from "./cloudCopy";
import { CloudPicture } from "./CloudPicture";

export function UnusableCopyNotice({ status }: { status: Exclude<CloudCopy["status"], "readable"> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Headline
      picture={<CloudPicture isPuzzled />}
      title={t(`account.unusable.${status}.title`)}
      message={t(`account.unusable.${status}.message`)}
    />
  );
}
