import { isFogCode, isRainCode } from "@/forecast/codes";
import type { Hour } from "@/forecast/timeline";

import { type Phrase, phrase } from "../advice";
import { outdoorWindow } from "../city/outdoor";
import type { Condition } from "../condition";
import { spanOf, WAKING_END } from "../hours";
import { hasAny, highest, lastOf, lowest, type NonEmpty } from "../lists";
import { feelsFreezing, feelsHot, WINDY_KMH } from "../obstacles";
import { hasRain, isDry, SOME_CHANCE } from "../rain";
import { timingOf } from "../timing";
import { about, type Period } from "./period";

/** The verdict when there is no hazard and no real rain. */
export function fairVerdict(period: Period, condition: Condition): NonEmpty<Phrase> {
  const headline = discomfortOf(period) ?? invitationOf(period);
  const drizzle = drizzleOf(period);
  if (!headline) return [drizzle ?? descriptionOf(period, condition)];
  // A blue or foggy background needs its explanation.
  const note = condition === "rain" ? drizzle : fogOf(period, condition);
  return note ? [headline, note] : [headline];
}

function discomfortOf(period: Period): Phrase | undefined {
  const hot = period.hours.filter(feelsHot);
  if (hasAny(hot)) return about(period, "hot", { when: timingOf(hot, period.hours) });
  const cold = period.hours.filter(feelsFreezing);
  if (hasAny(cold)) {
    const temp = lowest(cold, (hour) => hour.feelsC).feelsC;
    return about(period, "cold", { temp, when: timingOf(cold, period.hours) });
  }
  const wind = highest(period.hours, (hour) => hour.windKmh)?.windKmh ?? NaN;
  return wind >= WINDY_KMH ? about(period, "windy", { wind }) : undefined;
}

function invitationOf({ daytime }: Period): Phrase | undefined {
  const window = outdoorWindow(daytime);
  if (!window) return undefined;
  const span = spanOf(window);
  const fromStart = window[0] === daytime[0];
  const toEnd = lastOf(window) === daytime.at(-1);
  if (fromStart && toEnd) return phrase("verdict.outside.allDay");
  if (fromStart) return phrase("verdict.outside.until", { time: span.end });
  return toEnd
    ? phrase("verdict.outside.after", { time: span.start })
    : phrase("verdict.outside.between", { span });
}

function drizzleOf(period: Period): Phrase | undefined {
  const damp = period.hours.filter((hour) => hasRain(hour) || isRainCode(hour.code));
  return hasAny(damp)
    ? about(period, "drizzle", { when: timingOf(damp, period.hours) })
    : undefined;
}

function fogOf(period: Period, condition: Condition): Phrase | undefined {
  const fog = period.hours.filter(({ code }) => isFogCode(code));
  if (condition !== "fog" || !hasAny(fog)) return undefined;
  return about(period, "fog", { when: timingOf(fog, period.hours) });
}

const isKnownDry = (hour: Hour): boolean =>
  isDry(hour) && !Number.isNaN(hour.feelsC + hour.windKmh);

function descriptionOf(period: Period, condition: Condition): Phrase {
  const { hours, part } = period;
  const fog = fogOf(period, condition);
  if (fog) return fog;
  if (!hours.every(isKnownDry)) return phrase("unknown.missing");
  if (hours.some(({ chance }) => chance >= SOME_CHANCE)) return about(period, "smallChance");
  if (part === "day" && hours.every(({ hour }) => hour >= 16))
    return phrase("verdict.dryEvening", { time: WAKING_END * 60 });
  if (hours.some(({ tempC }) => tempC < 5)) return about(period, "chilly");
  return about(period, condition === "clear" ? "clear" : "cloudy");
}
