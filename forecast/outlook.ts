import { isExpired, isOlderThan } from "./age";
import { DAY_MS, type IsoDate } from "./calendar";
import { type Forecast, FORECAST_DAYS } from "./forecast";
import { type Day, type Hour, hourAt, timelineOf, toDay } from "./timeline";

/** How far ahead a forecast gets the hour right. */
export const TRUSTED_MS = 3 * DAY_MS;

/** A forecast seen from one moment: all that a rule may know. */
export type Outlook = {
  forecast: Forecast;
  hours: Hour[];
  now: Hour;
  today: IsoDate;
  /** Today and the days after it that the forecast reaches. */
  dates: IsoDate[];
  /** Fetched too long ago to stake money on. */
  isOld: boolean;
  day: (date: IsoDate) => Day;
};

const latest = new WeakMap<Forecast, Outlook>();

/**
 * Null when the forecast has expired or does not reach `now`.
 * Within one hour it returns the same object, so advice can be memoised on it.
 */
export function outlookAt(forecast: Forecast, now: number): Outlook | null {
  const hour = hourAt(forecast, now);
  if (!hour || isExpired(forecast, now)) return null;

  const isOld = isOlderThan(TRUSTED_MS, forecast, now);
  const previous = latest.get(forecast);
  if (previous?.now === hour && previous.isOld === isOld) return previous;

  const dates = forecast.daily.map((day) => day.date).filter((date) => date >= hour.date);
  if (dates[0] !== hour.date) return null;

  const { hours, days } = timelineOf(forecast);
  const outlook: Outlook = {
    forecast,
    hours,
    now: hour,
    today: hour.date,
    dates: dates.slice(0, FORECAST_DAYS),
    isOld,
    day: (date) => days.get(date) ?? toDay(date),
  };
  latest.set(forecast, outlook);
  return outlook;
}
