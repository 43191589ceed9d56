import type { IsoDate, Minutes, Span } from "@/forecast/calendar";
import type { Table, TextKey } from "@/language/table";

import type { CropKind } from "./farm/crops";

/** Good: go ahead. Caution: act or check. Poor: don't. Unknown: the forecast cannot say. */
export type Level = "good" | "caution" | "poor" | "unknown";

export const isWarning = (level: Level): boolean => level === "caution" || level === "poor";

/** When something happens within a day, and the plainest way to say so. */
export type Timing = Span & {
  shape: "span" | "around" | "until" | "after" | "from" | keyof Table["timing"];
};

/** The figures of a sentence, always metric. Each name says how it is put into words. */
export type Params = {
  time?: Minutes;
  span?: Span;
  when?: Timing;
  /** Say parts of the day, not clock hours. */
  rough?: boolean;
  day?: IsoDate;
  lastDay?: IsoDate;
  nights?: IsoDate[];
  temp?: number;
  high?: number;
  low?: number;
  wind?: number;
  rain?: number;
  percent?: number;
  count?: number;
  crop?: CropKind;
};

export type Phrase = { textKey: TextKey; params: Params };

/** One cell of a card's hour bar. */
export type HourMark = { hour: number; level: Level; why: keyof Table["why"] };

export type CardKind = keyof Table["card"];

export type Advice = {
  kind: CardKind;
  /** The day answered for: tomorrow, once the card's hours are over for today. */
  date: IsoDate;
  level: Level;
  answer: Phrase;
  /** What must go wherever the answer goes, however short the space. */
  caveats?: Phrase[];
  reasons: Phrase[];
  /** Shown when the card is opened. */
  tips?: Phrase[];
  bar: HourMark[];
};

/** What a rule decides, apart from which card and hours it is about. */
export type Finding = Omit<Advice, "kind" | "date" | "bar">;

export const MODES = ["city", "farmer"] as const;
export type Mode = (typeof MODES)[number];

export function phrase(textKey: TextKey, params: Params = {}): Phrase {
  return { textKey, params };
}
