// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, es: { translation: es }, fr: { translation: fr }, de: { translation: de } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // Translations are rendered as text. The printed calendar escapes them itself.
  interpolation: { escapeValue: false },
});
