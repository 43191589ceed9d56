import { getLocales } from "expo-localization";
import * as Speech from "expo-speech";
import { Platform } from "react-native";

import { hasAny, highest } from "@/advice/lists";
import { type Language, languageOf } from "@/language/languages";

import { pause, within } from "./deadline";
import type { Reading, ReadingOutcome } from "./services";

const VOICE_LIST_MS = 4_000;
const RETRY_MS = 250;
const START_MS = 6_000;
/** iOS lists its robot and joke voices among the real ones. */
const NOVELTY = /eloquence|speech\.synthesis\.voice/;

export async function readAloud({
  parts,
  language,
  rate,
  onPart,
  signal,
}: Reading): Promise<ReadingOutcome> {
  signal.addEventListener("abort", () => void silence());
  const voices = await listVoices();
  if (signal.aborted) return "done";
  // A browser with no voices never answers. A phone that never answers has a stuck engine.
  if (!voices && Platform.OS !== "web") return "failed";
  const voice = bestVoice(voices ?? [], language);
  if (!voice) return "noVoice";

  // Utterances queue behind whatever is still being said.
  await silence();
  // Android reads "pt-BR" as an unknown language, so it gets the bare code and a named voice.
  // With an audio session of its own, iOS speaks even when the silent switch is on.
  const options = { language, rate, voice: voice.identifier, useApplicationAudioSession: false };
  for (const [index, text] of parts.entries()) {
    if (signal.aborted) break;
    onPart(index);
    if (!(await say(text, options, signal))) {
      await silence();
      return "failed";
    }
  }
  return "done";
}

const silence = (): Promise<void> => within(RETRY_MS, Speech.stop());

function bestVoice(all: Speech.Voice[], language: Language): Speech.Voice | undefined {
  const voices = all.filter((voice) => languageOf(voice.language) === language);
  const accents = [...getLocales().map((locale) => locale.languageTag), "pt-BR"];
  // A voice that runs on a server is silent offline.
  const isOnDevice = (voice: Partial<Speech.WebVoice>): boolean =>
    voice.localService ?? !voice.identifier?.endsWith("-network");
  const score = (voice: Speech.Voice): number =>
    4 * Number(isOnDevice(voice)) +
    2 * Number(!NOVELTY.test(voice.identifier)) +
    Number(accents.includes(voice.language));
  return highest(voices, score);
}

/** While the engine starts, its list of voices can be empty, throw, or never come. */
async function listVoices(): Promise<Speech.Voice[] | undefined> {
  const answers: Speech.Voice[][] = [];
  for (let waited = 0; waited < VOICE_LIST_MS && !answers.some(hasAny); waited += RETRY_MS) {
    const retry = pause(RETRY_MS);
    await within(
      RETRY_MS,
      Speech.getAvailableVoicesAsync().then((voices) => answers.push(voices)),
    );
    if (!answers.some(hasAny)) await retry;
  }
  return answers.find(hasAny) ?? answers[0];
}

/** False if the engine failed, which it can do without calling back. */
function say(text: string, options: Speech.SpeechOptions, signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    const watchdog = setTimeout(() => resolve(false), START_MS);
    const settle = (succeeded: boolean) => (): void => {
      clearTimeout(watchdog);
      resolve(succeeded);
    };
    signal.addEventListener("abort", settle(true));
    Speech.speak(text, {
      ...options,
      onStart: () => clearTimeout(watchdog),
      onDone: settle(true),
      onStopped: settle(true),
      onError: settle(false),
    });
  });
}
