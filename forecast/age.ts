import { DAY_MS, HOUR_MS, MINUTE_MS } from "./calendar";
import type { Forecast } from "./forecast";

type Stamped = Pick<Forecast, "fetchedAt">;

/** Phones correct their clocks by a little all the time. */
const CLOCK_DRIFT_MS = 5 * MINUTE_MS;

/** NaN when the phone's clock was set back, so that nobody can say how old the forecast is. */
export function ageOf(forecast: Stamped, now: number): number {
  const age = now - Date.parse(forecast.fetchedAt);
  return age < -CLOCK_DRIFT_MS ? NaN : Math.max(0, age);
}

/** An unknown age counts as older. */
export function isOlderThan(limitMs: number, forecast: Stamped, now: number): boolean {
  return !(ageOf(forecast, now) <= limitMs);
}

export function isStale(forecast: Stamped, now: number): boolean {
  return isOlderThan(HOUR_MS, forecast, now);
}

export function isExpired(forecast: Stamped, now: number): boolean {
  return ageOf(forecast, now) >= 7 * DAY_MS;
}
