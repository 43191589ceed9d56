import type { Advice } from "@/advice/advice";
import { byImportance } from "@/advice/cards";
import type { Fit, Slot } from "@/advice/plans/planFit";
import type { Verdict } from "@/advice/verdict/verdict";
import type { WeekAhead } from "@/advice/weekAhead";
import type { Forecast } from "@/forecast/forecast";
import type { Day } from "@/forecast/timeline";

import { cardInBrief, fitName, staleNote, verdictPhrases } from "./passages";
import { capitalised, type Style, type Words, wordsFor } from "./words";

const MESSAGE_LIMIT = 500;

/** What every shared message needs. It holds the place's name, and never its coordinates. */
export type Sender = { style: Style; placeName: string; forecast?: Forecast | null; now: number };

/** Whole sentences that are kept or dropped together. The highest rank goes first. */
type Piece = { text: string; rank: number };

const essential = (text: string): Piece => ({ text, rank: 0 });

export function dayMessage(sender: Sender, day: Day, verdict: Verdict, cards: Advice[]): string {
  return compose(sender, (words) => [
    [essential(`${sender.placeName}, ${words.date(day.date)}`)],
    [...verdictPieces(words, verdict), { text: rangeOf(words, day), rank: 5 }],
    ...byImportance(cards).map((card, order) => [
      { text: cardInBrief(words, card, day.date), rank: 10 + order },
      ...(card.level === "good" ? [] : card.reasons).map((reason, index) => ({
        text: words.sentences([reason]),
        rank: 20 + 10 * index + order,
      })),
    ]),
  ]);
}

export function weekMessage(sender: Sender, { summary, workPlan, days }: WeekAhead): string {
  return compose(sender, (words) => {
    const dates = days.map(({ day }) => words.date(day.date, "short"));
    const period = [...new Set([dates[0], dates.at(-1)])].join(" – ");
    return [
      [essential(`${sender.placeName}, ${period}`)],
      [essential(words.sentences(summary))],
      ...workPlan.map(({ phrases }, order) => [
        { text: words.sentences(phrases), rank: 5 - order },
      ]),
      ...days
        .filter(({ verdict }) => !verdict.isNight)
        .map(({ day, verdict }, order) => {
          const label = capitalised(words.day(day.date));
          const text = words.sentences(verdictPhrases(verdict));
          return [
            { text: words.t("grammar.labelled", { label, text }), rank: 10 + order },
            { text: rangeOf(words, day), rank: 20 + order },
          ];
        }),
    ];
  });
}

export function planMessage(sender: Sender, title: string, slot: Slot, fit: Fit): string {
  return compose(sender, (words) => {
    const rating = { label: words.t("plans.fit"), text: fitName(words, fit) };
    return [
      [essential(title)],
      [essential(`${sender.placeName}, ${words.date(slot.date)}, ${words.span(slot)}`)],
      [
        essential(words.sentences([words.t("grammar.labelled", rating)])),
        ...fit.tips.map((tip, order) => ({ text: words.sentences([tip]), rank: 1 + order })),
      ],
    ];
  });
}

function verdictPieces(words: Words, verdict: Verdict): Piece[] {
  return verdictPhrases(verdict).map((each, rank) => ({ text: words.sentences([each]), rank }));
}

function rangeOf(words: Words, { minC, maxC }: Day): string {
  return Number.isNaN(minC + maxC)
    ? ""
    : words.sentences([capitalised(words.tempRange(minC, maxC))]);
}

function compose({ style, forecast, now }: Sender, write: (words: Words) => Piece[][]): string {
  // It may be read tomorrow, so no day is called "today".
  const words = wordsFor(style, { today: null });
  const age = words.sentences([staleNote(words, forecast, now)]);
  const lines = [...write(words), [essential(age)], [essential(words.t("forecast.shortCredit"))]];

  const upTo = (rank: number): string =>
    lines
      .map((line) => line.flatMap((piece) => (piece.rank <= rank && piece.text) || []).join(" "))
      .filter(Boolean)
      .join("\n");

  let rank = Math.max(...lines.flat().map((piece) => piece.rank));
  while (rank > 0 && upTo(rank).length > MESSAGE_LIMIT) rank--;
  return upTo(rank);
}
