import type { IsoDate } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";
import type { Hour } from "@/forecast/timeline";

import { type Advice, type Finding, type HourMark, type Phrase, phrase } from "../advice";
import { cardHours, startOf, wakingHours } from "../hours";
import { highest } from "../lists";
import {
  feelsBitter,
  feelsCool,
  feelsFreezing,
  feelsHot,
  isDangerouslyCold,
  isDangerouslyHot,
} from "../obstacles";
import { cannotSay } from "../unknown";

/** Worst first. `sign` says which way is worse. */
const BANDS = [
  { name: "dangerousHeat", level: "poor", applies: isDangerouslyHot, sign: 1 },
  { name: "dangerousCold", level: "poor", applies: isDangerouslyCold, sign: -1 },
  { name: "heat", level: "caution", applies: feelsHot, sign: 1 },
  { name: "bitter", level: "caution", applies: feelsBitter, sign: -1 },
  { name: "cold", level: "caution", applies: feelsFreezing, sign: -1 },
  { name: "cool", level: "good", applies: feelsCool, sign: -1 },
  { name: "mild", level: "good", applies: (hour: Hour) => !Number.isNaN(hour.feelsC), sign: 1 },
] as const;

export function temperatureAdvice(outlook: Outlook, asked: IsoDate): Advice {
  const { date, hours } = cardHours(outlook, asked, wakingHours);
  return { kind: "temperature", date, bar: hours.map(feelsMark), ...decide(outlook, hours) };
}

function decide(outlook: Outlook, hours: Hour[]): Finding {
  const band = BANDS.find(({ applies }) => hours.some(applies));
  const peak = band && highest(hours, (hour) => band.sign * hour.feelsC);
  const hasGaps = hours.some((hour) => Number.isNaN(hour.feelsC));
  if (!band || !peak || (band.level === "good" && hasGaps)) return cannotSay(outlook, hours);

  const reason = phrase("temperature.feels", { temp: peak.feelsC, time: startOf(peak) });
  const relief = band.level === "poor" ? reliefAfter(outlook, peak, band.applies) : [];
  return {
    level: band.level,
    answer: phrase(`temperature.${band.name}`),
    reasons: [reason, ...relief],
    tips: band.level === "poor" ? [phrase(`temperature.${band.name}Tip`)] : [],
  };
}

function reliefAfter(outlook: Outlook, peak: Hour, isBad: (hour: Hour) => boolean): Phrase[] {
  // Not the small hours: Hindi and Swahili count those as part of the day before.
  const hour = outlook.hours.slice(peak.index).find((later) => !isBad(later) && later.hour >= 4);
  if (!hour || Number.isNaN(hour.feelsC)) return [];
  return [phrase("temperature.eases", { day: hour.date, time: startOf(hour) })];
}

export function feelsMark(hour: Hour): HourMark {
  const band = BANDS.find(({ applies }) => applies(hour));
  return { hour: hour.hour, level: band?.level ?? "unknown", why: band?.name ?? "unknown" };
}
