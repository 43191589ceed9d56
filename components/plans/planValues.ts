import { addDays, daysBetween } from "@/forecast/calendar";
import type { WallClock } from "@/forecast/clock";
import { FORECAST_DAYS } from "@/forecast/forecast";
import { type Plan, type PlanTimes, slotOf, timesOf } from "@/stores/plan";

import { isOver } from "./useRating";

export type PlanValues = Omit<Plan, "id" | "createdAt">;

const EARLIEST_SUGGESTED = 10 * 60;
const LATEST_SUGGESTED = 17 * 60;
const USUAL_LENGTH = 2 * 60;

/** Two hours from the next full hour, or tomorrow morning once the day is nearly done. */
export function suggestedTimes(clock: WallClock): PlanTimes {
  const nextHour = Math.max(EARLIEST_SUGGESTED, (Math.floor(clock.minutes / 60) + 1) * 60);
  const isTooLate = nextHour > LATEST_SUGGESTED;
  const start = isTooLate ? EARLIEST_SUGGESTED : nextHour;
  return timesOf({
    date: addDays(clock.date, Number(isTooLate)),
    start,
    end: start + USUAL_LENGTH,
  });
}

export function dateFault({ date }: PlanValues, clock: WallClock): "outOfRange" | undefined {
  const ahead = daysBetween(clock.date, date);
  return ahead >= 0 && ahead < FORECAST_DAYS ? undefined : "outOfRange";
}

export function endFault(
  values: PlanValues,
  clock: WallClock,
): "endBeforeStart" | "alreadyOver" | undefined {
  if (values.endTime <= values.startTime) return "endBeforeStart";
  return values.date === clock.date && isOver(slotOf(values), clock) ? "alreadyOver" : undefined;
}
