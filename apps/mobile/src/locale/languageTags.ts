import { LANGUAGES, type Language } from "@two-skies/core";

/** The first of the device's languages that the app has, or English. */
export function findDeviceLanguage(deviceTags: string[]): Language {
  return deviceTags.flatMap((tag) => LANGUAGES.filter((language) => hasLanguage(tag, language)))[0] ?? "en";
}

/** `language` with the device's region, such as "en-GB", which decides how dates and times are written. */
export function getLanguageTag(language: Language, deviceTags: string[]): string {
  const deviceTag = deviceTags.find((tag) => hasLanguage(tag, language)) ?? deviceTags[0];
  const region = deviceTag?.split("-").find((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag));
  return region ? `${language}-${region}` : language;
}

function hasLanguage(tag: string, language: Language): boolean {
  return tag.split("-")[0] === language;
}
