import { isClearCode, isFogCode, isRainCode, isSnowCode, isStormCode } from "@/forecast/codes";
import type { Hour } from "@/forecast/timeline";

import { fallsAsSnow } from "./rain";

export type Condition = "clear" | "cloudy" | "rain" | "storm" | "snow" | "fog";

/** What an icon shows: a condition, with two finer shades. */
export type Sky = Condition | "partlyCloudy" | "drizzle";

/**
 * The colour of the hours that a verdict covers. `rainy` is the hours that it calls rain.
 * Open-Meteo's daily code would let one foggy hour at dawn paint a sunny day grey.
 */
export function conditionOf(hours: Hour[], rainy: Hour[]): Condition {
  const count = (test: (code: number) => boolean): number =>
    hours.filter(({ code }) => test(code)).length;

  if (count(isStormCode) > 0) return "storm";
  const rain = count(isRainCode);
  const snow = count(isSnowCode);
  if (Math.max(rain, snow) >= 2) return snow >= rain ? "snow" : "rain";
  if (rainy.length > 0) return fallsAsSnow(rainy) ? "snow" : "rain";
  const fog = count(isFogCode);
  if (fog >= 4) return "fog";
  const clear = count(isClearCode);
  const cloudy = hours.length - clear - fog - rain - snow;
  return clear > 0 && clear >= cloudy ? "clear" : "cloudy";
}

export function skyOfDay(condition: Condition, hours: Hour[]): Sky {
  const brightHours = hours.filter(({ code }) => code <= 2).length;
  return condition === "cloudy" && brightHours * 2 > hours.length ? "partlyCloudy" : condition;
}

export function skyOfHour({ code }: Hour): Sky {
  if (isStormCode(code)) return "storm";
  if (isSnowCode(code)) return "snow";
  if (isRainCode(code)) return code < 60 ? "drizzle" : "rain";
  if (isFogCode(code)) return "fog";
  if (isClearCode(code)) return "clear";
  return code === 2 ? "partlyCloudy" : "cloudy";
}
