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
    const text = write({ style, forecast, placeName: placeName(t, place), now: services.now() });
    if ((await services.share(text)) === "unavailable")
      notices.show({ message: "sharing.copy", quote: text });
  }

  return <LabelledButton testID={testID} icon="share" label={t("action.share")} onPress={share} />;
}
