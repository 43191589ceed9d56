import type { IsoDate } from "@/forecast/calendar";
import { type Outlook, TRUSTED_MS } from "@/forecast/outlook";
import type { Hour } from "@/forecast/timeline";
import type { Table } from "@/language/table";

import { type Mode, type Params, type Phrase, phrase } from "../advice";
import { daytimeHours, hoursFrom, isNight, remaining, WAKING_START, wakingHours } from "../hours";
import { hasRain, isShowery, isWet, totalRain } from "../rain";

/** The hours that one verdict covers. */
export type Period = {
  mode: Mode;
  part: "day" | "night";
  hours: Hour[];
  /** The hours in which going out could be suggested. */
  daytime: Hour[];
  /** The hours that make it a rainy period, if it is one. */
  rainy: Hour[];
  /** Too far ahead for clock hours to mean much. */
  isDistant: boolean;
};

export function periodOf(outlook: Outlook, date: IsoDate, mode: Mode): Period {
  const day = outlook.day(date);
  const night = isNight(outlook, date);
  const hours = night ? nightHours(outlook) : remaining(outlook, wakingHours(day));
  const isRainy = hours.some(isWet) || totalRain(hours.filter(isShowery)) >= 1;
  return {
    mode,
    part: night ? "night" : "day",
    hours,
    daytime: remaining(outlook, daytimeHours(day)),
    rainy: isRainy ? hours.filter((hour) => isWet(hour) || hasRain(hour)) : [],
    isDistant: (hours[0]?.at ?? 0) - Date.parse(outlook.forecast.fetchedAt) > TRUSTED_MS,
  };
}

function nightHours(outlook: Outlook): Hour[] {
  return hoursFrom(outlook, outlook.now, 12).filter(
    ({ date, hour }) => date === outlook.today || hour < WAKING_START,
  );
}

/** A sentence that has one form for the day and one for the night. */
export function about(
  { part }: Period,
  subject: keyof Table["verdict"]["night"],
  params?: Params,
): Phrase {
  return phrase(`verdict.${part}.${subject}`, params);
}
