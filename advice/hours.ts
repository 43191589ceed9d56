import { addDays, type IsoDate, type Minutes, type Span } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";
import type { Day, Hour } from "@/forecast/timeline";

import { lastOf, type NonEmpty } from "./lists";

export const WAKING_START = 7;
export const WAKING_END = 21;

export const startOf = (hour: Hour): Minutes => hour.hour * 60;

export function spanOf(run: NonEmpty<Hour>): Span {
  return { start: startOf(run[0]), end: startOf(lastOf(run)) + 60 };
}

/** The hours of a day that start from `first` and before `end`. */
export function hoursBetween(day: Day, first: number, end: number): Hour[] {
  return day.hours.filter(({ hour }) => hour >= first && hour < end);
}

export function wakingHours(day: Day): Hour[] {
  return hoursBetween(day, WAKING_START, WAKING_END);
}

/** Waking hours in daylight, or all of them in polar night. */
export function daytimeHours(day: Day): Hour[] {
  const waking = wakingHours(day);
  const lit = waking.filter((hour) => hour.daylight);
  return lit.length > 0 ? lit : waking;
}

/** Leaves out the hours that are over. The current hour stays. */
export function remaining(outlook: Outlook, hours: Hour[]): Hour[] {
  return hours.filter((hour) => hour.index >= outlook.now.index);
}

/** `count` hours, starting with `first`. */
export function hoursFrom(outlook: Outlook, first: Hour, count: number): NonEmpty<Hour> {
  return outlook.hours.slice(first.index, first.index + count) as NonEmpty<Hour>;
}

/** What is left of a card's hours on a date, or tomorrow's once today's are over. */
export function cardHours(
  outlook: Outlook,
  date: IsoDate,
  hoursOf: (day: Day) => Hour[],
): { date: IsoDate; hours: Hour[] } {
  const hours = remaining(outlook, hoursOf(outlook.day(date)));
  if (hours.length > 0) return { date, hours };
  const next = addDays(date, 1);
  return { date: next, hours: hoursOf(outlook.day(next)) };
}

/** From 9 pm, "today" means the night ahead. */
export function isNight(outlook: Outlook, date: IsoDate): boolean {
  return date === outlook.today && outlook.now.hour >= WAKING_END;
}

/** The date itself, or tomorrow once night has come. */
export function nextWakingDay(outlook: Outlook, date: IsoDate): IsoDate {
  return isNight(outlook, date) ? addDays(date, 1) : date;
}

export function daysAfter(outlook: Outlook, date: IsoDate): Day[] {
  return outlook.dates.filter((other) => other > date).map(outlook.day);
}

/** A date and the days after it, less today once night has come. */
export function daysFrom(outlook: Outlook, date: IsoDate): Day[] {
  const later = daysAfter(outlook, date);
  return isNight(outlook, date) ? later : [outlook.day(date), ...later];
}
