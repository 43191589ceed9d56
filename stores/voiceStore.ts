import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";

import type { NoticeStore } from "./noticeStore";
import type { SettingsStore } from "./settingsStore";

/** Something to say. Whatever on screen has the same `topic` is marked while it is read. */
export type Passage = { text: string; topic?: string };

/** `speaker` names the button that started the reading. */
type Voice = { speaker: string | null; topic: string | undefined };

export type VoiceStore = StoreApi<Voice> & {
  speak: (speaker: string, passages: Passage[]) => Promise<void>;
  /** Stops the given speaker's reading, or any. */
  stop: (speaker?: string) => void;
};

const SILENT: Voice = { speaker: null, topic: undefined };

export function createVoiceStore(
  services: Services,
  settings: SettingsStore,
  notices: NoticeStore,
): VoiceStore {
  const store = createStore<Voice>(() => SILENT);
  let reading: AbortController | undefined;

  async function speak(speaker: string, passages: Passage[]): Promise<void> {
    reading?.abort();
    reading = new AbortController();
    const { signal } = reading;
    const { language, speechRate } = settings.getState().value;

    store.setState({ ...SILENT, speaker });
    const outcome = await services.readAloud({
      parts: passages.map(({ text }) => text),
      language,
      rate: speechRate,
      signal,
      onPart: (index) => store.setState({ topic: passages[index]?.topic }),
    });
    if (signal.aborted) return;

    reading = undefined;
    store.setState(SILENT);
    if (outcome !== "done")
      notices.show({ message: outcome === "noVoice" ? "voice.none" : "voice.failed" });
  }

  function stop(speaker?: string): void {
    if (speaker && speaker !== store.getState().speaker) return;
    reading?.abort();
    store.setState(SILENT);
  }

  return { ...store, speak, stop };
}
