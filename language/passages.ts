import { type Advice, type Phrase, phrase } from "@/advice/advice";
import type { Fit } from "@/advice/plans/planFit";
import type { Verdict } from "@/advice/verdict/verdict";
import { ageOf, isStale } from "@/forecast/age";
import type { IsoDate } from "@/forecast/calendar";
import type { Forecast } from "@/forecast/forecast";
import type { Day } from "@/forecast/timeline";

import type { Words } from "./words";

export function verdictPhrases({ headline, notes, frost }: Verdict): [Phrase, ...Phrase[]] {
  return [headline, ...notes, ...(frost ? [frost] : [])];
}

/** A lone headline needs no full stop. */
export function lineOf(words: Words, phrases: Phrase[]): string {
  const [only, ...more] = phrases;
  return only && more.length === 0 ? words.say(only) : words.sentences(phrases);
}

export function highAndLow({ maxC, minC }: Day): Phrase {
  return phrase("forecast.highLow", { high: maxC, low: minC });
}

/** "Spraying", or "Spraying, tomorrow" when the card has moved on from the day shown. */
export function cardLabel(words: Words, card: Advice, shown: IsoDate): string {
  const label = words.t(`card.${card.kind}`);
  return card.date === shown ? label : `${label}, ${words.day(card.date)}`;
}

/** The least that can safely be said of a card. */
export function cardInBrief(words: Words, card: Advice, shown: IsoDate): string {
  const label = cardLabel(words, card, shown);
  const answer = words.t("grammar.labelled", { label, text: words.say(card.answer) });
  return words.sentences([
    card.kind === "frost" && card.level !== "unknown" ? card.answer : answer,
    ...(card.caveats ?? []),
  ]);
}

export function cardInFull(words: Words, card: Advice, shown: IsoDate): string {
  return words.sentences([cardInBrief(words, card, shown), ...card.reasons]);
}

/** "Poor. Rain likely at 1 pm, 65% chance. Pick a spot with a roof." A plan that is over has no fit. */
export function fitInFull(words: Words, fit: Fit | undefined): string {
  return words.sentences([fitName(words, fit), ...(fit?.tips ?? [])]);
}

export function fitName({ t }: Words, fit: Fit | undefined): string {
  return t(`plans.fits.${fit?.level ?? "finished"}`);
}

/** The forecast's age, once it is old enough to mention. */
export function staleNote(
  words: Words,
  forecast: Forecast | null | undefined,
  now: number,
): string | undefined {
  return forecast && isStale(forecast, now) ? ageNote(words, forecast, now) : undefined;
}

export function ageNote(
  words: Words,
  forecast: Forecast,
  now: number,
  state: "stale" | "offline" | "updating" = "stale",
): string {
  const age = ageOf(forecast, now);
  return Number.isNaN(age)
    ? words.t("age.wrongClock")
    : words.t(`age.${state}`, { ago: words.ago(age) });
}
