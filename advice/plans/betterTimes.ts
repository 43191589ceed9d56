import { daysBetween, type Minutes } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";

import { checkSpray } from "../farm/sprayHour";
import { workingHours } from "../farm/sprayWindow";
import { daytimeHours, spanOf } from "../hours";
import { hasAny } from "../lists";
import { hoursOf, planFit, type Slot } from "./planFit";

export const STEP_MINUTES = 15;
const MOST_OFFERS = 3;

/** Up to three Good times of the same length: the nearest that day, then the same time on others. */
export function betterTimes(outlook: Outlook, slot: Slot, nowMinutes: Minutes): Slot[] {
  const isGood = (offer: Slot): boolean =>
    (offer.date > outlook.today || offer.start >= nowMinutes) &&
    planFit(outlook, offer).level === "good";
  const suitsSpraying = (offer: Slot): boolean =>
    hoursOf(outlook, offer).every((hour) => checkSpray(outlook, hour).level === "good") &&
    isGood(offer);

  // Field work can be Good in hours when spray would drift. Those are its last resort.
  const best = slot.kind === "fieldwork" ? nearest(outlook, slot, suitsSpraying) : [];
  return best.length > 0 ? best : nearest(outlook, slot, isGood);
}

function nearest(outlook: Outlook, slot: Slot, isOffer: (offer: Slot) => boolean): Slot[] {
  const sameDay = outlook.dates.includes(slot.date)
    ? shifts(outlook, slot).find(isOffer)
    : undefined;
  const distance = ({ date }: Slot): number => Math.abs(daysBetween(slot.date, date));
  const otherDays = outlook.dates
    .filter((date) => date !== slot.date)
    .map((date) => ({ ...slot, date }))
    .filter(isOffer)
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, MOST_OFFERS - (sameDay ? 1 : 0))
    .sort((a, b) => daysBetween(b.date, a.date));
  return sameDay ? [sameDay, ...otherDays] : otherDays;
}

/** Every other start that day, nearest first, no further into the night than the plan already is. */
function shifts(outlook: Outlook, slot: Slot): Slot[] {
  const day = outlook.day(slot.date);
  const working = workingHours(day).filter((hour) => hour.daylight);
  const hours = slot.kind === "fieldwork" && hasAny(working) ? working : daytimeHours(day);
  const daytime = hasAny(hours) ? spanOf(hours) : slot;
  const length = slot.end - slot.start;
  const latest = Math.max(daytime.end, slot.end) - length;

  const offers: Slot[] = [];
  for (let start = Math.min(daytime.start, slot.start); start <= latest; start += STEP_MINUTES) {
    if (start !== slot.start) offers.push({ ...slot, start, end: start + length });
  }
  return offers.sort((a, b) => Math.abs(a.start - slot.start) - Math.abs(b.start - slot.start));
}
