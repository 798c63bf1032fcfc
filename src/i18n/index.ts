// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import "intl-pluralrules";

import { createInstance } from "i18next";

import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // Translations are rendered as plain text, never as HTML.
  interpolation: { escapeValue: false },
});
