import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SettingsPage } from "@/components/settings/SettingsPage";
import { useChoice } from "@/components/settings/useChoice";
import { optionsOf } from "@/components/ui/Choices";
import { PickerRow } from "@/components/ui/PickerRow";
import { RAIN_UNITS, TEMP_UNITS, type Units, WIND_UNITS } from "@/language/figures";

export default function UnitSettings(): ReactNode {
  const { t } = useTranslation();
  const name = (unit: Units[keyof Units]): string => t(`settings.unit.${unit}`);
  return (
    <SettingsPage title={t("settings.units")}>
      <PickerRow
        {...useChoice("tempUnit")}
        label={t("forecast.temperature")}
        options={optionsOf(TEMP_UNITS, name)}
      />
      <PickerRow
        {...useChoice("windUnit")}
        label={t("forecast.wind")}
        options={optionsOf(WIND_UNITS, name)}
      />
      <PickerRow
        {...useChoice("rainUnit")}
        label={t("forecast.rain")}
        options={optionsOf(RAIN_UNITS, name)}
      />
    </SettingsPage>
  );
}
