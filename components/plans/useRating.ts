import { useMemo } from "react";

import { betterTimes } from "@/advice/plans/betterTimes";
import { type Fit, NO_FORECAST, planFit, type Slot } from "@/advice/plans/planFit";
import type { IsoDate } from "@/forecast/calendar";
import type { WallClock } from "@/forecast/clock";
import type { Forecast } from "@/forecast/forecast";
import { useOutlook, usePlaceClock } from "@/stores/hooks";
import type { Place } from "@/stores/place";

export type Rating = {
  /** Missing once the plan is over. */
  fit?: Fit;
  forecast?: Forecast;
  today: IsoDate;
};

export function isOver({ date, end }: Slot, clock: WallClock): boolean {
  return date < clock.date || (date === clock.date && end <= clock.minutes);
}

/** Rates a plan by its own place's forecast and clock. */
export function useRating({ kind, date, start, end }: Slot, place: Place): Rating {
  const outlook = useOutlook(place.id);
  const clock = usePlaceClock(place);

  return useMemo(() => {
    const slot = { kind, date, start, end };
    const today = clock.date;
    if (isOver(slot, clock)) return { today };
    if (!outlook) return { today, fit: NO_FORECAST };
    return { today, fit: planFit(outlook, slot), forecast: outlook.forecast };
  }, [kind, date, start, end, outlook, clock]);
}

export function useBetterTimes({ kind, date, start, end }: Slot, place: Place): Slot[] {
  const outlook = useOutlook(place.id);
  const { minutes } = usePlaceClock(place);
  return useMemo(
    () => (outlook ? betterTimes(outlook, { kind, date, start, end }, minutes) : []),
    [kind, date, start, end, outlook, minutes],
  );
}
