import type { Advice, CardKind } from "@/advice/advice";
import { cardsFor } from "@/advice/cards";
import type { Crop } from "@/advice/farm/crops";
import type { Weather } from "@/dev/weather/buildReply";
import { cardInFull } from "@/language/passages";
import { type Style, wordsFor } from "@/language/words";

import { at, outlookOf, TODAY } from "./weather";

export const STYLE: Style = {
  language: "en",
  tempUnit: "C",
  windUnit: "kmh",
  rainUnit: "mm",
  twelveHour: true,
};
export const english = wordsFor(STYLE, { today: TODAY });

type Moment = { now?: number; fetchedAt?: number; date?: string; crops?: Crop[] };

/** A card, with its `text` as a reader gets it. */
export function card(
  kind: CardKind,
  weather: Weather = {},
  { now = at(6), fetchedAt = now, date, crops = [] }: Moment = {},
) {
  const outlook = outlookOf(weather, now, fetchedAt);
  const shown = date ?? outlook.today;
  const cards = [
    ...cardsFor(outlook, shown, "city", []),
    ...cardsFor(outlook, shown, "farmer", crops),
  ];
  const found = cards.find((each) => each.kind === kind);
  const words = wordsFor(STYLE, { today: outlook.today });
  return (found && { ...found, text: cardInFull(words, found, shown) }) as Advice & {
    text: string;
  };
}
