import type { Outlook } from "@/forecast/outlook";
import type { Day, Hour } from "@/forecast/timeline";

import { hoursBetween } from "../hours";
import { longestRun, type NonEmpty } from "../lists";
import { checkSpray, hasRainFlag, isPermitted } from "./sprayHour";

export type SprayWindow = {
  hours: NonEmpty<Hour>;
  /** The longest part with no flag. */
  best: NonEmpty<Hour> | undefined;
  isGood: boolean;
};

/** 6 am to 6 pm, widened to the whole hours of daylight, within 5 am to 9 pm. */
export function workingHours(day: Day): Hour[] {
  if (day.sunrise === day.sunset) return hoursBetween(day, 6, 18);
  const first = Math.max(5, Math.min(6, Math.ceil(day.sunrise / 60)));
  const end = Math.min(21, Math.max(18, Math.floor(day.sunset / 60)));
  return hoursBetween(day, first, end);
}

export function sprayWindow(outlook: Outlook, period: Hour[]): SprayWindow | undefined {
  const hours = longestRun(period, (hour) => isPermitted(checkSpray(outlook, hour)));
  if (!hours) return undefined;
  const best = longestRun(hours, (hour) => checkSpray(outlook, hour).level === "good");
  const rainFlagged = hours.some((hour) => hasRainFlag(checkSpray(outlook, hour)));
  return { hours, best, isGood: !rainFlagged && (best?.length ?? 0) >= 2 && !outlook.isOld };
}
