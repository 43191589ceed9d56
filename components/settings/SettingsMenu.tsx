import { router } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useStore } from "zustand";

import { useApp, usePlaces } from "@/stores/hooks";
import { placeName } from "@/stores/place";

import { PickerRow } from "../ui/PickerRow";
import { Column, Screen } from "../ui/Screen";
import { useStyle, useWords } from "../ui/useWords";
import { ValueRow } from "../ui/ValueRow";
import { LanguagePicker } from "./LanguagePicker";
import { ModeChoices } from "./ModeChoices";
import { nearestRate } from "./speechRates";

export function SettingsMenu(): ReactNode {
  const { t } = useWords(null).words;
  const { settings } = useApp();
  const { speechRate, theme, widgetPlaceId } = useStore(settings).value;
  const { tempUnit, windUnit, rainUnit, twelveHour } = useStyle();
  const places = usePlaces();
  const units = [tempUnit, windUnit, rainUnit].map((unit) => t(`settings.unit.${unit}`));
  const display = [
    t(`settings.themes.${theme}`),
    t(`settings.clocks.${twelveHour ? "h12" : "h24"}`),
  ];

  return (
    <Screen title={t("tab.settings")}>
      <Column>
        <LanguagePicker />
        <ModeChoices label={t("settings.defaultMode")} />
        <ValueRow
          label={t("settings.units")}
          value={units.join(", ")}
          onPress={() => router.navigate("/settings/units")}
        />
        <ValueRow
          label={t("settings.speechRate")}
          value={t(`settings.rate.${nearestRate(speechRate).name}`)}
          onPress={() => router.navigate("/settings/speech")}
        />
        {Platform.OS !== "ios" && (
          <PickerRow
            label={t("settings.widgetPlace")}
            options={[
              { value: "", label: t("settings.activePlace") },
              ...places.map((place) => ({ value: place.id, label: placeName(t, place) })),
            ]}
            value={places.find(({ id }) => id === widgetPlaceId)?.id ?? ""}
            onChange={(id) => settings.change({ widgetPlaceId: id || null })}
          />
        )}
        <ValueRow
          label={t("settings.display")}
          value={display.join(", ")}
          onPress={() => router.navigate("/settings/display")}
        />
        <ValueRow
          value={t("settings.clearCache")}
          onPress={() => router.navigate("/settings/clear-cache")}
        />
        <ValueRow value={t("about.title")} onPress={() => router.navigate("/settings/about")} />
      </Column>
    </Screen>
  );
}
