import { isIceCode, isRainCode, isSnowCode, isStormCode } from "@/forecast/codes";
import type { Hour } from "@/forecast/timeline";

import type { HourMark } from "./advice";

export const LIKELY_CHANCE = 60;
export const WET_CHANCE = 40;
export const SOME_CHANCE = 30;
const MEASURABLE_MM = 0.2;

export const isStormy = (hour: Hour): boolean => isStormCode(hour.code);
export const hasRain = (hour: Hour): boolean => hour.rainMm >= MEASURABLE_MM;
export const isWet = (hour: Hour): boolean => hour.chance >= WET_CHANCE;

/** Chance and amount come from different models, so rain can be due at a low chance. */
export const isShowery = (hour: Hour): boolean => !isWet(hour) && (hasRain(hour) || isStormy(hour));

/** Known to be neither wet nor showery. */
export const isDry = (hour: Hour): boolean =>
  hour.chance < WET_CHANCE && hour.rainMm < MEASURABLE_MM && hour.code >= 0 && !isStormy(hour);

/** Dry by the rules, yet not to be called "no rain". */
export const mayDrip = (hour: Hour): boolean => hour.chance >= SOME_CHANCE || isRainCode(hour.code);

/** The rain that is known, rounded so that sums of tenths land exactly on a threshold. */
export function totalRain(hours: Hour[]): number {
  return Math.round(hours.reduce((sum, hour) => sum + (hour.rainMm || 0), 0) * 100) / 100;
}

export type Fall = "rainLikely" | "rainPossible" | "snowLikely" | "snowPossible";

/** What falls in these hours, and how sure that is. */
export function fallOf(hours: Hour[]): Fall {
  const sure = hours.some((hour) => hour.chance >= LIKELY_CHANCE) ? "Likely" : "Possible";
  return `${fallsAsSnow(hours) ? "snow" : "rain"}${sure}`;
}

export function fallsAsSnow(hours: Hour[]): boolean {
  const frozen = hours.filter(
    ({ code, tempC }) => isSnowCode(code) || (tempC <= 0 && !isIceCode(code)),
  );
  return frozen.length * 2 > hours.length;
}

export function rainMark(hour: Hour): HourMark {
  if (isStormy(hour)) return { hour: hour.hour, level: "poor", why: "storm" };
  if (isWet(hour)) {
    const level = hour.chance >= LIKELY_CHANCE ? "poor" : "caution";
    return { hour: hour.hour, level, why: fallOf([hour]) };
  }
  if (isShowery(hour)) return { hour: hour.hour, level: "caution", why: "showers" };
  return isDry(hour)
    ? { hour: hour.hour, level: "good", why: "dry" }
    : { hour: hour.hour, level: "unknown", why: "unknown" };
}
