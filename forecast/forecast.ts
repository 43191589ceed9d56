import * as v from "valibot";

export const FORECAST_DAYS = 7;

export const Instant = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

export const CalendarDate = v.pipe(v.string(), v.isoDate());

export const positionFields = {
  latitude: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  longitude: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
};

const Reading = v.nullable(v.number());

/** The hour that starts at `time`, which is the place's wall clock with its offset. */
const HourPointSchema = v.object({
  time: Instant,
  tempC: Reading,
  feelsC: Reading,
  precipProb: Reading,
  precipMm: Reading,
  windKmh: Reading,
  gustKmh: Reading,
  humidity: Reading,
  weatherCode: Reading,
});

const DayPointSchema = v.object({
  date: CalendarDate,
  maxC: Reading,
  minC: Reading,
  precipSumMm: Reading,
  precipProbMax: Reading,
  windMaxKmh: Reading,
  et0Mm: Reading,
  uvMax: Reading,
  weatherCode: Reading,
  sunrise: v.nullable(Instant),
  sunset: v.nullable(Instant),
});

export const ForecastSchema = v.object({
  placeId: v.string(),
  fetchedAt: Instant,
  source: v.picklist(["primary", "fallback"]),
  ...positionFields,
  timezone: v.string(),
  hourly: v.pipe(v.array(HourPointSchema), v.nonEmpty()),
  daily: v.pipe(v.array(DayPointSchema), v.nonEmpty()),
});

export type DayPoint = v.InferOutput<typeof DayPointSchema>;
export type Forecast = v.InferOutput<typeof ForecastSchema>;
export type Position = { latitude: number; longitude: number };

export function samePosition(a: Position, b: Position): boolean {
  return a.latitude === b.latitude && a.longitude === b.longitude;
}
