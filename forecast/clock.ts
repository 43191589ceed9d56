import { tzOffset } from "@date-fns/tz/tzOffset";

import { type IsoDate, MINUTE_MS, type Minutes, minutesOf, timeOf } from "./calendar";
import type { Forecast } from "./forecast";
import { hourAt } from "./timeline";

export type WallClock = { date: IsoDate; minutes: Minutes };

/** Minutes east of UTC, or NaN when the phone does not know the zone. */
export function zoneOffset(timezone: string, at: number): number {
  return tzOffset(timezone, new Date(at));
}

/** An instant as "2027-05-03T09:00+05:30". */
export function localIso(at: number, offset: number): string {
  const wall = new Date(at + offset * MINUTE_MS).toISOString().slice(0, 16);
  return `${wall}${offset < 0 ? "-" : "+"}${timeOf(Math.abs(offset))}`;
}

/** What the clocks show at a place. Its forecast answers first, because `Intl` is slow. */
export function clockAt(
  place: { timezone: string; longitude: number },
  forecast: Forecast | null | undefined,
  now: number,
): WallClock {
  const hour = forecast && hourAt(forecast, now);
  if (hour) {
    return { date: hour.date, minutes: hour.hour * 60 + Math.floor((now - hour.at) / MINUTE_MS) };
  }
  const known = zoneOffset(place.timezone, now);
  const bySun = Math.round(place.longitude / 15) * 60;
  const local = localIso(now, Number.isNaN(known) ? bySun : known);
  return { date: local.slice(0, 10), minutes: minutesOf(local.slice(11)) };
}
