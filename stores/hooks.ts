import { createContext, use, useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Mode } from "@/advice/advice";
import { clockAt, type WallClock } from "@/forecast/clock";
import type { Forecast } from "@/forecast/forecast";
import { type Outlook, outlookAt } from "@/forecast/outlook";

import type { App } from "./app";
import { type ForecastEntry, NO_ENTRY } from "./forecastStore";
import { modeOf, pickPlace, type Place } from "./place";
import type { Plan } from "./plan";
import type { Settings } from "./settings";
import type { Status } from "./statusStore";

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error("useApp needs an AppContext above it");
  return app;
}

export function useSetting<K extends keyof Settings>(key: K): Settings[K] {
  return useStore(useApp().settings, ({ value }) => value[key]);
}

export function useStatus<T>(select: (status: Status) => T): T {
  return useStore(useApp().status, select);
}

export function usePlaces(): Place[] {
  return useStore(useApp().places, ({ value }) => value);
}

export function usePlace(id: string): Place | undefined {
  return useStore(useApp().places, ({ value }) => value.find((place) => place.id === id));
}

export function useActivePlace(): Place | undefined {
  return pickPlace(usePlaces(), useSetting("activePlaceId"));
}

export function useMode(place: Pick<Place, "modeOverride">): Mode {
  return modeOf(place, useSetting("defaultMode"));
}

/** Reads the plans on first use. They are empty until `status` is "ready". */
export function usePlans(): { value: Plan[]; status: "unread" | "ready" | "unreadable" } {
  const { plans } = useApp();
  useEffect(() => {
    plans.load().catch(() => undefined);
  }, [plans]);
  return useStore(plans);
}

export function useForecastEntry(placeId: string): ForecastEntry {
  return useStore(useApp().forecasts, (entries) => entries[placeId] ?? NO_ENTRY);
}

/** Reads the place's cache on first use. It makes no request. */
export function useForecast(placeId: string): Forecast | null {
  const { forecasts } = useApp();
  useEffect(() => void forecasts.load(placeId), [forecasts, placeId]);
  return useStore(forecasts, (entries) => entries[placeId]?.forecast ?? null);
}

/** Changes with the forecast and at the turn of each hour. */
export function useOutlook(placeId: string): Outlook | null {
  const forecast = useForecast(placeId);
  return useStatus(({ now }) => forecast && outlookAt(forecast, now));
}

export function usePlaceClock(place: Place): WallClock {
  const forecast = useForecast(place.id);
  return useStatus(useShallow(({ now }) => clockAt(place, forecast, now)));
}
