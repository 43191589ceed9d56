import type { ReactNode } from "react";

import type { Sender } from "@/language/messages";
import { useApp, useForecast } from "@/stores/hooks";
import { type Place, placeName } from "@/stores/place";

import { LabelledButton } from "../ui/buttons";
import { useStyle, useWords } from "../ui/useWords";

type Props = { place: Place; write: (sender: Sender) => string; testID?: string };

export function ShareButton({ place, write, testID }: Props): ReactNode {
  const { services, notices } = useApp();
  const { t } = useWords(null).words;
  const style = useStyle();
  const forecast = useForecast(place.id);

  async function share(): Promise<void> {
    // To whoever reads it, "Current location" would mean their own.
    const name = placeName(t, { ...place, isCurrentLocation: false });
    const text = write({ style, forecast, placeName: name, now: services.now() });
    if ((await services.share(text)) === "unavailable")
      notices.show({ message: "sharing.copy", quote: text });
  }

  return <LabelledButton testID={testID} icon="share" label={t("action.share")} onPress={share} />;
}
