import { phrase } from "@/advice/advice";
import { skyOfHour } from "@/advice/condition";
import { remaining, startOf } from "@/advice/hours";
import type { Outlook } from "@/forecast/outlook";
import type { Hour } from "@/forecast/timeline";
import { capitalised, type Words } from "@/language/words";

/** Those of `hours` that are neither past nor beyond the forecast's end. */
export function hoursToShow(outlook: Outlook, hours: Hour[]): Hour[] {
  return remaining(outlook, hours).filter(({ index }) => index < outlook.forecast.hourly.length);
}

export function hourName(words: Words, outlook: Outlook, hour: Hour): string {
  return hour === outlook.now ? words.t("forecast.now") : words.time(startOf(hour));
}

export function hourAloud(aloud: Words, outlook: Outlook, hour: Hour): string {
  return aloud.sentences([
    capitalised(hourName(aloud, outlook, hour)),
    aloud.t(`sky.${skyOfHour(hour)}`),
    phrase("forecast.hourFigures", { temp: hour.tempC, percent: hour.chance }),
  ]);
}
