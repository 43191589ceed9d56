// Hermes has no Intl.PluralRules, and without it i18next silently uses English plurals.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import { remember } from "@/forecast/remember";

import { RELATIONS } from "./clocks/clock";
import { DAY_FORMS } from "./days";
import type { Language } from "./languages";
import { PACKS } from "./packs";
import type { TextKey } from "./table";

export type Translate = (key: TextKey, values?: Record<string, unknown>) => string;

const translators = new Map<Language, i18n>();

export function translatorFor(language: Language): i18n {
  return remember(translators, language, () => createTranslator(language));
}

function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: PACKS[language]().table } },
    // Nothing is ever rendered as HTML, so escaping would show as "&amp;".
    interpolation: { escapeValue: false },
  });
  // A time or a day is passed as a function, and the table picks its form: {{time, until}}.
  for (const form of [...RELATIONS, ...DAY_FORMS]) {
    translator.services.formatter?.add(form, (inflect: (form: string) => string) => inflect(form));
  }
  return translator;
}
