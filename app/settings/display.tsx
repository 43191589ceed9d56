import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SettingsPage } from "@/components/settings/SettingsPage";
import { useChoice } from "@/components/settings/useChoice";
import { Choices, optionsOf } from "@/components/ui/Choices";
import { CLOCKS, THEMES } from "@/stores/settings";

export default function DisplaySettings(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t("settings.display")}>
      <Choices
        {...useChoice("theme")}
        stacked
        label={t("settings.theme")}
        hint={t("settings.themeHint")}
        options={optionsOf(THEMES, (theme) => t(`settings.themes.${theme}`))}
      />
      <Choices
        {...useChoice("clock")}
        stacked
        label={t("settings.clock")}
        options={optionsOf(CLOCKS, (clock) => t(`settings.clocks.${clock}`))}
      />
    </SettingsPage>
  );
}
