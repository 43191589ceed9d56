import type { Params, Phrase } from "@/advice/advice";
import type { IsoDate, Minutes } from "@/forecast/calendar";

import type { Relation } from "./clocks/clock";
import { dateWords, type DayForm, dayWords } from "./days";
import { type Figures, figuresIn, type Units } from "./figures";
import type { Language } from "./languages";
import { PACKS } from "./packs";
import { clockTimes, roughTimes, type Times, timingWords } from "./times";
import { type Translate, translatorFor } from "./translator";

/** How one reader wants things put. */
export type Style = Units & { language: Language; twelveHour: boolean; decimalMark?: string };

/** Turns advice into text. The screens, the voice, shares and the widget all go through this. */
export type Words = Figures & {
  t: Translate;
  say: (phrase: Phrase) => string;
  /** Ends each part with a full stop, and skips those that are missing. */
  sentences: (parts: (Phrase | string | undefined)[]) => string;
  span: Times["span"];
  /** "3 pm" for the eye, "at 3 pm" for the ear. */
  time: (time: Minutes) => string;
  /** "today", "tomorrow" or "Friday". */
  day: (date: IsoDate) => string;
  date: (date: IsoDate, length?: "long" | "short") => string;
};

type Setting = {
  /** Null for text that may be read on another day. */
  today: IsoDate | null;
  spoken?: boolean;
};

export function wordsFor(style: Style, { today, spoken = false }: Setting): Words {
  const t = translatorFor(style.language).t as Translate;
  const { clock } = PACKS[style.language]();
  const clockStyle = { twelveHour: style.twelveHour, spoken };
  const exact = clockTimes(clock, clockStyle);
  const decimalMark = style.decimalMark ?? t("grammar.decimalMark");
  const fullStop = t("grammar.fullStop");
  const figures = figuresIn(t, { ...style, decimalMark }, spoken);
  const inflectDay = (date: IsoDate) => (form: DayForm) => dayWords(t, date, form, today);

  function valuesOf(params: Params): Record<string, unknown> {
    const times = params.rough ? roughTimes(t) : exact;
    return {
      time: given(params.time, (time) => (relation: Relation) => times.phrase(relation, time)),
      span: given(params.span, times.span),
      when: given(params.when, (timing) => timingWords(t, times, timing)),
      day: given(params.day, inflectDay),
      lastDay: given(params.lastDay, inflectDay),
      nights: params.nights?.map((date) => inflectDay(date)("night")).join(", "),
      temp: given(params.temp, figures.temp),
      high: given(params.high, figures.temp),
      low: given(params.low, figures.temp),
      wind: given(params.wind, figures.wind),
      rain: given(params.rain, figures.rain),
      percent: given(params.percent, figures.percent),
      count: params.count,
      amount: given(params.count, figures.number),
      crop: given(params.crop, (kind) => t(`crops.kinds.${kind}`)),
    };
  }

  const say = ({ textKey, params }: Phrase): string => capitalised(t(textKey, valuesOf(params)));
  const ended = (text: string): string => (/[.।?…]$/.test(text) ? text : text + fullStop);

  return {
    ...figures,
    t,
    say,
    sentences: (parts) =>
      parts
        .flatMap((part) => (part ? ended(typeof part === "string" ? part : say(part)) : []))
        .join(" "),
    span: exact.span,
    time: (time) => (spoken ? exact.phrase("at", time) : clock.label(time, clockStyle)),
    day: (date) => inflectDay(date)("name"),
    date: (date, length = "long") => dateWords(t, date, length),
  };
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function given<T, R>(value: T | undefined, format: (value: T) => R): R | undefined {
  return value === undefined ? undefined : format(value);
}
