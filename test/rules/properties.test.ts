import * as fc from "fast-check";

import { MODES } from "@/advice/advice";
import { cardsFor } from "@/advice/cards";
import { verdictFor } from "@/advice/verdict/verdict";
import { verdictPhrases } from "@/language/passages";

import { anyOutlook, SEEDED } from "../support/generated";
import { always, during, outlookOf } from "../support/weather";
import { english } from "../support/words";

const AWKWARD = [
  always({ chance: 80, rain: 0 }),
  always({ chance: 0, rain: 4 }),
  during(5, 7, { code: 45 }),
  during(14, 15, { code: 95 }),
  during(10, 13, { rain: 10, chance: 90, code: 65 }, -1),
].map((weather) => [outlookOf(weather)]);

function forEveryDay(check) {
  fc.assert(
    fc.property(anyOutlook, (outlook) => {
      for (const date of outlook.dates) {
        const all = MODES.flatMap((mode) => cardsFor(outlook, date, mode, []));
        const hoursOf = (day, first, end) =>
          outlook
            .day(day)
            .hours.filter(
              ({ hour, index }) => hour >= first && hour < end && index >= outlook.now.index,
            );
        check({
          outlook,
          date,
          all,
          hoursOf,
          cards: Object.fromEntries(all.map((card) => [card.kind, card])),
        });
      }
    }),
    { ...SEEDED, examples: AWKWARD },
  );
}

const isRainy = ({ chance, rainMm, code }) => chance >= 40 || rainMm >= 0.2 || code >= 95;

test("colour, verdict and umbrella tell one story", () => {
  forEveryDay(({ outlook, date, cards: { umbrella }, hoursOf }) => {
    for (const mode of MODES) {
      const verdict = verdictFor(outlook, date, mode);
      const text = english.sentences(verdictPhrases(verdict));
      if (/(rain|snow) (likely|possible)|Freezing rain|Storms/i.test(text))
        expect(verdict.condition).not.toBe("clear");
      if (umbrella.date !== date) continue;

      if (umbrella.answer.textKey === "umbrella.take") {
        expect(["rain", "snow", "storm"]).toContain(verdict.condition);
        expect(text).toMatch(/rain|snow|storm|outside (until|in the morning)/i);
      }
      if (/no rain expected/i.test(text)) expect(hoursOf(date, 7, 21).filter(isRainy)).toEqual([]);
    }
  });
});

test("a good spray window rests on known, calm, dry hours", () => {
  let windows = 0;
  forEveryDay(({ outlook, cards: { spray }, hoursOf }) => {
    if (spray.level !== "good") return;
    windows++;
    const { start, end } = spray.answer.params.span;
    const hours = hoursOf(spray.date, start / 60, end / 60);
    const withDrying = outlook.hours.slice(hours[0].index, hours.at(-1).index + 7);
    expect(
      hours.every((h) => h.windKmh < 15 && h.gustKmh < 25 && h.tempC >= 10 && h.tempC <= 30),
    ).toBe(true);
    expect(withDrying.every((h) => h.rainMm < 0.2 && h.chance < 40 && h.code < 95)).toBe(true);
    expect(outlook.isOld).toBe(false);
  });
  expect(windows).toBeGreaterThan(50);
});

test("no other card is good on the strength of an unknown value", () => {
  forEveryDay(
    ({ outlook, date, cards: { umbrella, temperature, frost, laundry, outdoor }, hoursOf }) => {
      const expectKnown = (card, hours, ...fields) => {
        if (card.level === "good")
          expect(hours.flatMap((hour) => fields.map((field) => hour[field]))).not.toContainEqual(
            NaN,
          );
      };
      const from = (day, hour, count) => {
        const { index } = outlook.day(day).hours.find((each) => each.hour === hour);
        return outlook.hours.slice(Math.max(index, outlook.now.index), index + count);
      };
      expectKnown(umbrella, hoursOf(umbrella.date, 7, 21), "chance", "rainMm", "code");
      expectKnown(temperature, hoursOf(temperature.date, 7, 21), "feelsC");
      expectKnown(frost, from(date, 18, 15), "tempC");
      expectKnown(laundry, from(laundry.date, laundry.bar[0].hour, 6), "chance", "humidity");
      const pleasant = outdoor.bar
        .filter(({ level }) => level === "good")
        .flatMap(({ hour }) => from(outdoor.date, hour, 1));
      expectKnown(outdoor, pleasant, "chance", "rainMm", "code", "windKmh", "tempC", "feelsC");
    },
  );
});

test("every answer has a reason, and every no has a when", () => {
  forEveryDay(({ all, cards: { laundry, outdoor, spray } }) => {
    expect(all.filter(({ reasons }) => reasons.length === 0)).toEqual([]);
    for (const { level, reasons } of [laundry, outdoor, spray]) {
      if (level === "poor")
        expect(reasons.some(({ textKey }) => textKey.startsWith("next."))).toBe(true);
    }
  });
});
