import { isOlderThan } from "@/forecast/age";
import { HOUR_MS } from "@/forecast/calendar";
import { samePosition } from "@/forecast/forecast";
import { fetchForecast } from "@/forecast/openMeteo/fetchForecast";
import { writeForecast } from "@/stores/storage/forecastCache";

import type { WidgetServices } from "./content";
import { readSnapshot } from "./snapshot";

const REFRESH_AFTER_MS = 3 * HOUR_MS;

/** Fetches for the place's stored position if its forecast is old. True if it stored a new one. */
export async function refreshForWidget(services: WidgetServices): Promise<boolean> {
  const { place, forecast } = await readSnapshot(services);
  if (!place || (forecast && !isOlderThan(REFRESH_AFTER_MS, forecast, services.now())))
    return false;

  const fetched = await fetchForecast(services, place);

  // Meanwhile the app may have moved or deleted the place, refreshed it or cleared the cache.
  const latest = await readSnapshot(services);
  const isUntouched =
    latest.place?.id === place.id &&
    samePosition(latest.place, place) &&
    latest.forecast?.fetchedAt === forecast?.fetchedAt;
  if (isUntouched) await writeForecast(services.storage, fetched);
  return isUntouched;
}
