import { addDays, daysBetween, HOUR_MS, type IsoDate, type Minutes, minutesOf } from "./calendar";
import type { DayPoint, Forecast } from "./forecast";
import { remember } from "./remember";

/**
 * A forecast hour as the rules read it. An unknown value is NaN, which fails every comparison:
 * `wind < 15` and `wind >= 15` are both false, so nothing unknown can pass for calm or for stormy.
 */
export type Hour = {
  index: number;
  at: number;
  date: IsoDate;
  hour: number;
  daylight: boolean;
  tempC: number;
  feelsC: number;
  chance: number;
  rainMm: number;
  windKmh: number;
  gustKmh: number;
  humidity: number;
  code: number;
};

export type Day = {
  date: IsoDate;
  hours: Hour[];
  maxC: number;
  minC: number;
  rainMm: number;
  chance: number;
  windKmh: number;
  et0Mm: number;
  uvMax: number;
  /** Equal to `sunset` in polar night. */
  sunrise: Minutes;
  sunset: Minutes;
};

type Timeline = { hours: Hour[]; days: Map<IsoDate, Day> };

/** The furthest that any rule looks ahead. Past the forecast's end it finds unknown hours. */
const PADDING_HOURS = 48;

const timelines = new WeakMap<Forecast, Timeline>();

export function timelineOf(forecast: Forecast): Timeline {
  return remember(timelines, forecast, () => buildTimeline(forecast));
}

/** The forecast hour that holds an instant. */
export function hourAt(forecast: Forecast, at: number): Hour | undefined {
  const { hours } = timelineOf(forecast);
  const index = Math.floor((at - (hours[0]?.at ?? NaN)) / HOUR_MS);
  return index < forecast.hourly.length ? hours[index] : undefined;
}

export function toDay(date: IsoDate, point?: DayPoint): Day {
  const clockOf = (time: string): Minutes =>
    daysBetween(date, time.slice(0, 10)) * 24 * 60 + minutesOf(time.slice(11));
  return {
    date,
    hours: [],
    maxC: point?.maxC ?? NaN,
    minC: point?.minC ?? NaN,
    rainMm: point?.precipSumMm ?? NaN,
    chance: point?.precipProbMax ?? NaN,
    windKmh: point?.windMaxKmh ?? NaN,
    et0Mm: point?.et0Mm ?? NaN,
    uvMax: point?.uvMax ?? NaN,
    sunrise: point?.sunrise ? clockOf(point.sunrise) : 6 * 60,
    sunset: point?.sunset ? clockOf(point.sunset) : 18 * 60,
  };
}

function buildTimeline({ hourly, daily }: Forecast): Timeline {
  const days = new Map(daily.map((point) => [point.date, toDay(point.date, point)]));
  const hours: Hour[] = [];
  const start = Date.parse(hourly[0]?.time ?? "");
  let date = "";
  let hour = 0;

  for (let index = 0; index < hourly.length + PADDING_HOURS; index++) {
    const point = hourly[index];
    hour = point ? Number(point.time.slice(11, 13)) : (hour + 1) % 24;
    if (point) date = point.time.slice(0, 10);
    else if (hour === 0) date = addDays(date, 1);

    const day = days.get(date) ?? toDay(date);
    const midpoint = hour * 60 + 30;
    const entry: Hour = {
      index,
      at: start + index * HOUR_MS,
      date,
      hour,
      daylight: midpoint >= day.sunrise && midpoint < day.sunset,
      tempC: point?.tempC ?? NaN,
      feelsC: point?.feelsC ?? NaN,
      chance: point?.precipProb ?? NaN,
      rainMm: point?.precipMm ?? NaN,
      windKmh: point?.windKmh ?? NaN,
      gustKmh: point?.gustKmh ?? NaN,
      humidity: point?.humidity ?? NaN,
      code: point?.weatherCode ?? NaN,
    };
    days.set(date, day);
    day.hours.push(entry);
    hours.push(entry);
  }
  return { hours, days };
}
