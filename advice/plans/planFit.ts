import type { IsoDate, Span } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";
import type { Hour } from "@/forecast/timeline";

import { type Level, type Phrase, phrase } from "../advice";
import { checkSpray, explainSpray, hasRainFlag } from "../farm/sprayHour";
import { hoursBetween, remaining, startOf } from "../hours";
import { hasAny, highest, lowest, type NonEmpty } from "../lists";
import {
  explainSetback,
  feelsCool,
  feelsHot,
  isRatable,
  OUTDOOR_OBSTACLES,
  PLAN_OBSTACLES,
  worstSetback,
} from "../obstacles";
import { isShowery, mayDrip } from "../rain";

export const PLAN_KINDS = ["outing", "picnic", "chore", "fieldwork"] as const;
export type PlanKind = (typeof PLAN_KINDS)[number];

/** What the weather needs to know of a plan. */
export type Slot = Span & { kind: PlanKind; date: IsoDate };

/** Good, Risky (caution) or Poor, with the tip. */
export type Fit = { level: Level; tips: Phrase[] };

export const NO_FORECAST: Fit = { level: "unknown", tips: [] };

/** Every hour that a plan touches and that is not over. */
export function hoursOf(outlook: Outlook, slot: Slot): Hour[] {
  const touched = hoursBetween(outlook.day(slot.date), Math.floor(slot.start / 60), slot.end / 60);
  return remaining(outlook, touched);
}

export function planFit(outlook: Outlook, slot: Slot): Fit {
  const hours = hoursOf(outlook, slot);
  if (!hasAny(hours)) return NO_FORECAST;

  const general = generalFit(outlook, slot, hours);
  return slot.kind === "fieldwork" ? fieldWorkFit(outlook, hours, general) : general;
}

function generalFit(outlook: Outlook, slot: Slot, hours: NonEmpty<Hour>): Fit {
  const setback = worstSetback(PLAN_OBSTACLES, hours);
  if (setback) {
    const cause = explainSetback(setback, Math.max(slot.start, startOf(setback.hour)));
    return { level: setback.level, tips: [cause, phrase(`tip.${slot.kind}.${setback.cause}`)] };
  }
  if (!hours.every(isRatable)) return NO_FORECAST;
  return { level: "good", tips: [goodTip(outlook, slot, hours)] };
}

function goodTip(outlook: Outlook, slot: Slot, hours: NonEmpty<Hour>): Phrase {
  const shower = hours.find((hour) => isShowery(hour) || mayDrip(hour));
  if (shower) return phrase("tip.good.shower", { time: Math.max(slot.start, startOf(shower)) });

  const warmest = highest(hours, (hour) => hour.feelsC);
  if (feelsHot(warmest)) return phrase("tip.good.shade", { temp: warmest.feelsC });
  const coolest = lowest(hours, (hour) => hour.feelsC);
  if (feelsCool(coolest)) return phrase("tip.good.jacket", { temp: coolest.feelsC });

  const { sunrise, sunset, uvMax } = outlook.day(slot.date);
  if (sunrise < sunset && slot.end > sunset) return phrase("tip.good.dark", { time: sunset });
  const isMidday = hours.some(({ hour }) => hour >= 10 && hour < 16);
  if (isMidday && Math.round(uvMax) >= 6) return phrase("outdoor.strongSun");
  const wind = highest(hours, (hour) => hour.windKmh).windKmh;
  return phrase("tip.good.plain", { temp: highest(hours, (hour) => hour.tempC).tempC, wind });
}

/** Field work may mean spraying, so it must pass the spray test too. */
function fieldWorkFit(outlook: Outlook, hours: Hour[], general: Fit): Fit {
  if (general.level === "poor") return general;
  const checks = hours.map((hour) => checkSpray(outlook, hour));
  const fault = checks.find(({ level }) => level === "poor") ?? checks.find(hasRainFlag);

  if (fault) {
    const level = checks.every((check) => check.level === "poor") ? "poor" : "caution";
    const setback = worstSetback(OUTDOOR_OBSTACLES, hours);
    const tips = [phrase("tip.noSpraying"), explainSpray(fault)];
    if (setback) tips.push(explainSetback(setback));
    else if (general.level === "good") tips.push(phrase("tip.otherFieldWork"));
    return { level, tips };
  }
  if (general.level !== "good") return general;
  if (checks.some(({ level }) => level === "unknown")) return NO_FORECAST;
  if (outlook.isOld) {
    return { level: "caution", tips: [phrase("spray.oldForecast"), phrase("spray.checkSky")] };
  }
  const flag = checks.find(({ level }) => level === "caution");
  return flag
    ? { level: "good", tips: [phrase("tip.sprayWithCare"), explainSpray(flag)] }
    : general;
}
