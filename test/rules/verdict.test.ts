import { verdictFor } from "@/advice/verdict/verdict";
import { weekAhead } from "@/advice/weekAhead";
import { lineOf, verdictPhrases } from "@/language/passages";

import { always, at, during, layers, outlookOf, TODAY } from "../support/weather";
import { english } from "../support/words";

const RAIN = { chance: 80, rain: 1, code: 61 };

function verdict(weather, { mode = "city", now = at(6), date = TODAY } = {}) {
  const found = verdictFor(outlookOf(weather, now), date, mode);
  return { ...found, text: lineOf(english, verdictPhrases(found)) };
}

describe("the day's verdict and colour", () => {
  test.each([
    [{}, "clear", "Good day to be outside"],
    [during(12, 24, { ...RAIN, code: 95, wind: 50 }), "storm", "Storms from noon"],
    [during(15, 16, { code: 95 }), "storm", "Thunder possible around 3 pm"],
    [during(8, 10, { ...RAIN, code: 66, temp: -1 }), "rain", "Freezing rain 8–10 am"],
    [during(12, 16, { feels: 39 }), "clear", "Dangerous heat 12–4 pm"],
    [
      layers(during(12, 16, { feels: 39 }), during(18, 24, RAIN)),
      "rain",
      "Dangerous heat 12–4 pm. Rain likely after 6 pm.",
    ],
    [
      layers(during(7, 17, RAIN), during(19, 20, { ...RAIN, code: 95 })),
      "storm",
      "Storms around 7 pm. Rain likely until 8 pm.",
    ],
    [always({ feels: -28 }), "clear", "Dangerous cold, it feels like −28°"],
    [always({ wind: 40 }), "clear", "Very strong wind most of the day"],
    [always({ wind: 39 }), "clear", "Windy, up to 39 km/h"],
    [always({ wind: 25 }), "clear", "Windy, up to 25 km/h"],
    [always({ wind: 24.9 }), "clear", "Good day to be outside"],
    [during(9, 11, { ...RAIN, code: 73 }), "snow", "Snow likely 9–11 am"],
    [during(15, 24, RAIN), "rain", "Good day to be outside until 3 pm"],
    [during(10, 24, RAIN), "rain", "Good day to be outside until 10 am"],
    [during(9, 24, RAIN), "rain", "Rain likely after 9 am"],
    [during(0, 8, RAIN), "rain", "Rain likely until 8 am, then fine"],
    [always({ chance: 80, rain: 0 }), "rain", "Rain likely most of the day"],
    [always({ chance: 0, rain: 4 }), "rain", "Rain possible most of the day"],
    [
      layers(always({ chance: 30 }), during(9, 14, { rain: 0.2 })),
      "rain",
      "Rain possible 9 am–2 pm",
    ],
    [
      layers(always({ chance: 30 }), during(9, 13, { rain: 0.2 })),
      "cloudy",
      "A little rain possible 9 am–1 pm",
    ],
    [always({ chance: 30 }), "cloudy", "A small chance of rain"],
    [during(13, 16, { feels: 32 }), "clear", "Hot 1–4 pm"],
    [during(0, 9, { feels: 0 }), "clear", "Cold until 9 am"],
    [during(5, 7, { code: 45 }), "clear", "Good day to be outside"],
    [during(7, 10, { code: 45 }), "clear", "Good day to be outside"],
    [during(7, 11, { code: 45 }), "fog", "Good day to be outside. Fog until 11 am."],
    [always({ temp: 4, code: 3 }), "cloudy", "A chilly day, no rain expected"],
    [always({ code: 42 }), "cloudy", "Good day to be outside"],
    [always({ chance: null, code: null }), "cloudy", "Not in the forecast"],
  ])("case %#", (weather, condition, text) =>
    expect(verdict(weather)).toMatchObject({ condition, text }),
  );

  test("a farmer hears of the rain, and of frost", () => {
    const weather = layers(during(15, 21, RAIN), during(28, 30, { temp: -1 }));
    expect(verdict(weather, { mode: "farmer" }).text).toBe(
      "Rain likely after 3 pm. Frost likely tonight.",
    );
  });

  test("covers only what is left of today", () => {
    expect(verdict(during(7, 10, RAIN), { now: at(10) })).toMatchObject({
      condition: "clear",
      chance: 0,
    });
    expect(verdict({}, { now: at(19) }).text).toBe("No rain expected before 9 pm");
  });

  test("covers the night from 9 pm", () => {
    const weather = during(26, 31, RAIN);
    expect(verdict(weather, { now: at(20.9) })).toMatchObject({ isNight: false, chance: 0 });
    expect(verdict(weather, { now: at(21) })).toMatchObject({
      isNight: true,
      chance: 80,
      text: "Rain likely tonight, after 2 am",
    });
  });

  test("never calls a distant day's wet morning good", () => {
    expect(verdict(during(10, 12, RAIN, 5), { date: "2027-05-08" }).text).toBe(
      "Rain likely in the morning",
    );
    expect(verdict(during(7, 17, RAIN, 5), { date: "2027-05-08" }).text).toBe(
      "Rain likely until the evening",
    );
  });

  test("gives parts of the day beyond three days", () => {
    const afternoons = { hour: (_, hour) => hour >= 15 && RAIN };
    expect(verdict(afternoons, { mode: "farmer", date: "2027-05-05" }).text).toBe(
      "Rain likely after 3 pm",
    );
    expect(verdict(afternoons, { mode: "farmer", date: "2027-05-06" }).text).toBe(
      "Rain likely from the afternoon on",
    );
  });
});

