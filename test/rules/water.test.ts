import {
  CROP_KINDS,
  cropCoefficient,
  plantingDate,
  SEASONS,
  stageOn,
  STAGES,
} from "@/advice/farm/crops";
import { addDays } from "@/forecast/calendar";

import { at, during, layers, TODAY, TOMORROW } from "../support/weather";
import { card, english } from "../support/words";

const et0 = (value) => ({ day: () => ({ et0: value }) });
const rain = (mm, day = 1) => during(12, 13, { rain: mm }, day);

describe("irrigation", () => {
  test.each([
    [rain(4.9), "caution", "Irrigation: Irrigate."],
    [rain(5), "caution", "Check soil"],
    [rain(9.9), "caution", "Check soil"],
    [rain(10), "good", "Skip watering. About 10 mm of rain is due"],
    [during(6, 31, { rain: 0.4 }), "good", "Skip watering"],
    [during(53, 54, { rain: 10 }), "good", "Skip watering"],
    [during(54, 55, { rain: 10 }), "caution", "Irrigation: Irrigate."],
    [during(0, 24, { chance: 80 }), "caution", "Rain is possible, but too little"],
    [et0(3), "caution", "Irrigation: Irrigate."],
    [et0(2.9), "caution", "the soil loses only 2.9 mm a day"],
    [et0(null), "caution", "Check soil. The forecast does not say enough"],
    [rain(null), "caution", "Check soil"],
    [layers(rain(null), rain(10, 0)), "good", "Skip watering"],
    [rain(9.9, -1), "caution", "Irrigation: Irrigate."],
    [rain(10, -1), "caution", "Irrigate only if the soil is dry"],
    [rain(30, -1), "caution", "About 30 mm of rain fell since yesterday"],
  ])("case %#", (weather, level, text) => {
    expect(card("irrigation", weather)).toMatchObject({
      level,
      text: expect.stringContaining(text),
    });
  });

  test("another day counts its own rain and the next day's", () => {
    expect(card("irrigation", during(23, 24, { rain: 10 }, 2), { date: TOMORROW }).level).toBe(
      "good",
    );
    expect(card("irrigation", during(0, 1, { rain: 10 }, 3), { date: TOMORROW }).level).toBe(
      "caution",
    );
  });

  test("answers for tomorrow from 9 pm", () => {
    expect(card("irrigation", {}, { now: at(21) }).text).toMatch(/^Irrigation, tomorrow: Irrigate/);
  });

  test("the forecast's last day cannot say irrigate", () => {
    expect(card("irrigation", {}, { date: "2027-05-09" }).text).toContain("Check soil");
  });
});

test.each([
  [20, 0.15],
  [40, 0.77],
  [70, 1.19],
  [95, 0.56],
])("FAO-56 example 28: day %i has a crop coefficient of %s", (day, expected) => {
  expect(cropCoefficient({ kc: [0.15, 1.19, 0.35], days: [25, 25, 30, 20] }, day)).toBeCloseTo(
    expected,
    2,
  );
});

describe("how much water", () => {
  const crop = (changes = {}, stage = "full", kind = "tomato") => ({
    kind,
    plantedOn: plantingDate(kind, stage, TODAY),
    area: 10,
    areaUnit: "m2",
    method: "can",
    ...changes,
  });
  const amounts = (crops, weather = {}) =>
    english.sentences(
      card("irrigation", layers(et0(5), weather), { crops, now: at(6) }).caveats ?? [],
    );

  test.each([
    [crop(), "Tomatoes: about 8 cans today."],
    [crop({ area: 1 }), "Tomatoes: about 1 can today."],
    [crop({ area: 65 }), "Tomatoes: about 50 cans today."],
    [crop({ area: 66 }), "Tomatoes: about 510 litres today."],
    [crop({ method: "drip" }), "Tomatoes: about 64 litres today."],
    [
      crop({ area: 0.5, areaUnit: "ha", method: "furrow" }),
      "Tomatoes: about 48\u00a0000 litres today.",
    ],
    [
      crop({ area: 1, areaUnit: "acre", method: "sprinkler" }),
      "Tomatoes: about 31\u00a0000 litres today.",
    ],
    [crop({ area: null }), "Tomatoes: about 8 litres for each square metre."],
    [crop({}, "young", "maize"), "Maize: about 7 cans today."],
    [crop({ method: "sprinkler" }, "young", "maize"), "Maize: about 20 litres today."],
    [crop({ plantedOn: addDays(TODAY, -134) }), "Tomatoes: about 6 cans today."],
    [crop({ plantedOn: addDays(TODAY, -135) }), "Tomatoes: the season is over."],
    [crop({ plantedOn: "2020-01-01" }, "full", "coffee"), "Coffee: about 7 cans today."],
  ])("case %#", (each, text) => expect(amounts([each])).toBe(text));

  test("is net of the day's rain, unless that is too light to count", () => {
    expect(amounts([crop()], rain(0.9, 0))).toContain("8 cans");
    expect(amounts([crop()], rain(1, 0))).toContain("7 cans");
    expect(amounts([crop()], rain(6, 0))).toBe("Tomatoes: the day's rain should be enough.");
  });

  test("is not called for once the night's rain has covered every crop", () => {
    expect(card("irrigation", during(2, 3, { rain: 8 }), { crops: [crop()] }).text).toContain(
      "Irrigate only if the soil is dry",
    );
  });

  test("is conditional on Check soil and after heavy rain, and absent on Skip", () => {
    expect(amounts([crop()], rain(6))).toBe("Tomatoes: about 8 cans today, if it is dry.");
    expect(amounts([crop()], rain(30, -1))).toBe("Tomatoes: about 8 cans today, if it is dry.");
    expect(amounts([crop()], rain(10))).toBe("");
  });

  test("is by the square metre with no crop, and absent without the figures", () => {
    expect(amounts([])).toBe("About 5 litres for each square metre.");
    expect(amounts([crop()], et0(null))).toBe("");
  });
});

describe("a crop's stage", () => {
  test.each(CROP_KINDS.filter((kind) => SEASONS[kind].days))("of %s is the one picked", (kind) => {
    expect(
      STAGES.map((stage) => stageOn({ kind, plantedOn: plantingDate(kind, stage, TODAY) }, TODAY)),
    ).toEqual(STAGES);
  });

  test("moves on with the days", () => {
    const beans = { kind: "beans", plantedOn: TODAY } as const;
    expect(
      [14, 15, 39, 40, 74, 75, 94, 95].map((days) => stageOn(beans, addDays(TODAY, days))),
    ).toEqual(["young", "growing", "growing", "full", "full", "ripening", "ripening", null]);
  });
});
