import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LANGUAGE_NAMES, LANGUAGES } from "@/language/languages";

import { optionsOf } from "../ui/Choices";
import { PickerRow } from "../ui/PickerRow";
import { useChoice } from "./useChoice";

const OPTIONS = optionsOf(LANGUAGES, (language) => LANGUAGE_NAMES[language]);

export function LanguagePicker(): ReactNode {
  const { t } = useTranslation();
  return <PickerRow {...useChoice("language")} label={t("settings.language")} options={OPTIONS} />;
}