describe("the week", () => {
  const wetOn = (...days) => layers(...days.map((day) => during(10, 14, RAIN, day)));
  const week = (weather, now = at(6)) => weekAhead(outlookOf(weather, now, at(6)), "farmer");
  const plan = (weather, now?) =>
    week(weather, now).workPlan.map(({ phrases }) => lineOf(english, phrases));

  test.each([
    [{}, "Dry days expected"],
    [always({ feels: 35 }), "Hot days ahead, no rain expected"],
    [during(10, 11, { rain: 0.3 }, 2), "Mostly dry, with a shower or two"],
    [wetOn(3), "Rain on Thursday, otherwise mostly dry"],
    [wetOn(0, 1, 2), "Wet until Wednesday, then drier"],
    [wetOn(5, 6), "Mostly dry at first, rain from Saturday"],
    [wetOn(2, 3), "Wet from Wednesday until Thursday"],
    [wetOn(1, 4), "Rain on some days, first tomorrow"],
    [
      layers(wetOn(0, 1, 2, 4, 5), during(12, 13, { code: 95 }, 4)),
      "Rain on most days. Watch for thunder on Friday.",
    ],
    [always({ chance: null }), "The forecast has gaps this week"],
    [
      during(23, 29, { ...RAIN, code: 95 }, 2),
      "Mostly dry by day, but not every night. Watch for thunder on Wednesday.",
    ],
    [layers(during(9, 10, { chance: null }, 2), wetOn(4)), "Rain on some days, first on Friday"],
  ])("in a sentence, case %#", (weather, text) =>
    expect(lineOf(english, week(weather).summary)).toBe(text),
  );

  test("as a work plan names the spray day, the drying days and the frost nights", () => {
    const weather = layers(
      always({ wind: 20 }),
      during(8, 10, { wind: 12 }, 1),
      during(8, 13, { wind: 12 }, 2),
      wetOn(4),
      during(28, 29, { temp: 1 }, 5),
    );
    expect(plan(weather)).toEqual([
      "Best day to spray: Wednesday, 8 am–1 pm",
      "Drying days: from today until Thursday",
      "Watch for frost: Saturday night",
    ]);
  });

  test("names no spray day from an old forecast", () => {
    expect(plan({}, at(6, 4))[0]).toBe("The forecast is too old to pick a day to spray");
  });

  test("flags watering as Home does, for the place's own crops", () => {
    const coffee = { kind: "coffee", plantedOn: TODAY, area: 10, areaUnit: "m2", method: "can" };
    const [{ flags }] = weekAhead(outlookOf(during(2, 3, { rain: 8 })), "farmer", [coffee]).days;
    expect(lineOf(english, flags[1].phrases)).toBe("Irrigate only if the soil is dry");
  });

  test("flags a day with the best part of its window", () => {
    const [{ flags }] = week(
      layers(always({ wind: 20 }), during(6, 11, { wind: 10 }), during(28, 29, { temp: -1 })),
    ).days;
    expect(flags.map(({ phrases }) => lineOf(english, phrases))).toEqual([
      "Spray 6–11 am. Best 7–11 am.",
      "Irrigate",
      "Frost likely tonight",
    ]);
  });
});
