import * as fc from "fast-check";

import { MODES } from "@/advice/advice";
import { cardsFor } from "@/advice/cards";
import { verdictFor } from "@/advice/verdict/verdict";
import { weekAhead } from "@/advice/weekAhead";
import { DAY_MS, HOUR_MS } from "@/forecast/calendar";
import { languageOf, LANGUAGES } from "@/language/languages";
import { PACKS } from "@/language/packs";
import { cardInFull, verdictPhrases } from "@/language/passages";
import { wordsFor } from "@/language/words";

import { anyOutlook, SEEDED } from "../support/generated";
import { TODAY, TOMORROW } from "../support/weather";
import { english, STYLE } from "../support/words";

const wordsIn = (language, style = {}, spoken = false) =>
  wordsFor({ ...STYLE, language, ...style }, { today: TODAY, spoken });

describe("the clock, at hours 0, 1, 7, 12 and 13", () => {
  test.each([
    ["en", true, "at midnight|at 1 am|at 7 am|at noon|at 1 pm"],
    ["en", false, "at 00:00|at 01:00|at 07:00|at 12:00|at 13:00"],
    [
      "es",
      true,
      "a la medianoche|a la una de la madrugada|a las 7 de la mañana|al mediodía|a la una de la tarde",
    ],
    ["es", false, "a la medianoche|a la 1:00|a las 7:00|al mediodía|a las 13:00"],
    ["pt", false, "à meia-noite|à 1h|às 7h|ao meio-dia|às 13h"],
    ["fr", false, "à minuit|à 1\u00a0h|à 7\u00a0h|à midi|à 13\u00a0h"],
    ["hi", true, "रात 12 बजे|रात 1 बजे|सुबह 7 बजे|दोपहर 12 बजे|दोपहर 1 बजे"],
    ["sw", false, "saa sita usiku|saa saba usiku|saa moja asubuhi|saa sita mchana|saa saba mchana"],
    ["id", false, "pukul 00.00|pukul 01.00|pukul 07.00|pukul 12.00|pukul 13.00"],
    ["id", true, "jam 12 malam|jam 1 pagi|jam 7 pagi|jam 12 siang|jam 1 siang"],
  ])("in %s (12-hour: %s)", (language, twelveHour, expected) => {
    const { clock } = PACKS[language]();
    expect(
      [0, 1, 7, 12, 13]
        .map((hour) => clock.phrase("at", hour * 60, { twelveHour, spoken: false }))
        .join("|"),
    ).toBe(expected);
  });
});

test.each([
  ["es", "from", 12, "desde el mediodía"],
  ["es", "after", 12, "después del mediodía"],
  ["pt", "until", 14, "até as duas da tarde"],
  ["fr", "from", 1, "à partir d’une heure du matin"],
  ["sw", "until", 19.5, "hadi saa moja na nusu usiku"],
  ["id", "at", 15, "jam 3 sore"],
])("%s says '%s' hour %s aloud as %s", (language, relation, hour, expected) => {
  expect(
    PACKS[language]().clock.phrase(relation, hour * 60, { twelveHour: false, spoken: true }),
  ).toBe(expected);
});

test.each([
  ["en", 6, 11, "6–11 am"],
  ["en", 11, 14, "11 am–2 pm"],
  ["en", 21, 24, "9 pm–midnight"],
  ["es", 6, 11, "de 6 a 11 de la mañana"],
  ["hi", 6, 11, "सुबह 6 से 11 बजे तक"],
  ["hi", 1, 21, "रात 1 से रात 9 बजे तक"],
  ["sw", 6, 11, "saa kumi na mbili hadi saa tano asubuhi"],
  ["sw", 1, 21, "saa saba usiku hadi saa tatu usiku"],
])("%s writes %i to %i as %s", (language, start, end, expected) => {
  expect(wordsIn(language).span({ start: start * 60, end: end * 60 })).toBe(expected);
});

describe("figures", () => {
  const american = wordsIn("en", { tempUnit: "F", windUnit: "mph", rainUnit: "in" });
  const aloud = wordsIn("en", {}, true);

  test.each([
    [english.temp(-0.4), "0°"],
    [english.temp(-5), "−5°"],
    [english.temp(NaN), "–"],
    [english.tempRange(14, 22), "14–22 °C"],
    [english.tempRange(-6, -1), "−6 to −1 °C"],
    [american.temp(-17.9), "0°"],
    [american.temp(100), "212°"],
    [american.wind(16.1), "10 mph"],
    [american.rain(25.4), "1.00 in"],
    [american.rain(0.1), "0.01 in"],
    [english.rain(0), "0 mm"],
    [english.rain(14.4), "14 mm"],
    [wordsIn("es").rain(2.5), "2,5 mm"],
    [wordsIn("es", { decimalMark: "." }).rain(2.5), "2.5 mm"],
    [wordsIn("fr").percent(40), "40\u00a0%"],
    [english.ago(HOUR_MS - 1), "59 min ago"],
    [english.ago(3.9 * HOUR_MS), "3 h ago"],
    [english.ago(2 * DAY_MS), "2 days ago"],
    [aloud.temp(-5), "minus 5 degrees"],
    [aloud.temp(1), "1 degree"],
    [aloud.span({ start: 360, end: 660 }), "from 6 to 11 am"],
    [wordsIn("sw", {}, true).temp(22), "nyuzi 22"],
  ])("%s is %s", (found, expected) => expect(found).toBe(expected));

  test("zero is singular in French, with no Intl.PluralRules from the engine", () => {
    expect(wordsIn("fr", {}, true).temp(0)).toMatch(/^0\sdegré$/);
  });
});

test("Hindi's tomorrow names its weekday", () =>
  expect(wordsIn("hi").day(TOMORROW)).toBe("कल (मंगलवार)"));

test("a language is found from any form of its tag", () => {
  expect(["pt-BR", "in_ID", "SW", "de-DE", "fil"].map(languageOf)).toEqual([
    "pt",
    "id",
    "sw",
    undefined,
    undefined,
  ]);
});

test.each(LANGUAGES)("all advice in %s is whole, and has no symbol when spoken", (language) => {
  const [written, spoken] = [false, true].map((isSpoken) =>
    wordsIn(language, { twelveHour: false }, isSpoken),
  );
  fc.assert(
    fc.property(anyOutlook, fc.constantFrom(...MODES), (outlook, mode) => {
      const { summary, workPlan } = weekAhead(outlook, mode);
      const everything = (words) =>
        words.sentences([
          ...summary,
          ...workPlan.flatMap((note) => note.phrases),
          ...outlook.dates.flatMap((date) => [
            ...verdictPhrases(verdictFor(outlook, date, mode)),
            ...cardsFor(outlook, date, mode, []).flatMap((card) => [
              cardInFull(words, card, date),
              ...(card.tips ?? []),
            ]),
          ]),
        ]);
      expect(everything(written)).not.toMatch(
        /[{}]|undefined|NaN|=>|\s–[\s.,]|[a-z]\.[a-z]{2}| {2}/,
      );
      expect(everything(spoken)).not.toMatch(
        /[{}°%/–−]|undefined|NaN|(?<![\p{L}\p{M}])-|\b(mm|km)\b/u,
      );
    }),
    { ...SEEDED, numRuns: 40 },
  );
});
