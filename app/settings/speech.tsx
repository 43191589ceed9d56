import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SettingsPage } from "@/components/settings/SettingsPage";
import { nearestRate, SPEECH_RATES } from "@/components/settings/speechRates";
import { useChoice } from "@/components/settings/useChoice";
import { Choices } from "@/components/ui/Choices";
import { useSpeaker } from "@/components/weather/useSpeaker";

export default function SpeechSettings(): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useChoice("speechRate");
  const { speak } = useSpeaker();
  return (
    <SettingsPage title={t("tab.settings")}>
      <Choices
        stacked
        label={t("settings.speechRate")}
        options={SPEECH_RATES.map(({ name, rate }) => ({
          value: rate,
          label: t(`settings.rate.${name}`),
        }))}
        value={nearestRate(value).rate}
        onChange={(rate) => {
          onChange(rate);
          speak([{ text: t("settings.rateSample") }]);
        }}
      />
    </SettingsPage>
  );
}
