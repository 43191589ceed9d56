import { type Forecast, FORECAST_DAYS, type Position } from "../forecast";
import { readReply } from "./readReply";
import { DAILY_COLUMNS, HOURLY_COLUMNS } from "./reply";
import { type Fetch, getJson } from "./request";

export async function fetchForecast(
  { fetch, now }: { fetch: Fetch; now: () => number },
  { id, latitude, longitude }: Position & { id: string },
): Promise<Forecast> {
  const body = await getJson(fetch, "https://api.open-meteo.com/v1/forecast", {
    // About 100 m: enough to find a hill farm's altitude, too coarse to find its door.
    latitude: latitude.toFixed(3),
    longitude: longitude.toFixed(3),
    timezone: "auto",
    forecast_days: String(FORECAST_DAYS),
    past_days: "1",
    hourly: Object.keys(HOURLY_COLUMNS).join(),
    daily: Object.keys(DAILY_COLUMNS).join(),
  });
  const fetchedAt = new Date(now()).toISOString();
  return { placeId: id, fetchedAt, source: "primary", latitude, longitude, ...readReply(body) };
}
