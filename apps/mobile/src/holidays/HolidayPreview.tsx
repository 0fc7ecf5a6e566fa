import { HomeIcon } from "@two-skies/artwork";
import type { HolidayPreviewOccurrence } from "@two-skies/core";
import { Field, MenuGroup, Row } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDateRangeFormatter } from "@/forms/useDateRangeFormatter";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";

export function HolidayPreview({ occurrences }: { occurrences: HolidayPreviewOccurrence[] }): ReactNode {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  const homeNames = useAppSelector(selectHomeNames);

  function describeNights(occurrence: HolidayPreviewOccurrence): string {
    const dates = formatDateRange(occurrence, "short");
    const count = occurrence.overriddenNightCount;
    return count === 0 ? dates : `${dates}\n${t("holidays.preview.overridden", { count })}`;
  }

  return (
    <Field label={t("holidays.preview.title")}>
      <MenuGroup>
        {occurrences.map((occurrence) => (
          <Row
            key={occurrence.anchorYear}
            leading={<HomeIcon home={occurrence.home} size={34} />}
            title={`${occurrence.anchorYear} · ${homeNames[occurrence.home]}`}
            detail={describeNights(occurrence)}
            detailTone={occurrence.overriddenNightCount === 0 ? "muted" : "primary"}
          />
        ))}
      </MenuGroup>
    </Field>
  );
}
