import * as fc from "fast-check";

import { MODES } from "@/advice/advice";
import { cardsFor } from "@/advice/cards";
import { planFit } from "@/advice/plans/planFit";
import { verdictFor } from "@/advice/verdict/verdict";
import { weekAhead } from "@/advice/weekAhead";
import { LANGUAGES } from "@/language/languages";
import { dayMessage, planMessage, weekMessage } from "@/language/messages";
import { translatorFor } from "@/language/translator";
import { wordsFor } from "@/language/words";

import { anyOutlook, SEEDED } from "../support/generated";
import { always, at, during, layers, outlookOf, TODAY } from "../support/weather";
import { STYLE } from "../support/words";

const messageFor = (sender, outlook, date, mode, crops = []) =>
  dayMessage(
    sender,
    outlook.day(date),
    verdictFor(outlook, date, mode),
    cardsFor(outlook, date, mode, crops),
  );

test("a day's message can be read tomorrow, and leads with what matters most", () => {
  const weather = layers(
    always({ wind: 20, chance: 35 }),
    during(6, 11, { wind: 10 }),
    during(18, 21, { chance: 70, temp: 14 }),
    during(29, 30, { temp: -1 }),
  );
  const outlook = outlookOf(weather, at(6), at(3));
  const sender = { style: STYLE, placeName: "Farm", forecast: outlook.forecast, now: at(6) };
  expect(messageFor(sender, outlook, TODAY, "farmer").split("\n")).toEqual([
    "Farm, Monday 3 May",
    "Rain likely after 6 pm. Frost likely Monday night. 14–20 °C.",
    "Frost likely Monday night. Down to −1° around 5 am. Cover tender crops and bring seedlings in.",
    "Irrigation: Irrigate. About 4 litres for each square metre. Rain is possible, but too little is expected to help.",
    "Spraying: Good 6–11 am. Best 7–11 am.",
    "Forecast from 3 h ago.",
    "Data: Open-Meteo.com",
  ]);
});

const awkwardText = (length) =>
  fc.string({
    unit: fc.constantFrom("&", "%", "🌽", "👩", "क", "$", "{", "}", "#", "W"),
    minLength: length,
    maxLength: length,
  });

test("no message passes 500 characters, loses its heart, or ends in mid-sentence", () => {
  const anyStyle = fc.record({
    language: fc.constantFrom(...LANGUAGES),
    twelveHour: fc.boolean(),
    tempUnit: fc.constantFrom("C", "F"),
    windUnit: fc.constantFrom("kmh", "mph"),
    rainUnit: fc.constantFrom("mm", "in"),
  });
  const crops = ["olderBanana", "highlandMaize", "sweetPotato"].map((kind) => ({
    kind,
    plantedOn: TODAY,
    area: null,
    areaUnit: "m2",
    method: "can",
  }));
  fc.assert(
    fc.property(
      anyOutlook,
      anyStyle,
      fc.constantFrom(...MODES),
      awkwardText(30),
      awkwardText(60),
      (outlook, style, mode, placeName, title) => {
        const sender = { style, placeName, forecast: outlook.forecast, now: outlook.now.at };
        const slot = { kind: "fieldwork", date: outlook.dates.at(-1), start: 345, end: 1065 };
        const day = messageFor(sender, outlook, outlook.today, mode, crops);
        const week = weekMessage(sender, weekAhead(outlook, mode));
        const plan = planMessage(sender, title, slot, planFit(outlook, slot));

        for (const text of [day, week, plan]) {
          expect(text.length).toBeLessThanOrEqual(500);
          expect(text).toContain(placeName);
          expect(text).toMatch(/[.।]\n.*Open-Meteo\.com$/);
          expect(text).not.toMatch(/38[.,]72/);
        }
        expect(day).toContain(
          wordsFor(style, { today: null }).say(verdictFor(outlook, outlook.today, mode).headline),
        );
        expect(plan).toContain(title);
      },
    ),
    { ...SEEDED, numRuns: 300 },
  );
});

test.each(["{{name}}", "{{count}} $t(tab.home)", "$& $1 $$", "<b>&amp;</b>", "a:b.c"])(
  "a name such as %s stays text in a translation",
  (name) => {
    expect(translatorFor("en").t("places.deleteQuestion", { name })).toBe(`Delete ${name}?`);
  },
);
