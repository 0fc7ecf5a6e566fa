import { setAlternatingHome, setHolidayAlternation, type HolidayDraft, type YearHomeField } from "@two-skies/core";
import { ChoiceField, FieldRow } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { listHomeOptions } from "@/forms/HomeField";
import { SelectField } from "@/forms/SelectField";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";

/** A home's icon, a name of 20 characters and the chevron. */
const YEAR_FIELD_WIDTH = 260;

type Props = { draft: HolidayDraft; onChange: (draft: HolidayDraft) => void; oddYearError: string | undefined };

export function HolidayHomeFields({ draft, onChange, oddYearError }: Props): ReactNode {
  const { t } = useTranslation();
  const homeOptions = listHomeOptions(useAppSelector(selectHomeNames));

  function renderYearField(field: YearHomeField, error?: string): ReactNode {
    return (
      <SelectField
        label={t(`holidays.${field}`)}
        error={error}
        options={[...homeOptions, { value: null, label: t("holidays.followPattern") }]}
        value={draft[field]}
        onChange={(home) => onChange(setAlternatingHome(draft, field, home))}
      />
    );
  }

  return (
    <>
      <ChoiceField
        label={t("holidays.alternation")}
        options={[
          { value: true, label: t("holidays.alternating") },
          { value: false, label: t("holidays.sameHome") },
        ]}
        value={draft.isAlternating}
        onChange={(isAlternating) => onChange(setHolidayAlternation(draft, isAlternating))}
      />
      {draft.isAlternating ? (
        <FieldRow minColumnWidth={YEAR_FIELD_WIDTH}>
          {renderYearField("evenYearHome")}
          {renderYearField("oddYearHome", oddYearError)}
        </FieldRow>
      ) : (
        <ChoiceField
          label={t("common.nights.home")}
          options={homeOptions}
          value={draft.evenYearHome}
          onChange={(home) => onChange({ ...draft, evenYearHome: home, oddYearHome: home })}
        />
      )}
    </>
  );
}
