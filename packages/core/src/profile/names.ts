import type { Profile } from "../schemas/profile";
import { validateText, type TextError } from "../schemas/textFields";

/** The names as typed. An empty `childName` means none. */
export type NamesDraft = { childName: string; homeAName: string; homeBName: string };

export type NameErrors = { childName?: TextError; homeAName?: TextError; homeBName?: TextError | "duplicate" };

export function validateNames({ childName, homeAName, homeBName }: NamesDraft): NameErrors {
  const isDuplicate = toComparisonKey(homeAName) === toComparisonKey(homeBName);
  return {
    childName: validateText("childName", childName),
    homeAName: validateText("homeName", homeAName),
    homeBName: validateText("homeName", homeBName) ?? (isDuplicate ? "duplicate" : undefined),
  };
}

/** The names as the profile stores them. */
export function trimNames(draft: NamesDraft): Pick<Profile, "childName" | "homeAName" | "homeBName"> {
  return {
    childName: draft.childName.trim() || undefined,
    homeAName: draft.homeAName.trim(),
    homeBName: draft.homeBName.trim(),
  };
}

/** Upper case, unlike lower case, also folds "ß" with "ss" and both forms of sigma. */
function toComparisonKey(name: string): string {
  return name.trim().replace(/\s+/g, " ").replaceAll("’", "'").normalize("NFKC").toUpperCase();
}
