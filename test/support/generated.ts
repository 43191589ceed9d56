import * as fc from "fast-check";

import { at, during, layers, outlookOf } from "./weather";

export const SEEDED = { seed: 20270503, numRuns: 150 };

const CODES = [
  0, 1, 2, 3, 45, 48, 51, 55, 56, 61, 63, 65, 66, 71, 75, 77, 80, 82, 85, 95, 96, 97, 99, 42,
];

const orNull = <T>(value: fc.Arbitrary<T>) => fc.option(value, { freq: 12 });
const tenths = (min: number, max: number) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);

const hourValues = fc.record(
  {
    temp: orNull(tenths(-35, 45)),
    feels: orNull(tenths(-40, 50)),
    chance: orNull(fc.integer({ min: 0, max: 100 })),
    rain: orNull(fc.oneof(tenths(0, 0.4), tenths(0, 12))),
    wind: orNull(fc.oneof(tenths(0, 16), tenths(0, 60))),
    gust: orNull(tenths(0, 45)),
    humidity: orNull(fc.integer({ min: 5, max: 100 })),
    code: orNull(fc.constantFrom(...CODES)),
  },
  { requiredKeys: [] },
);

const spell = fc
  .tuple(fc.integer({ min: -24, max: 168 }), fc.integer({ min: 1, max: 20 }), hourValues)
  .map(([first, length, values]) => during(first, first + length, values));

const sky = fc
  .record({
    et0: orNull(tenths(0, 8)),
    uv: orNull(tenths(0, 12)),
    sun: fc.constantFrom(
      ["06:00", "18:00"],
      ["04:40", "21:50"],
      ["09:10", "15:20"],
      ["00:00", "00:00"],
      ["00:00", "24:00"],
    ),
  })
  .map(({ sun: [sunrise, sunset], ...rest }) => ({ day: () => ({ ...rest, sunrise, sunset }) }));

/** Spells of odd weather, with gaps, seen at any hour of the forecast's week. */
export const anyOutlook = fc
  .tuple(fc.array(spell, { minLength: 8, maxLength: 30 }), sky, fc.integer({ min: 0, max: 167 }))
  .map(([spells, sun, hour]) => outlookOf(layers(...spells, sun), at(hour), at(0)));
