import * as fc from "fast-check";

import { areaText, readArea } from "@/input/area";
import { readCoordinates } from "@/input/coordinates";
import { lengthOf, tidy } from "@/input/text";

import { SEEDED } from "../support/generated";

describe("coordinates", () => {
  test.each([
    "-3.37, 36.68",
    "-3.37,36.68",
    "-3.37 36.68",
    "(-3.37, +36.68)",
    "−3.37; 36.68",
    "3.37 S 36.68 E",
    "3.37s, 36.68e",
    "3.37S36.68E",
    "3.37° S, 36.68° E",
    "S 3.37 E 36.68",
    "36.68 E 3.37 S",
    "3,37 S 36,68 L",
    "-3,37 36,68",
    "-3,37, 36,68",
    "-3,37,36,68",
    "-३.३७, ३६.६८",
    `3°22'12"S 36°40'48"E`,
    "3° 22.2′ S, 36° 40.8′ E",
    "geo:-3.37,36.68",
    "GEO:-3.37,36.68,1400;u=35?z=12",
    "geo:0,0?q=-3.37,36.68(Farm)",
    "https://maps.example/place/@-3.37,36.68,15z",
    "https://maps.example/place/-3.37,36.68/@-3.1,36.2,9z",
    "https://maps.example/place/Farm/@-3.1,36.2,9z/data=!3d-3.37!4d36.68",
  ])("%s is Arusha", (typed) => {
    expect(readCoordinates(typed)).toEqual({
      latitude: expect.closeTo(-3.37, 6),
      longitude: expect.closeTo(36.68, 6),
    });
  });

  test.each([
    ["90, -180", { latitude: 90, longitude: -180 }],
    ["38 N 9 O", { latitude: 38, longitude: -9 }],
    ["90.1, 10", "badLatitude"],
    ["10, 180.1", "badLongitude"],
    ["geo:120,10", "badLatitude"],
    [`3°60' S 36°10' E`, "badMinutes"],
    ["3,37", "unclear"],
    ["3,37,36", "unclear"],
    ["3.37 N 36.68 S", "unclear"],
    ["-3.37 N 36.68 E", "unclear"],
    ["1 2 3", "unclear"],
    ["28.61 - 77.20", "unclear"],
    ["geo:-3,37,36,68", "unclear"],
    ["3.37, 36.68 S", "unclear"],
    ["geo:here", "unclear"],
    ["geo:0,0?q=Arusha", "unclear"],
    ["Lisbon", undefined],
    ["6 de Octubre 2", undefined],
    ["75001", undefined],
    ["1000-001", undefined],
    ["110 001", undefined],
  ])("%s gives %j", (typed, expected) => expect(readCoordinates(typed)).toEqual(expected));

  test("read the same with a point or a comma", () => {
    const degrees = (limit) =>
      fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
    fc.assert(
      fc.property(
        degrees(90),
        degrees(180),
        fc.constantFrom(", ", " ", ";", ","),
        fc.constantFrom(".", ","),
        (latitude, longitude, gap, mark) => {
          const typed = [latitude, longitude]
            .map((value) => value.toFixed(3).replace(".", mark))
            .join(gap);
          expect(readCoordinates(typed)).toEqual({ latitude, longitude });
        },
      ),
      SEEDED,
    );
  });
});

describe("an area", () => {
  test.each([
    ["0,5", 0.5],
    ["0.5", 0.5],
    [" .5 ", 0.5],
    ["0,125", 0.125],
    ["1000", 1000],
    ["1 000", 1000],
    ["1,000.5", 1000.5],
    ["1.000,5", 1000.5],
    ["1,00,000", 100000],
    ["२०", 20],
    ["", null],
  ])("typed as %j is %s", (typed, area) => expect(readArea(typed, "m2")).toEqual({ area }));

  test.each(["0", "-5", "ten", "1e3", "1,2,3", "1/2", "1 5", "."])(
    "typed as %j is refused",
    (typed) => {
      expect(readArea(typed, "m2")).toEqual({ fault: "notANumber" });
    },
  );

  test("that could be read two ways gets a question with two clear answers", () => {
    expect(readArea("1,000", "m2")).toEqual({ fault: "ambiguous", whole: "1000", fraction: "1" });
    expect(readArea("2.125", "ha")).toEqual({
      fault: "ambiguous",
      whole: "2125",
      fraction: "2.1250",
    });
    expect(readArea(areaText(2.125, ","), "ha")).toEqual({ area: 2.125 });
  });

  test("stops at a thousand hectares", () => {
    expect(readArea("1000", "ha")).toEqual({ area: 1000 });
    expect(readArea("1001", "ha")).toEqual({ fault: "tooLarge" });
  });
});

test("typed text is tidied without being changed", () => {
  expect(tidy("  Sa\u0303o \u00a0 Paulo\n")).toBe("São Paulo");
  expect(tidy("खेत 🌽\ud83c")).toBe("खेत 🌽");
  expect(lengthOf("🌽🌽")).toBe(2);
});
