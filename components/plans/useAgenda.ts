import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import type { IsoDate } from "@/forecast/calendar";
import { clockAt } from "@/forecast/clock";
import { useApp, usePlaces, useStatus } from "@/stores/hooks";
import type { Place } from "@/stores/place";
import { byStart, type Plan } from "@/stores/plan";

/** `today` is the date at the plan's place. */
export type Entry = { plan: Plan; place: Place; today: IsoDate };

/** Plans ahead, soonest first, and past ones, latest first. */
export function useAgenda(plans: Plan[]): { ahead: Entry[]; past: Entry[] } {
  const { forecasts } = useApp();
  const places = usePlaces();
  const dates = useStatus(
    useShallow(({ now }) =>
      places.map((place) => clockAt(place, forecasts.getState()[place.id]?.forecast, now).date),
    ),
  );

  return useMemo(() => {
    const settings = new Map(
      places.map((place, index) => [place.id, { place, today: dates[index] ?? "" }]),
    );
    const entries = [...plans].sort(byStart).flatMap((plan) => {
      const setting = settings.get(plan.placeId);
      return setting ? { plan, ...setting } : [];
    });
    return {
      ahead: entries.filter(({ plan, today }) => plan.date >= today),
      past: entries.filter(({ plan, today }) => plan.date < today).reverse(),
    };
  }, [plans, places, dates]);
}
