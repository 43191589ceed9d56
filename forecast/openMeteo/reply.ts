import * as v from "valibot";

import { CalendarDate } from "../forecast";

const LocalTime = v.pipe(v.string(), v.isoDateTime());
const Numbers = v.optional(v.array(v.nullable(v.number())));
const Times = v.optional(v.array(v.nullable(LocalTime)));

export const HOURLY_COLUMNS = {
  temperature_2m: Numbers,
  apparent_temperature: Numbers,
  precipitation_probability: Numbers,
  precipitation: Numbers,
  wind_speed_10m: Numbers,
  wind_gusts_10m: Numbers,
  relative_humidity_2m: Numbers,
  weather_code: Numbers,
};

export const DAILY_COLUMNS = {
  temperature_2m_max: Numbers,
  temperature_2m_min: Numbers,
  precipitation_sum: Numbers,
  precipitation_probability_max: Numbers,
  wind_speed_10m_max: Numbers,
  et0_fao_evapotranspiration: Numbers,
  uv_index_max: Numbers,
  weather_code: Numbers,
  sunrise: Times,
  sunset: Times,
};

function columnsLineUp(table: { time: string[] } & Record<string, unknown[] | undefined>): boolean {
  return Object.values(table).every((column) => column?.length === table.time.length);
}

export const ReplySchema = v.pipe(
  v.object({
    timezone: v.string(),
    utc_offset_seconds: v.number(),
    hourly: v.object({ time: v.array(LocalTime), ...HOURLY_COLUMNS }),
    daily: v.object({
      time: v.pipe(v.array(CalendarDate), v.nonEmpty()),
      ...DAILY_COLUMNS,
    }),
  }),
  v.check(
    ({ hourly, daily }) => columnsLineUp(hourly) && columnsLineUp(daily),
    "The reply's columns differ in length",
  ),
  v.check(
    ({ hourly }) => hourly.temperature_2m?.some((value) => value !== null) ?? false,
    "The reply holds no temperatures",
  ),
);

export type Reply = v.InferOutput<typeof ReplySchema>;
