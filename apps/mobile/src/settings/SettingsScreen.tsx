import { trimNames, validateNames, type NamesDraft } from "@two-skies/core";
import { Button, MenuGroup, MenuRow, Row, useToast } from "@two-skies/ui";
import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { shallowEqual } from "react-redux";
import { UnsavedChangesGuard } from "@/forms/UnsavedChangesGuard";
import { useDraft } from "@/forms/useDraft";
import { ParentScreen } from "@/navigation/ParentScreen";
import { NameFields } from "@/profile/NameFields";
import { selectChildName, selectHomeNames } from "@/profile/profileSelectors";
import { namesChanged } from "@/profile/profileSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { PreferenceRows } from "./PreferenceRows";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const childName = useAppSelector(selectChildName);
  const { A: homeAName, B: homeBName } = useAppSelector(selectHomeNames);
  const { draft, updateDraft, errors, submitDraft } = useDraft(
    () => ({ childName: childName ?? "", homeAName, homeBName }),
    validateNames,
  );
  // The screen stays open after a save, so the draft is compared with the stored names and not with its initial value.
  const hasChanges = !shallowEqual(trimNames(draft), { childName, homeAName, homeBName });

  function saveNames(names: NamesDraft): void {
    dispatch(namesChanged(trimNames(names)));
    Keyboard.dismiss();
    showToast(t("settings.namesSaved"));
  }

  return (
    <ParentScreen
      title={t("settings.title")}
      footer={hasChanges && <Button label={t("settings.saveNames")} onPress={() => submitDraft(saveNames)} />}
    >
      <NameFields names={draft} errors={errors} onChange={updateDraft} />
      <PreferenceRows />
      <MenuGroup title={t("settings.aboutGroup")}>
        <MenuRow
          icon="shield-checkmark"
          title={t("privacy.title")}
          detail={t("settings.privacyDetail")}
          onPress={() => router.navigate("/parent/privacy")}
        />
        <Row icon="information-circle" title={t("settings.version")} detail={Constants.expoConfig?.version} />
      </MenuGroup>
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </ParentScreen>
  );
}
