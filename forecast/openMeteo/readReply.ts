import * as v from "valibot";

import { MINUTE_MS } from "../calendar";
import { localIso, zoneOffset } from "../clock";
import type { Forecast } from "../forecast";
import { type Reply, ReplySchema } from "./reply";

/** Validates a forecast reply and puts it on the place's wall clock. Throws if it is unusable. */
export function readReply(body: unknown): Pick<Forecast, "timezone" | "hourly" | "daily"> {
  const reply = v.parse(ReplySchema, body);
  const { hourly, daily } = reply;
  const toWallClock = wallClockOf(reply);
  const sunTime = (stamp?: string | null): string | null => (stamp ? toWallClock(stamp) : null);

  return {
    timezone: reply.timezone,
    hourly: hourly.time.map((stamp, row) => ({
      time: toWallClock(stamp),
      tempC: hourly.temperature_2m?.[row] ?? null,
      feelsC: hourly.apparent_temperature?.[row] ?? null,
      windKmh: hourly.wind_speed_10m?.[row] ?? null,
      humidity: hourly.relative_humidity_2m?.[row] ?? null,
      // Open-Meteo stamps these four at the end of the hour that they describe.
      precipProb: hourly.precipitation_probability?.[row + 1] ?? null,
      precipMm: hourly.precipitation?.[row + 1] ?? null,
      gustKmh: hourly.wind_gusts_10m?.[row + 1] ?? null,
      weatherCode: hourly.weather_code?.[row + 1] ?? null,
    })),
    daily: daily.time.map((date, row) => ({
      date,
      maxC: daily.temperature_2m_max?.[row] ?? null,
      minC: daily.temperature_2m_min?.[row] ?? null,
      precipSumMm: daily.precipitation_sum?.[row] ?? null,
      precipProbMax: daily.precipitation_probability_max?.[row] ?? null,
      windMaxKmh: daily.wind_speed_10m_max?.[row] ?? null,
      et0Mm: daily.et0_fao_evapotranspiration?.[row] ?? null,
      uvMax: daily.uv_index_max?.[row] ?? null,
      weatherCode: daily.weather_code?.[row] ?? null,
      sunrise: sunTime(daily.sunrise?.[row]),
      sunset: sunTime(daily.sunset?.[row]),
    })),
  };
}

/** A reply keeps one offset throughout, so its stamps are an hour out after a clock change. */
function wallClockOf({ timezone, utc_offset_seconds, hourly }: Reply): (stamp: string) => string {
  const stated = Math.round(utc_offset_seconds / 60);
  const instantOf = (stamp?: string): number => Date.parse(`${stamp}Z`) - stated * MINUTE_MS;
  const first = zoneOffset(timezone, instantOf(hourly.time[0]));
  const last = zoneOffset(timezone, instantOf(hourly.time.at(-1)));
  // A phone that agrees with neither end has missing or outdated rules for this zone.
  const clocksChange = (first === stated) !== (last === stated);

  return (stamp) => {
    const at = instantOf(stamp);
    return localIso(at, clocksChange ? zoneOffset(timezone, at) : stated);
  };
}
