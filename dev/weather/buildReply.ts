import { addDays, timeOf } from "@/forecast/calendar";
import { localIso, zoneOffset } from "@/forecast/clock";
import type { Reply } from "@/forecast/openMeteo/reply";

type Value = number | null;

/** The weather of the hour that starts at a clock time. */
export type HourWeather = Record<
  "temp" | "feels" | "chance" | "rain" | "wind" | "gust" | "humidity" | "code",
  Value
>;
type DayWeather = { et0: Value; uv: Value; sunrise: string; sunset: string };

/** `day` counts from today, and starts at −1. What is left out is fair and mild. */
export type Weather = {
  hour?: (day: number, hour: number) => Partial<HourWeather> | false | undefined;
  day?: (day: number) => Partial<DayWeather> | false | undefined;
};

const FAIR_HOUR = { temp: 20, chance: 0, rain: 0, wind: 12, gust: 18, humidity: 60, code: 0 };
const FAIR_DAY: DayWeather = { et0: 4, uv: 2, sunrise: "06:00", sunset: "18:00" };
const DAYS = [-1, 0, 1, 2, 3, 4, 5, 6];

/** A forecast reply as Open-Meteo would send it at `now`. */
export function buildReply(weather: Weather, now: number, timezone: string): Reply {
  const offset = zoneOffset(timezone, now);
  const today = localIso(now, offset).slice(0, 10);
  const days = DAYS.map((day) => ({
    ...FAIR_DAY,
    ...weather.day?.(day),
    date: addDays(today, day),
    hours: Array.from({ length: 24 }, (_, hour): HourWeather => {
      const given = { ...FAIR_HOUR, ...weather.hour?.(day, hour) };
      return { feels: given.temp, ...given };
    }),
  }));

  const hours = days.flatMap((day) => day.hours);
  const atStart = (key: keyof HourWeather): Value[] => hours.map((hour) => hour[key]);
  const atEnd = (key: keyof HourWeather): Value[] => [
    ...atStart(key).slice(0, 1),
    ...atStart(key).slice(0, -1),
  ];
  const daily = (key: keyof HourWeather, combine: (...values: number[]) => number): Value[] =>
    days.map((day) => {
      const value = combine(...day.hours.map((hour) => hour[key] ?? NaN));
      return Number.isNaN(value) ? null : Math.round(value * 100) / 100;
    });
  const stamp = (date: string, time: string): string =>
    time === "24:00" ? `${addDays(date, 1)}T00:00` : `${date}T${time}`;

  return {
    timezone,
    utc_offset_seconds: offset * 60,
    hourly: {
      time: days.flatMap((day) => day.hours.map((_, hour) => stamp(day.date, timeOf(hour * 60)))),
      temperature_2m: atStart("temp"),
      apparent_temperature: atStart("feels"),
      wind_speed_10m: atStart("wind"),
      relative_humidity_2m: atStart("humidity"),
      precipitation_probability: atEnd("chance"),
      precipitation: atEnd("rain"),
      wind_gusts_10m: atEnd("gust"),
      weather_code: atEnd("code"),
    },
    daily: {
      time: days.map((day) => day.date),
      temperature_2m_max: daily("temp", Math.max),
      temperature_2m_min: daily("temp", Math.min),
      precipitation_sum: daily("rain", (...values) => values.reduce((sum, mm) => sum + mm)),
      precipitation_probability_max: daily("chance", Math.max),
      wind_speed_10m_max: daily("wind", Math.max),
      weather_code: daily("code", Math.max),
      et0_fao_evapotranspiration: days.map((day) => day.et0),
      uv_index_max: days.map((day) => day.uv),
      sunrise: days.map((day) => stamp(day.date, day.sunrise)),
      sunset: days.map((day) => stamp(day.date, day.sunset)),
    },
  };
}
