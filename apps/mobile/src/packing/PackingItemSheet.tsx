import { PackingIcon } from "@two-skies/artwork";
import { PACKING_ICON_IDS, suggestPackingIcon, validateText, type PackingItem } from "@two-skies/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "@/forms/FormSheet";
import { IconChoiceField } from "@/forms/IconChoiceField";
import { listInvalidFieldLabels } from "@/forms/listInvalidFieldLabels";
import { RecordTextField } from "@/forms/RecordTextField";
import { useDraft } from "@/forms/useDraft";
import { useFormCompletion } from "@/forms/useFormCompletion";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { getPackingItemName } from "./describePacking";
import { selectPackingItems } from "./packingSelectors";
import { packingItemDeleted, packingItemSaved } from "./packingSlice";

/** Edits `item`, or adds an item when there is none. */
export function PackingItemSheet({ item, onClose }: { item?: PackingItem; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const completeForm = useFormCompletion(onClose);
  const { random } = useServices();
  const items = useAppSelector(selectPackingItems);
  const { draft, updateDraft, hasChanges, errors, submitDraft } = useDraft(
    () => ({
      id: item?.id ?? random.createId(),
      icon: item?.icon ?? suggestPackingIcon(items),
      name: item?.name ?? "",
    }),
    ({ name }) => ({ name: validateText("packingItemName", name) }),
  );

  function saveItem({ id, icon, name }: typeof draft): void {
    completeForm(packingItemSaved({ id, icon, name: name.trim() || undefined }), t("packing.form.saved"));
  }

  const deletion = item && {
    label: t("packing.form.delete"),
    title: t("packing.form.deleteTitle", { name: getPackingItemName(item) }),
    message: t("packing.form.deleteMessage"),
    onDelete: () => completeForm(packingItemDeleted(item.id), t("packing.form.deleted")),
  };

  return (
    <FormSheet
      title={t(item ? "packing.form.editTitle" : "packing.list.add")}
      saveLabel={t("packing.form.save")}
      hasChanges={hasChanges}
      invalidFieldLabels={listInvalidFieldLabels(errors, { name: t("packing.form.nameShort") })}
      deletion={deletion}
      onSave={() => submitDraft(saveItem)}
      onClose={onClose}
    >
      <RecordTextField
        fieldName="packingItemName"
        label={t("packing.form.name")}
        placeholder={t(`packing.icons.${draft.icon}`)}
        leading={<PackingIcon iconId={draft.icon} size={32} />}
        value={draft.name}
        textError={errors.name}
        returnKeyType="done"
        onChangeText={(name) => updateDraft({ name })}
      />
      <IconChoiceField
        label={t("packing.form.icon")}
        options={PACKING_ICON_IDS.map((icon) => ({
          value: icon,
          label: t(`packing.icons.${icon}`),
          picture: <PackingIcon iconId={icon} size={42} />,
        }))}
        value={draft.icon}
        onChange={(icon) => updateDraft({ icon })}
      />
    </FormSheet>
  );
}
