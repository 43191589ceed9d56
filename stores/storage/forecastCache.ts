import * as v from "valibot";

import { isExpired } from "@/forecast/age";
import { type Forecast, ForecastSchema } from "@/forecast/forecast";
import type { Storage } from "@/services/services";

import type { Place } from "../place";
import { decode, encode, KEYS } from "./format";

// One key for each forecast: Android cannot read back a value of more than 2 MB.
const keyOf = (placeId: string): string => KEYS.forecastPrefix + placeId;

/** About 2 km, which is within the finest weather model's grid. */
const NEAR_DEGREES = 0.02;

/** A forecast is no use to a place that has since been moved far by hand. */
export function belongsTo(place: Place, { latitude, longitude }: Forecast): boolean {
  return (
    place.isCurrentLocation ||
    Math.hypot(place.latitude - latitude, place.longitude - longitude) < NEAR_DEGREES
  );
}

export async function readForecast(storage: Storage, place: Place): Promise<Forecast | null> {
  const forecast = decode(ForecastSchema, await storage.get(keyOf(place.id)));
  return forecast && belongsTo(place, forecast) ? forecast : null;
}

export function writeForecast(storage: Storage, forecast: Forecast): Promise<void> {
  return storage.set(keyOf(forecast.placeId), encode(forecast));
}

export function removeForecast(storage: Storage, placeId: string): Promise<void> {
  return storage.remove(keyOf(placeId));
}

/** Removes each forecast that is unwanted, expired or unreadable. */
export async function sweepForecasts(
  storage: Storage,
  isWanted: (placeId: string) => boolean,
  now: number,
): Promise<void> {
  const StampSchema = v.pick(ForecastSchema, ["fetchedAt"]);
  for (const key of await storage.keys()) {
    if (!key.startsWith(KEYS.forecastPrefix)) continue;
    const placeId = key.slice(KEYS.forecastPrefix.length);
    const stamp = isWanted(placeId) && decode(StampSchema, await storage.get(key));
    if (!stamp || isExpired(stamp, now)) await storage.remove(key);
  }
}
