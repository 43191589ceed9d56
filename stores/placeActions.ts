import { samePosition } from "@/forecast/forecast";

import { activePlaceOf, type App } from "./app";
import type { Place } from "./place";
import { belongsTo } from "./storage/forecastCache";

export function switchPlace({ settings, forecasts }: App, id: string): void {
  settings.change({ activePlaceId: id, onboarded: true });
  void forecasts.refreshIfStale(id);
}

export async function addPlace(app: App, place: Place): Promise<void> {
  await app.places.add(place);
  switchPlace(app, place.id);
}

export async function editPlace(
  { places, forecasts }: App,
  id: string,
  changes: Partial<Place>,
): Promise<void> {
  await forecasts.load(id);
  const before = places.find(id);
  await places.update(id, () => changes);
  const after = places.find(id);
  if (!before || !after || samePosition(before, after)) return;

  const held = forecasts.getState()[id]?.forecast;
  const isCurrentLocation = before.isCurrentLocation && after.isCurrentLocation;
  if (!held || !belongsTo({ ...after, isCurrentLocation }, held)) await forecasts.forget(id);
  void forecasts.refresh(id);
}

/** The place goes first. If the app is killed before the rest, the next start drops the orphans. */
export async function deletePlace(app: App, id: string): Promise<void> {
  const wasActive = activePlaceOf(app)?.id === id;
  await app.plans.load();
  await app.places.remove(id);
  await app.forecasts.forget(id);
  await app.plans.removeWhere((plan) => plan.placeId === id).catch(app.notices.reportFailedSave);

  if (app.settings.getState().value.widgetPlaceId === id)
    app.settings.change({ widgetPlaceId: null });
  const next = activePlaceOf(app);
  if (wasActive && next) switchPlace(app, next.id);
}
