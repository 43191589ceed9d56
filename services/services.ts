import type { Position } from "@/forecast/forecast";
import type { Fetch } from "@/forecast/openMeteo/request";
import type { Units } from "@/language/figures";
import type { Language } from "@/language/languages";

export type Unsubscribe = () => void;

export type Storage = {
  get: (key: string) => Promise<string | null>;
  set: (key: string, text: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
  keys: () => Promise<readonly string[]>;
};

/** "minute" comes at the turn of each minute while the app is in front. */
export type Moment = "minute" | "resume" | "leave";

export const LOCATION_FAULTS = ["denied", "off", "failed"] as const;
export type LocationFault = (typeof LOCATION_FAULTS)[number];

export type Locator = {
  /** Asks for permission if need be. Settles soon after the prompt is answered. */
  ask: () => Promise<Position | LocationFault>;
  /** Never shows a prompt, and gives up quickly. */
  peek: () => Promise<Position | null>;
  /** Missing where there are no system settings to open. */
  openSettings?: () => void;
};

export type Reading = {
  parts: string[];
  language: Language;
  rate: number;
  onPart: (index: number) => void;
  /** Aborting stops the voice. */
  signal: AbortSignal;
};
export type ReadingOutcome = "done" | "noVoice" | "failed";

export type PhonePreferences = Units & {
  language: Language;
  twelveHour: boolean;
  /** The phone's decimal mark for each of its languages. */
  decimalMarks: Partial<Record<Language, string>>;
};

/** Everything that the app needs from outside itself. An entry point hands these in. */
export type Services = {
  fetch: Fetch;
  now: () => number;
  watchMoments: (listener: (moment: Moment) => void) => Unsubscribe;
  watchConnection: (listener: (isConnected: boolean) => void) => Unsubscribe;
  storage: Storage;
  locator: Locator;
  readAloud: (reading: Reading) => Promise<ReadingOutcome>;
  share: (text: string) => Promise<"offered" | "unavailable">;
  /** Never throws. */
  redrawWidget: () => void;
  preferences: () => PhonePreferences;
  /** False if the app was started by a link to some other screen. */
  opensAtHome: () => boolean;
  openLink: (url: string) => void;
  /** A light haptic. */
  tick: () => void;
};
