import { checkSpray } from "@/advice/farm/sprayHour";
import { wetBulbC } from "@/advice/farm/wetBulb";

import { always, at, during, layers, outlookOf, TODAY } from "../support/weather";
import { card } from "../support/words";

const calm = (first, end, day = 0) => during(first, end, { wind: 12 }, day);
const windy = always({ wind: 20 });

function whyAt(hour, weather) {
  const outlook = outlookOf(weather);
  return checkSpray(outlook, outlook.day(TODAY).hours[hour]).why;
}

describe("an hour for spraying", () => {
  test.each([
    [{ wind: 14.9 }, "good"],
    [{ wind: 15 }, "wind"],
    [{ gust: 24.9 }, "good"],
    [{ gust: 25 }, "gusts"],
    [{ temp: 10 }, "good"],
    [{ temp: 9.9 }, "tooCold"],
    [{ temp: 30 }, "good"],
    [{ temp: 30.1 }, "tooHot"],
    [{ rain: 0.1 }, "good"],
    [{ rain: 0.2 }, "washOff"],
    [{ chance: 39 }, "good"],
    [{ chance: 40 }, "rainRisk"],
    [{ code: 95 }, "stormRisk"],
    [{ wind: 3 }, "good"],
    [{ wind: 2.9 }, "stillAir"],
    [{ code: 45 }, "fog"],
    [{ temp: 28, humidity: 40 }, "good"],
    [{ temp: 30, humidity: 30 }, "dryAir"],
    [{ wind: null }, "unknown"],
    [{ gust: null }, "unknown"],
    [{ temp: null }, "unknown"],
    [{ rain: null }, "unknown"],
    [{ chance: null }, "unsure"],
    [{ code: null }, "unsure"],
    [{ humidity: null }, "unsure"],
    [{ wind: 20, temp: null }, "wind"],
  ])("with %j is %s", (values, why) => expect(whyAt(12, during(12, 13, values))).toBe(why));

  test("needs the six hours after it to be dry", () => {
    expect(whyAt(8, during(14, 15, { rain: 1 }))).toBe("washOff");
    expect(whyAt(8, during(15, 16, { rain: 1 }))).toBe("good");
    expect(whyAt(8, during(14, 15, { chance: 40 }))).toBe("rainRisk");
    expect(whyAt(8, during(15, 16, { chance: 40 }))).toBe("good");
  });

  test.each([
    [6, { wind: 10 }, "twilight"],
    [6, { wind: 11 }, "good"],
    [6, { wind: 10, code: 3 }, "good"],
    [7, { wind: 10 }, "good"],
    [16, { wind: 10 }, "good"],
    [17, { wind: 10 }, "twilight"],
  ])("at %i with %j, between a sunrise at 6 and a sunset at 18, is %s", (hour, values, why) => {
    expect(whyAt(hour, always(values))).toBe(why);
  });
});

test.each([
  [20, 50, 13.6993],
  [10, 50, 5.1013],
  [5, 90, 3.9947],
  [23.1, 100, 23.1],
  [28, 40, 18.8232],
  [30, 30, 18.3685],
])("the wet bulb at %s °C and %s per cent is %s", (temp, humidity, expected) => {
  expect(wetBulbC(temp, humidity)).toBeCloseTo(expected, 3);
});

describe("the spray window", () => {
  test.each([
    ["is the longest run", layers(windy, calm(6, 8), calm(13, 16)), "good", "Good 1–4 pm."],
    [
      "is the earliest of equals",
      layers(windy, calm(8, 10), calm(13, 15)),
      "good",
      "Good 8–10 am.",
    ],
    [
      "keeps its times and names its best part",
      layers(windy, during(6, 11, { wind: 10 })),
      "good",
      "Good 6–11 am. Best 7–11 am.",
    ],
    ["of one hour is doubtful", layers(windy, calm(9, 10)), "caution", "only one hour"],
    [
      "is doubtful if any hour may be washed",
      layers(windy, calm(6, 11), during(16, 17, { chance: 80 })),
      "caution",
      "Only with care, 6–11 am. Best 6–10 am. Rain may wash it off: 80% chance at 4 pm.",
    ],
    ["is doubtful in still air", always({ wind: 1 }), "caution", "very still"],
    [
      "when there is none, gives the cause and the next",
      layers(windy, calm(8, 12, 2)),
      "poor",
      "No safe window. Too windy: 20 km/h at 6 am. Next good time: Wednesday, 8 am–noon.",
    ],
    ["leaves out the night", layers(windy, calm(18, 30)), "poor", "No safe window"],
    [
      "widens with daylight",
      { day: () => ({ sunrise: "04:50", sunset: "19:59" }) },
      "good",
      "Good 5 am–7 pm",
    ],
    [
      "stays within 5 am and 9 pm",
      { day: () => ({ sunrise: "00:00", sunset: "24:00" }) },
      "good",
      "Good 5 am–9 pm",
    ],
    ["is unknown without wind figures", always({ wind: null }), "unknown", "Not in the forecast"],
  ])("%s", (_, weather, level, text) => {
    expect(card("spray", weather, { now: at(4) })).toMatchObject({
      level,
      text: expect.stringContaining(text),
    });
  });

  test("starts no earlier than now, and moves on to tomorrow after work", () => {
    expect(card("spray", {}, { now: at(14.5) }).text).toContain("Spraying: Good 2–6 pm");
    expect(card("spray", {}, { now: at(18) }).text).toContain("Spraying, tomorrow: Good 6 am–6 pm");
  });

  test("is never good from a forecast over three days old", () => {
    expect(card("spray", {}, { fetchedAt: at(6), now: at(6, 3) }).level).toBe("good");
    expect(card("spray", {}, { fetchedAt: at(6), now: at(6, 3) + 1 })).toMatchObject({
      level: "caution",
      text: expect.stringContaining("Check the sky first"),
    });
  });

  test("ends where the forecast no longer covers the six hours after", () => {
    expect(card("spray", {}, { date: "2027-05-09" }).text).toContain("Good 6 am–5 pm");
  });
});
