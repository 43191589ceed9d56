import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Forecast } from "@/forecast/forecast";
import { staleNote } from "@/language/passages";
import { useApp } from "@/stores/hooks";
import type { Passage } from "@/stores/voiceStore";

import { IconButton, LabelledButton } from "../ui/buttons";
import { useWords } from "../ui/useWords";
import { useSpeaker } from "./useSpeaker";

type Props = {
  passages: () => Passage[];
  /** What the passages rest on. If it is old, the voice says so first. */
  forecast?: Forecast | null;
  subject?: string;
  iconOnly?: boolean;
  testID?: string;
};

export function SpeakButton({ passages, forecast, subject, iconOnly, testID }: Props): ReactNode {
  const { t } = useTranslation();
  const { services } = useApp();
  const { aloud } = useWords(null);
  const { isSpeaking, speak, stop } = useSpeaker(subject);

  function start(): void {
    const age = staleNote(aloud, forecast, services.now());
    speak([...(age ? [{ text: aloud.sentences([age]) }] : []), ...passages()]);
  }

  const Button = iconOnly ? IconButton : LabelledButton;
  return (
    <Button
      testID={testID}
      icon={isSpeaking ? "stop" : "volume-up"}
      label={t(isSpeaking ? "action.stop" : "action.speak")}
      onPress={isSpeaking ? stop : start}
    />
  );
}
