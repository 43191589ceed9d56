import { nativeApplicationVersion } from "expo-application";
import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SettingsPage } from "@/components/settings/SettingsPage";
import { LinkButton } from "@/components/ui/buttons";
import { Caption, Text } from "@/components/ui/Text";
import { LabelledValue } from "@/components/ui/ValueRow";
import { OPEN_METEO_URL } from "@/components/weather/Credit";
import { useApp } from "@/stores/hooks";

const CREDITS = [
  ["forecast.credit", OPEN_METEO_URL],
  ["search.credit", "https://www.geonames.org/"],
  ["about.licence", "https://creativecommons.org/licenses/by/4.0/"],
] as const;

export default function About(): ReactNode {
  const { t } = useTranslation();
  const { openLink } = useApp().services;
  return (
    <SettingsPage title={t("about.title")}>
      <LabelledValue
        label={t("about.version")}
        value={nativeApplicationVersion ?? Constants.expoConfig?.version ?? ""}
      />
      {(["advice", "privacy"] as const).map((topic) => (
        <View key={topic} style={{ gap: 4 }}>
          <Caption role="heading">{t(`about.${topic}Title`)}</Caption>
          <Text>{t(`about.${topic}`)}</Text>
        </View>
      ))}
      <View>
        <Caption role="heading">{t("about.creditsTitle")}</Caption>
        {CREDITS.map(([key, url]) => (
          <LinkButton
            key={key}
            role="link"
            size="body"
            label={t(key)}
            onPress={() => openLink(url)}
          />
        ))}
        <Caption>{t("about.artwork")}</Caption>
      </View>
    </SettingsPage>
  );
}
