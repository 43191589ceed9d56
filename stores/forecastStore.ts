import { createStore, type StoreApi } from "zustand/vanilla";

import { isStale } from "@/forecast/age";
import { type Forecast, samePosition } from "@/forecast/forecast";
import { fetchForecast } from "@/forecast/openMeteo/fetchForecast";
import { hourAt } from "@/forecast/timeline";
import type { Services } from "@/services/services";

import type { NoticeStore } from "./noticeStore";
import type { Place } from "./place";
import type { PlaceStore } from "./placeStore";
import type { StatusStore } from "./statusStore";
import {
  belongsTo,
  readForecast,
  removeForecast,
  sweepForecasts,
  writeForecast,
} from "./storage/forecastCache";

export type ForecastEntry = {
  forecast: Forecast | null;
  isRefreshing: boolean;
  /** Why the last refresh failed, if it did. */
  failure: "offline" | "service" | null;
};

export const NO_ENTRY: ForecastEntry = { forecast: null, isRefreshing: false, failure: null };

/** By place id. A place has no entry until its cache has been read. None of these reject but `clear`. */
export type ForecastStore = StoreApi<Partial<Record<string, ForecastEntry>>> & {
  /** Reads the cache, once. */
  load: (placeId: string) => Promise<void>;
  /** Makes one request if the cache is empty or over an hour old. */
  refreshIfStale: (placeId: string) => Promise<void>;
  refresh: (placeId: string) => Promise<void>;
  forget: (placeId: string) => Promise<void>;
  sweep: () => Promise<void>;
  clear: () => Promise<void>;
};

type Neighbours = { places: PlaceStore; status: StatusStore; notices: NoticeStore };

export function createForecastStore(
  services: Services,
  { places, status, notices }: Neighbours,
): ForecastStore {
  const { storage, now } = services;
  const store = createStore<Partial<Record<string, ForecastEntry>>>(() => ({}));
  const requests = new Map<string, Promise<void>>();

  const entryOf = (id: string): ForecastEntry | undefined => store.getState()[id];
  const patch = (id: string, changes: Partial<ForecastEntry>): void =>
    store.setState({ [id]: { ...(entryOf(id) ?? NO_ENTRY), ...changes } });
  const isFresh = (forecast?: Forecast | null): boolean => !!forecast && !isStale(forecast, now());

  async function cached(id: string): Promise<Forecast | null> {
    const place = places.find(id);
    return place ? readForecast(storage, place).catch(() => null) : null;
  }

  async function load(id: string): Promise<void> {
    if (entryOf(id)) return;
    const forecast = await cached(id);
    if (!entryOf(id)) patch(id, { forecast });
  }

  async function refreshIfStale(id: string): Promise<void> {
    const wasLoaded = !!entryOf(id);
    await load(id);
    if (isFresh(entryOf(id)?.forecast)) return;
    // The widget may have fetched a newer one since.
    const stored = wasLoaded ? await cached(id) : null;
    if (stored && stored.fetchedAt > (entryOf(id)?.forecast?.fetchedAt ?? "")) {
      patch(id, { forecast: stored, failure: null });
    }
    if (!isFresh(entryOf(id)?.forecast)) await refresh(id);
  }

  async function refresh(id: string): Promise<void> {
    await load(id);
    const place = places.find(id);
    if (!place) return;
    // By position too: a place that was just moved must not wait on a request for where it was.
    const key = [id, place.latitude, place.longitude].join();
    const request = requests.get(key) ?? download(place).finally(() => requests.delete(key));
    requests.set(key, request);
    await request;
  }

  async function download(place: Place): Promise<void> {
    patch(place.id, { isRefreshing: true });
    const here = place.isCurrentLocation ? await services.locator.peek() : null;
    const forecast = await fetchForecast(services, { ...place, ...here }).catch(() => null);
    status.readClock();

    const latest = places.find(place.id);
    if (!latest || !samePosition(latest, place)) return;
    if (!forecast || fallsShort(forecast)) {
      const failure = status.getState().isConnected ? "service" : "offline";
      return patch(place.id, { isRefreshing: false, failure });
    }
    if (!belongsTo(latest, forecast)) return patch(place.id, { isRefreshing: false });
    patch(place.id, { ...NO_ENTRY, forecast });
    await keep(latest, forecast).catch(notices.reportFailedSave);
  }

  /** A reply that ends before now must not replace a forecast that still reaches it. */
  function fallsShort({ placeId, hourly }: Forecast): boolean {
    const held = entryOf(placeId)?.forecast;
    return !!held && !!hourAt(held, now()) && hourly.every(({ time }) => Date.parse(time) < now());
  }

  /** The forecast first: a position stored without it would leave the place blank offline. */
  async function keep(place: Place, forecast: Forecast): Promise<void> {
    await writeForecast(storage, forecast);
    const { latitude, longitude, timezone } = forecast;
    if (samePosition(place, forecast) && place.timezone === timezone) return;
    await places.update(place.id, (latest) => {
      const wasEdited = !samePosition(latest, place) || !belongsTo(latest, forecast);
      return wasEdited ? {} : { latitude, longitude, timezone };
    });
  }

  return {
    ...store,
    load,
    refreshIfStale,
    refresh,
    async forget(id) {
      patch(id, NO_ENTRY);
      // Whatever is left behind is ignored on reading, and goes with a later sweep.
      await removeForecast(storage, id).catch(() => undefined);
    },
    async sweep() {
      // Otherwise it could remove a key that a refresh has just filled again.
      await Promise.all(requests.values());
      await sweepForecasts(storage, (id) => !!places.find(id), now()).catch(() => undefined);
    },
    async clear() {
      await sweepForecasts(storage, () => false, now());
      store.setState({}, true);
    },
  };
}
