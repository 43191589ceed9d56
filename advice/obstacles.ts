import type { Hour } from "@/forecast/timeline";

import { type HourMark, type Level, type Phrase, phrase } from "./advice";
import { startOf } from "./hours";
import { firstFound, highest } from "./lists";
import { type Fall, fallOf, isShowery, isStormy, LIKELY_CHANCE, SOME_CHANCE } from "./rain";

export const WINDY_KMH = 25;
export const isGale = (hour: Hour): boolean => hour.windKmh >= 40;

/** Feels-like bands, from the US heat index and the Canadian wind chill. */
export const isDangerouslyHot = (hour: Hour): boolean => hour.feelsC >= 39;
export const feelsHot = (hour: Hour): boolean => hour.feelsC >= 32;
export const feelsCool = (hour: Hour): boolean => hour.feelsC < 10;
export const feelsFreezing = (hour: Hour): boolean => hour.feelsC <= 0;
export const feelsBitter = (hour: Hour): boolean => hour.feelsC <= -10;
export const isDangerouslyCold = (hour: Hour): boolean => hour.feelsC <= -28;

type PlanCause = "storm" | "rain" | "wind" | "cold" | "heat";
type Cause = PlanCause | "showers" | "dangerousHeat" | "dangerousCold";

/** Something that spoils an hour out of doors. */
type Obstacle<C extends Cause> = {
  cause: C;
  level: Level;
  applies: (hour: Hour) => boolean;
  severity: (hour: Hour) => number;
};

/** The hour named for rain is heard as its start, so it is the first and not the peak. */
const earliest = (hour: Hour): number => -hour.index;
const wind = (hour: Hour): number => hour.windKmh;

/** Worst first. */
export const PLAN_OBSTACLES: Obstacle<PlanCause>[] = [
  { cause: "storm", level: "poor", applies: isStormy, severity: earliest },
  { cause: "rain", level: "poor", applies: (h) => h.chance >= LIKELY_CHANCE, severity: earliest },
  { cause: "wind", level: "poor", applies: isGale, severity: wind },
  { cause: "rain", level: "caution", applies: (h) => h.chance >= SOME_CHANCE, severity: earliest },
  { cause: "cold", level: "caution", applies: (h) => h.tempC < 5, severity: (h) => -h.tempC },
  { cause: "heat", level: "caution", applies: (h) => h.tempC > 32, severity: (h) => h.tempC },
  { cause: "wind", level: "caution", applies: (h) => h.windKmh >= WINDY_KMH, severity: wind },
];

/** Suggesting an hour unasked takes more than not objecting to a plan. */
export const OUTDOOR_OBSTACLES: Obstacle<Cause>[] = [
  { cause: "dangerousHeat", level: "poor", applies: isDangerouslyHot, severity: (h) => h.feelsC },
  { cause: "dangerousCold", level: "poor", applies: isDangerouslyCold, severity: (h) => -h.feelsC },
  ...PLAN_OBSTACLES,
  { cause: "showers", level: "caution", applies: isShowery, severity: earliest },
];

type Setback<C extends Cause = Cause> = { cause: C; level: Level; hour: Hour };

/** The worst obstacle in these hours, and the hour to name for it. */
export function worstSetback<C extends Cause>(
  obstacles: Obstacle<C>[],
  hours: Hour[],
): Setback<C> | undefined {
  return firstFound(obstacles, ({ cause, level, applies, severity }) => {
    const hour = highest(hours.filter(applies), severity);
    return hour && { cause, level, hour };
  });
}

function nameOf(cause: Cause, hour: Hour): Exclude<Cause, "rain"> | Fall {
  return cause === "rain" ? fallOf([hour]) : cause;
}

/** Names the hour and the figure: "Rain likely at 1 pm, a 65% chance". */
export function explainSetback({ cause, hour }: Setback, time: number = startOf(hour)): Phrase {
  const isFeelsLike = cause === "dangerousHeat" || cause === "dangerousCold";
  return phrase(`setback.${nameOf(cause, hour)}`, {
    time,
    percent: hour.chance,
    wind: hour.windKmh,
    rain: hour.rainMm,
    temp: isFeelsLike ? hour.feelsC : hour.tempC,
  });
}

/** Whether every value that rates a plan is known. */
export function isRatable(hour: Hour): boolean {
  return !Number.isNaN(hour.chance + hour.code + hour.windKmh + hour.tempC);
}

export function outdoorMark(hour: Hour): HourMark {
  const obstacle = OUTDOOR_OBSTACLES.find(({ applies }) => applies(hour));
  if (obstacle)
    return { hour: hour.hour, level: obstacle.level, why: nameOf(obstacle.cause, hour) };
  return isRatable(hour) && !Number.isNaN(hour.feelsC + hour.rainMm)
    ? { hour: hour.hour, level: "good", why: "good" }
    : { hour: hour.hour, level: "unknown", why: "unknown" };
}

export const isPleasant = (hour: Hour): boolean => outdoorMark(hour).level === "good";
