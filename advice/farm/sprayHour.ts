import { isFogCode } from "@/forecast/codes";
import type { Outlook } from "@/forecast/outlook";
import { remember } from "@/forecast/remember";
import type { Hour } from "@/forecast/timeline";

import { type Level, type Phrase, phrase } from "../advice";
import { hoursFrom, startOf } from "../hours";
import { hasRain, isStormy, isWet } from "../rain";
import { wetBulbC } from "./wetBulb";

/** The hour itself, and the six that spray needs to dry on the leaf. */
const RAINFAST_HOURS = 7;
const TWILIGHT_MINUTES = 90;

/** What rules an hour out. */
type Block = "washOff" | "wind" | "gusts" | "tooCold" | "tooHot";
/** What makes a permitted hour doubtful. */
type Flag = "rainRisk" | "stormRisk" | "unsure" | "stillAir" | "fog" | "twilight" | "dryAir";

export type SprayCheck = {
  /** Poor is blocked; caution is permitted but flagged. */
  level: Level;
  why: Block | Flag | "good" | "unknown";
  /** The hour whose figure decided: a later one when rain follows. */
  culprit: Hour;
};

const checks = new WeakMap<Hour, SprayCheck>();

/** Depends on the forecast alone, so each hour is checked once. */
export function checkSpray(outlook: Outlook, hour: Hour): SprayCheck {
  return remember(checks, hour, () => judge(outlook, hour));
}

export const isPermitted = ({ level }: SprayCheck): boolean =>
  level === "good" || level === "caution";

/** Gaps in the forecast count too, since they could hide rain. */
export const hasRainFlag = ({ why }: SprayCheck): boolean =>
  why === "rainRisk" || why === "stormRisk" || why === "unsure";

export function explainSpray({ why, culprit }: SprayCheck): Phrase {
  return phrase(`spray.because.${why === "unknown" ? "unsure" : why}`, {
    time: startOf(culprit),
    wind: why === "gusts" ? culprit.gustKmh : culprit.windKmh,
    temp: culprit.tempC,
    percent: why === "dryAir" ? culprit.humidity : culprit.chance,
  });
}

function judge(outlook: Outlook, hour: Hour): SprayCheck {
  const { windKmh, gustKmh, tempC, humidity, code } = hour;
  const ahead = hoursFrom(outlook, hour, RAINFAST_HOURS);
  const blocked = (why: Block, culprit = hour): SprayCheck => ({ level: "poor", why, culprit });
  const flagged = (why: Flag, culprit = hour): SprayCheck => ({ level: "caution", why, culprit });

  const rain = ahead.find(hasRain);
  if (rain) return blocked("washOff", rain);
  if (windKmh >= 15) return blocked("wind");
  if (gustKmh >= 25) return blocked("gusts");
  if (tempC < 10) return blocked("tooCold");
  if (tempC > 30) return blocked("tooHot");
  if (Number.isNaN(windKmh + gustKmh + tempC) || ahead.some((h) => Number.isNaN(h.rainMm))) {
    return { level: "unknown", why: "unknown", culprit: hour };
  }

  const wet = ahead.find(isWet);
  if (wet) return flagged("rainRisk", wet);
  const storm = ahead.find(isStormy);
  if (storm) return flagged("stormRisk", storm);
  if (Number.isNaN(humidity) || ahead.some((h) => Number.isNaN(h.chance + h.code))) {
    return flagged("unsure");
  }
  if (windKmh < 3) return flagged("stillAir");
  if (isFogCode(code)) return flagged("fog");
  if (windKmh < 11 && code <= 2 && isTwilight(outlook, hour)) return flagged("twilight");
  if (tempC - wetBulbC(tempC, humidity) > 10) return flagged("dryAir");
  return { level: "good", why: "good", culprit: hour };
}

/** Around a clear night, cool air lies on the ground and carries fine drops off the field. */
function isTwilight(outlook: Outlook, hour: Hour): boolean {
  const { sunrise, sunset } = outlook.day(hour.date);
  const midpoint = startOf(hour) + 30;
  return midpoint < sunrise + TWILIGHT_MINUTES || midpoint > sunset - TWILIGHT_MINUTES;
}
