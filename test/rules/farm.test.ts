import { cardsFor } from "@/advice/cards";

import { always, at, during, layers, outlookOf, TODAY, TOMORROW } from "../support/weather";
import { card } from "../support/words";

describe("frost", () => {
  const dawn = (values) => during(5, 6, values, 1);

  test.each([
    [{ temp: -1 }, "poor", "Frost likely tonight. Down to −1° around 5 am. Cover tender crops"],
    [{ temp: 0 }, "poor", "Frost likely"],
    [{ temp: 0.1 }, "caution", "Frost risk"],
    [{ temp: 2 }, "caution", "Frost risk"],
    [{ temp: 2.1 }, "good", "No frost expected"],
    [{ temp: 3.5, wind: 5 }, "caution", "Ground frost possible tonight"],
    [{ temp: 4, wind: 9.9, code: 1 }, "caution", "Ground frost"],
    [{ temp: 3.5, wind: 10 }, "good", "No frost"],
    [{ temp: 3.5, wind: 5, code: 2 }, "good", "No frost"],
    [{ temp: 4.1, wind: 5 }, "good", "No frost"],
    [{ temp: 3.5, wind: null }, "unknown", "Not in the forecast"],
    [{ temp: null }, "unknown", "Not in the forecast"],
  ])("with %j at 5 am is %s", (values, level, text) => {
    expect(card("frost", dawn(values))).toMatchObject({
      level,
      text: expect.stringContaining(text),
    });
  });

  test.each([
    [17, "good"],
    [18, "poor"],
    [24 + 8, "poor"],
    [24 + 9, "good"],
  ])("a freezing hour at %i makes the night %s", (hour, level) => {
    expect(card("frost", during(hour, hour + 1, { temp: -2 })).level).toBe(level);
  });

  test("before 9 am reports the worse of the two nights, and says which", () => {
    const thisMorning = during(7, 8, { temp: 1 });
    expect(card("frost", thisMorning).text).toContain("Frost risk this morning");
    expect(card("frost", layers(thisMorning, dawn({ temp: -3 }))).text).toContain(
      "Frost likely tonight",
    );
    expect(card("frost", thisMorning, { now: at(8) }).level).toBe("good");
  });

  test("a light frost this morning does not hide a hard one tonight", () => {
    expect(card("frost", layers(during(6, 7, { temp: -1 }), dawn({ temp: -8 }))).text).toContain(
      "Frost likely tonight. Frost likely this morning. Down to −8°",
    );
  });

  test("belongs to the night that starts on a day", () => {
    expect(card("frost", during(4, 5, { temp: -1 }, 3), { date: "2027-05-05" }).text).toContain(
      "Frost likely Wednesday night",
    );
  });

  test("on the last day warns if it can, and otherwise cannot say", () => {
    expect(card("frost", {}, { date: "2027-05-09" }).text).toContain("Too far ahead to say");
    expect(card("frost", always({ temp: -5 }), { date: "2027-05-09" }).level).toBe("poor");
  });
});

describe("the extra cards", () => {
  const unsettled = always({ chance: 45 });
  const dryDays = (first, count, values = {}) =>
    layers(unsettled, during(0, count * 24, { chance: 0 }, first), during(12, 13, values, first));

  test("stay away on a day with nothing to say, and never displace the spec's three", () => {
    const kinds = (weather) =>
      cardsFor(outlookOf(weather), TODAY, "farmer", []).map(({ kind }) => kind);
    expect(kinds(unsettled)).toEqual(["spray", "irrigation", "frost"]);
    expect(kinds(layers(unsettled, during(14, 15, { code: 95, rain: 25, feels: 40 })))).toEqual([
      "spray",
      "irrigation",
      "frost",
      "storm",
      "fieldHeat",
      "fertiliser",
    ]);
  });

  test.each([
    ["drying", dryDays(1, 3), "Good drying from tomorrow until Thursday"],
    ["drying", dryDays(1, 2), undefined],
    ["drying", dryDays(3, 3), "from Thursday until Saturday"],
    ["drying", dryDays(4, 3), undefined],
    ["drying", dryDays(1, 3, { rain: 0.9, chance: 29 }), "3 days in a row"],
    ["drying", dryDays(1, 3, { rain: 1 }), undefined],
    ["drying", dryDays(1, 3, { chance: 30 }), undefined],
    ["drying", { day: () => ({ et0: 2.9 }) }, undefined],
    ["drying", { day: () => ({ et0: null }) }, undefined],
    ["drySpell", dryDays(0, 5), "5 dry days expected"],
    ["drySpell", dryDays(0, 4), undefined],
    ["drySpell", dryDays(1, 5), undefined],
    ["drySpell", always({ rain: null }), undefined],
    ["drySpell", { day: () => ({ et0: 1.4 }) }, undefined],
    [
      "fertiliser",
      during(12, 14, { rain: 10 }, 2),
      "Hold fertiliser. About 20 mm of rain on Wednesday",
    ],
    ["fertiliser", during(12, 13, { rain: 19.9 }, 2), undefined],
    ["fertiliser", during(12, 14, { rain: 10 }, 3), undefined],
    ["fertiliser", during(2, 4, { rain: 15 }), undefined],
    ["storm", during(14, 17, { code: 95 }), "Leave open ground by 2 pm. Thunder possible 2–5 pm."],
    ["storm", during(6, 8, { code: 99 }), "Leave open ground now"],
    ["storm", during(21, 23, { code: 95 }), undefined],
    ["fieldHeat", during(11, 16, { feels: 39 }), "Rest in the shade 11 am–4 pm"],
    ["fieldHeat", during(11, 16, { feels: 38.9 }), undefined],
  ] as const)("%s, case %#", (kind, weather, text) => {
    expect(card(kind, weather)?.text).toEqual(text && expect.stringContaining(text));
  });

  test("warn of tomorrow's storm on tomorrow's page", () => {
    expect(card("storm", during(14, 15, { code: 95 }, 1), { date: TOMORROW }).level).toBe("poor");
  });
});
