import { LANGUAGES, type IsoWeekday, type Language } from "@two-skies/core";
import { Icon, MenuGroup, parentColors } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { listHomeOptions } from "@/forms/HomeField";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { ChoiceRow } from "./ChoiceRow";
import { selectSettings, settingsChanged } from "./settingsSlice";

/** Not translated, so that a parent finds their language whichever one is active. */
const LANGUAGE_NAMES: Record<Language, string> = { en: "English", es: "Español", fr: "Français", de: "Deutsch" };
const FIRST_WEEKDAYS: IsoWeekday[] = [1, 6, 7];

/** The settings that apply as soon as they are selected. */
export function PreferenceRows(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatWeekday } = useDateFormatter();
  const settings = useAppSelector(selectSettings);
  const homeNames = useAppSelector(selectHomeNames);

  return (
    <MenuGroup title={t("settings.preferencesGroup")}>
      <ChoiceRow
        icon="language"
        title={t("settings.language.title")}
        options={[
          { value: null, label: t("settings.language.device") },
          ...LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
        ]}
        value={settings.language}
        onChange={(language) => dispatch(settingsChanged({ language }))}
      />
      <ChoiceRow
        icon="calendar"
        title={t("settings.firstDayOfWeek.title")}
        options={[
          { value: null, label: t("settings.firstDayOfWeek.device") },
          ...FIRST_WEEKDAYS.map((weekday) => ({ value: weekday, label: formatWeekday(weekday, "weekdayLong") })),
        ]}
        value={settings.firstDayOfWeek}
        onChange={(firstDayOfWeek) => dispatch(settingsChanged({ firstDayOfWeek }))}
      />
      <ChoiceRow
        icon="phone-portrait"
        title={t("settings.deviceHome.title")}
        hint={t("settings.deviceHome.hint")}
        options={[
          {
            value: null,
            label: t("settings.deviceHome.travels"),
            leading: <Icon name="swap-horizontal" color={parentColors.primary} size={28} />,
          },
          ...listHomeOptions(homeNames).map((option) => ({
            ...option,
            label: t("settings.deviceHome.stays", { home: option.label }),
          })),
        ]}
        value={settings.deviceHome}
        onChange={(deviceHome) => dispatch(settingsChanged({ deviceHome }))}
      />
    </MenuGroup>
  );
}
