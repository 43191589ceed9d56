import type { HourWeather } from "./buildReply";

export type Hourly = Partial<Record<keyof HourWeather, number>>;

/** How one kind of day differs from a fair one. `warmth` runs from −1 before dawn to 1 after noon. */
type DayType = { sunshine: number; hour: (hour: number, warmth: number) => Hourly };

const between = (hour: number, first: number, end: number): boolean => hour >= first && hour < end;

export const DAY_TYPES = {
  clear: { sunshine: 1, hour: (hour) => ({ code: hour < 14 ? 0 : 1 }) },
  cloudy: {
    sunshine: 0.6,
    hour: (hour) => ({ code: hour < 15 ? 2 : 3, chance: 10 + (hour % 3) * 4 }),
  },
  rain: {
    sunshine: 0.4,
    hour: (hour) =>
      hour >= 15
        ? {
            code: hour < 19 ? 63 : 61,
            chance: 90 - Math.abs(hour - 17) * 5,
            rain: 2.6 - Math.abs(hour - 17) * 0.4,
            humidity: 92,
          }
        : { code: hour < 11 ? 2 : 3, chance: 5 + hour },
  },
  storm: {
    sunshine: 0.5,
    hour: (hour) =>
      between(hour, 14, 18)
        ? { code: 95, chance: 85, rain: 24 - hour * 1.2, wind: 32, gust: 60, humidity: 94 }
        : { code: 2, chance: 20 },
  },
  snow: {
    sunshine: 0.2,
    hour: (hour, warmth) => ({
      temp: -3 + 2 * warmth,
      humidity: 88,
      ...(hour >= 6 ? { code: 73, chance: 80, rain: 0.6 } : { code: 3, chance: 25 }),
    }),
  },
  fog: {
    sunshine: 0.4,
    hour: (hour) => (hour < 12 ? { code: 45, wind: 2, humidity: 98 } : { code: 2 }),
  },
  wind: { sunshine: 0.9, hour: (_, warmth) => ({ code: 1, wind: 26 + 8 * warmth }) },
  heat: {
    sunshine: 1,
    hour: (_, warmth) => ({ code: 0, temp: 33 + 8 * warmth, humidity: 40 - 15 * warmth }),
  },
  frost: { sunshine: 1, hour: (_, warmth) => ({ code: 0, temp: 6 + 7.5 * warmth, wind: 5 }) },
  "spray morning": {
    sunshine: 0.8,
    hour: (hour, warmth) => ({
      temp: 19 + 5 * warmth,
      ...(between(hour, 6, 11) ? { wind: 10, code: 3 } : { wind: 19, code: 1 }),
    }),
  },
} satisfies Record<string, DayType>;
