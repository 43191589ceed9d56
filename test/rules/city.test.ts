import { always, at, during, layers, TOMORROW } from "../support/weather";
import { card, english } from "../support/words";

describe("umbrella", () => {
  test.each([
    [during(15, 16, { chance: 39 }), "good", "Leave it at home. Highest chance of rain: 39%."],
    [
      during(15, 16, { chance: 40 }),
      "caution",
      "Take an umbrella. Rain possible around 3 pm, 40% chance.",
    ],
    [during(15, 18, { chance: 59 }), "caution", "Rain possible 3–6 pm"],
    [during(15, 24, { chance: 60 }), "caution", "Rain likely after 3 pm"],
    [during(6, 7, { chance: 90 }), "good", "Leave it at home"],
    [during(7, 8, { chance: 90 }), "caution", "until 8 am"],
    [during(20, 21, { chance: 90 }), "caution", "around 8 pm"],
    [during(21, 22, { chance: 90 }), "good", "Leave it at home"],
    [during(15, 16, { chance: 70, code: 95 }), "poor", "Thunder possible at 3 pm"],
    [during(15, 16, { rain: 0.1 }), "good", "Leave it at home"],
    [during(15, 16, { rain: 0.2 }), "caution", "Showers possible"],
    [during(15, 16, { chance: null }), "unknown", "Not in the forecast"],
    [
      layers(always({ chance: null }), during(9, 10, { chance: 50 })),
      "caution",
      "Take an umbrella",
    ],
  ])("case %#", (weather, level, text) => {
    expect(card("umbrella", weather)).toMatchObject({ level, text: expect.stringContaining(text) });
  });

  test("says when the rain is over", () => {
    expect(card("umbrella", during(8, 10, { chance: 80 }), { now: at(9.9) }).level).toBe("caution");
    expect(card("umbrella", during(8, 10, { chance: 80 }), { now: at(10) }).text).toContain(
      "No more rain expected",
    );
  });

  test("answers for tomorrow from 9 pm, and says so", () => {
    expect(card("umbrella", during(9, 10, { chance: 80 }, 1), { now: at(21) }).text).toMatch(
      /^Umbrella, tomorrow: Take an umbrella/,
    );
  });
});

describe("laundry, at 8 am", () => {
  const laundry = (weather, more = {}) => card("laundry", weather, { now: at(8), ...more });

  test.each([
    [during(13, 14, { chance: 20 }), "good"],
    [during(13, 14, { chance: 21 }), "caution"],
    [during(13, 14, { chance: 39 }), "caution"],
    [during(13, 14, { chance: 40 }), "poor"],
    [during(14, 15, { chance: 90 }), "good"],
    [always({ humidity: 74 }), "good"],
    [always({ humidity: 75 }), "caution"],
    [during(8, 9, { humidity: 98 }), "good"],
    [during(10, 11, { humidity: null }), "unknown"],
    [during(10, 11, { chance: null }), "unknown"],
  ])("case %#", (weather, level) => expect(laundry(weather).level).toBe(level));

  test("a no comes with the next good time", () => {
    expect(laundry(during(9, 10, { chance: 70 })).text).toBe(
      "Laundry: Dry it indoors. Rain likely at 9 am, 70% chance. Next good time: today, 10 am–4 pm.",
    );
    expect(laundry(always({ chance: 70 })).text).toContain("No good time in this forecast");
  });

  test("a yes warns of a shower, the dark or frost", () => {
    expect(laundry(during(11, 12, { rain: 0.3 })).text).toContain("Keep an eye on it");
    expect(laundry({}, { now: at(17) }).text).toContain("slow in the dark");
    expect(laundry(always({ temp: -2 })).text).toContain("slow below freezing");
  });

  test("another day gets its earliest good start up to noon", () => {
    expect(laundry(during(0, 12, { chance: 50 }, 1), { date: TOMORROW }).text).toContain(
      "Hang it out 12–6 pm",
    );
    expect(laundry(during(0, 13, { chance: 50 }, 1), { date: TOMORROW }).level).toBe("poor");
  });
});

describe("outdoor time", () => {
  const spell = (first, end) => layers(always({ chance: 70 }), during(first, end, { chance: 0 }));

  test.each([
    [{}, "good", "Good all day"],
    [during(15, 24, { chance: 70 }), "good", "Best before 3 pm. Rain likely at 3 pm"],
    [spell(10, 12), "good", "Best 10 am–noon"],
    [spell(10, 11), "caution", "Keep it short"],
    [spell(18, 21), "poor", "Better to stay in"],
    [
      layers(spell(18, 21), { day: () => ({ sunrise: "00:00", sunset: "00:00" }) }),
      "good",
      "Best after 6 pm",
    ],
    [always({ feels: 38.9 }), "good", "Good all day"],
    [always({ feels: 39 }), "poor", "Dangerous heat"],
    [always({ rain: 0.2 }), "caution", "A shower is possible"],
    [during(0, 24, { wind: 45 }), "poor", "Next good time: tomorrow, 7 am–6 pm"],
    [always({ wind: null }), "unknown", "Not in the forecast"],
  ])("case %#", (weather, level, text) => {
    expect(card("outdoor", weather)).toMatchObject({ level, text: expect.stringContaining(text) });
  });

  test.each([
    [2.49, undefined],
    [2.5, "Skin can burn"],
    [5.49, "Skin can burn"],
    [5.5, "Strong sun"],
    [7.49, "Strong sun"],
    [7.5, "Very strong sun"],
    [null, undefined],
  ])("a UV index of %s says %s", (uv, expected) => {
    const { reasons, tips = [] } = card("outdoor", { day: () => ({ uv }) });
    expect(
      /Skin can burn|Strong sun|Very strong sun/.exec(
        english.sentences([...reasons, ...tips]),
      )?.[0],
    ).toBe(expected);
  });
});

describe("heat or cold", () => {
  test.each([
    [39, "poor", "Dangerous heat"],
    [38.9, "caution", "water"],
    [32, "caution", "water"],
    [31.9, "good", "Not too hot"],
    [10, "good", "Not too hot"],
    [9.9, "good", "jacket"],
    [0.1, "good", "jacket"],
    [0, "caution", "Dress warmly"],
    [-9.9, "caution", "Dress warmly"],
    [-10, "caution", "layers"],
    [-27.9, "caution", "layers"],
    [-28, "poor", "frostbite"],
    [null, "unknown", "Not in the forecast"],
  ])("an hour that feels like %s is %s", (feels, level, text) => {
    expect(card("temperature", during(13, 14, { feels }))).toMatchObject({
      level,
      text: expect.stringContaining(text),
    });
  });

  test("danger comes with the hour when it eases", () => {
    expect(card("temperature", during(12, 17, { feels: 41 })).text).toContain(
      "Feels like 41° around noon. It eases today around 5 pm.",
    );
  });
});
