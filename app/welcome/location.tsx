import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocating } from "@/components/places/useLocating";
import { LinkButton, MainButton } from "@/components/ui/buttons";
import { EmptyState } from "@/components/ui/EmptyState";
import { goBack, Screen } from "@/components/ui/Screen";
import { SpeakButton } from "@/components/weather/SpeakButton";
import type { LocationFault } from "@/services/services";
import { useApp } from "@/stores/hooks";
import { blankPlace } from "@/stores/place";
import { addPlace } from "@/stores/placeActions";

export default function AskForLocation(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();

  function searchInstead(location?: LocationFault): void {
    router.replace({ pathname: "/places/new", params: { location } });
    app.settings.change({ onboarded: true });
  }

  const { isLocating, locate } = useLocating(async (answer) => {
    if (typeof answer === "string") return searchInstead(answer);
    const place = { ...blankPlace(app.services.now()), ...answer, isCurrentLocation: true };
    await addPlace(app, place).catch(app.notices.reportFailedSave);
  });
  const reason = `${t("location.reason")} ${t("location.privacy")}`;

  return (
    <Screen
      title="Plainsky"
      onBack={goBack}
      action={
        <SpeakButton iconOnly passages={() => [{ text: reason }, { text: t("location.spoken") }]} />
      }
      footer={
        <>
          <MainButton
            testID="use-location"
            label={t(isLocating ? "location.finding" : "location.use")}
            aria-busy={isLocating}
            onPress={locate}
          />
          <LinkButton
            centred
            testID="skip-location"
            size="body"
            label={t("location.skip")}
            onPress={() => searchInstead()}
          />
        </>
      }
    >
      <EmptyState icon="my-location" title={t("location.title")} hint={reason} />
    </Screen>
  );
}
