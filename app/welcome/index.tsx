import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { ModeChoices } from "@/components/settings/ModeChoices";
import { useChoice } from "@/components/settings/useChoice";
import { MainButton } from "@/components/ui/buttons";
import { Choices } from "@/components/ui/Choices";
import { Column, Screen } from "@/components/ui/Screen";
import { SpeakButton } from "@/components/weather/SpeakButton";
import { LANGUAGE_NAMES, LANGUAGES } from "@/language/languages";

const OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
  testID: `language-${value}`,
}));
/** On a shorter screen the languages share lines, so that the mode stays in sight. */
const TALL_SCREEN = 740;

export default function Welcome(): ReactNode {
  const { t } = useTranslation();
  const language = useChoice("language");
  const { height } = useWindowDimensions();
  return (
    <Screen
      title="Plainsky"
      action={
        <SpeakButton
          iconOnly
          subject={language.value}
          passages={() => [{ text: t("welcome.spoken") }]}
        />
      }
      footer={
        <MainButton
          testID="continue"
          label={t("action.continue")}
          onPress={() => router.navigate("/welcome/location")}
        />
      }
    >
      <Column>
        <Choices
          {...language}
          stacked={height >= TALL_SCREEN}
          label={t("settings.language")}
          options={OPTIONS}
        />
        <ModeChoices label={t("mode.label")} />
      </Column>
    </Screen>
  );
}
