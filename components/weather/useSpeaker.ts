import { useFocusEffect } from "expo-router";
import { useCallback, useId } from "react";
import { useStore } from "zustand";

import { useApp } from "@/stores/hooks";
import type { Passage } from "@/stores/voiceStore";

type Speaker = { isSpeaking: boolean; speak: (passages: Passage[]) => void; stop: () => void };

/** A voice that falls silent when its screen is left or its `subject` changes. */
export function useSpeaker(subject = ""): Speaker {
  const { voice } = useApp();
  const speaker = useId() + subject;
  useFocusEffect(useCallback(() => () => voice.stop(speaker), [voice, speaker]));
  return {
    isSpeaking: useStore(voice, (state) => state.speaker === speaker),
    speak: (passages) => void voice.speak(speaker, passages),
    stop: () => voice.stop(speaker),
  };
}
