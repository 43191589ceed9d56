import { DAY_MS, MINUTE_MS, timeOf } from "@/forecast/calendar";
import { zoneOffset } from "@/forecast/clock";

import type { Weather } from "./buildReply";
import { DAY_TYPES, type Hourly } from "./dayTypes";
import type { SampleTown } from "./towns";

type DayName = keyof typeof DAY_TYPES;
export type Scenario = DayName | "seasonal";
export const SCENARIOS = ["seasonal", ...Object.keys(DAY_TYPES)] as Scenario[];

const USUAL_RUN: DayName[] = [
  "clear",
  "spray morning",
  "rain",
  "storm",
  "cloudy",
  "clear",
  "clear",
  "wind",
  "fog",
  "cloudy",
  "rain",
];

const tenths = (value: number): number => Math.round(value * 10) / 10;

/** Believable weather for a town and a time of year. The scenario sets today and tomorrow. */
export function sampleWeather(town: SampleTown, scenario: Scenario, now: number): Weather {
  const offset = zoneOffset(town.timezone, now);
  const dayNumber = Math.floor((now + offset * MINUTE_MS) / DAY_MS);
  // 1 at midsummer on the 45th parallel, −1 at midwinter there, and 0 on the equator.
  const summer = -Math.cos((2 * Math.PI * (dayNumber - 5)) / 365.25) * (town.latitude / 45);
  const meanC = town.meanC + 7 * summer;
  const noon = 12 * 60 + offset - town.longitude * 4;
  const halfDay = 365 + 95 * summer;

  function typeOf(day: number): (typeof DAY_TYPES)[DayName] {
    if (scenario !== "seasonal" && (day === 0 || day === 1)) return DAY_TYPES[scenario];
    const name = USUAL_RUN[(dayNumber + day + town.name.length) % USUAL_RUN.length] ?? "clear";
    if (meanC < 2 && (name === "rain" || name === "storm")) return DAY_TYPES.snow;
    return DAY_TYPES[name === "spray morning" && Math.abs(meanC - 19) > 4 ? "cloudy" : name];
  }

  return {
    hour(day, hour) {
      const warmth = Math.cos((2 * Math.PI * (hour - 15)) / 24);
      const special: Hourly = typeOf(day).hour(hour, warmth);
      const temp =
        special.temp ??
        meanC + (3 + 3 * typeOf(day).sunshine) * warmth + Math.sin(dayNumber + day + hour / 24);
      const wind = special.wind ?? 9 + 4 * warmth;
      const humidity = Math.round(special.humidity ?? 66 - 16 * warmth);
      return {
        ...special,
        humidity,
        temp: tenths(temp),
        feels: tenths(temp + (temp > 26 ? humidity / 25 : -wind / 10)),
        wind: tenths(wind),
        gust: tenths(special.gust ?? wind * 1.7),
        rain: tenths(special.rain ?? 0),
      };
    },
    day: (day) => ({
      et0: tenths(Math.max(0.3, meanC / 4) * typeOf(day).sunshine),
      uv: tenths(
        Math.max(0.5, 10 - Math.abs(town.latitude) / 8 + 3 * summer) * typeOf(day).sunshine,
      ),
      sunrise: timeOf(Math.round(noon - halfDay)),
      sunset: timeOf(Math.round(noon + halfDay)),
    }),
  };
}
