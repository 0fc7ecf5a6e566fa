import type { Mood } from "@two-skies/core";
import { i18n } from "@/i18n/i18n";

/** Without private text the reply is the same for every mood. */
export function describeMoodReply(mood: Mood, includesPrivateText: boolean): string {
  return includesPrivateText ? i18n.t(`mood.replies.${mood}`) : i18n.t("mood.note");
}
