import type { IsoDate } from "@/forecast/calendar";
import { isIceCode } from "@/forecast/codes";
import type { Outlook } from "@/forecast/outlook";

import { isWarning, type Mode, type Phrase } from "../advice";
import { type Condition, conditionOf, type Sky, skyOfDay } from "../condition";
import { frostAdvice } from "../farm/frost";
import { startOf } from "../hours";
import { hasAny, highest, type NonEmpty } from "../lists";
import { fairVerdict } from "./fairWeather";
import { hazardOf } from "./hazards";
import { type Period, periodOf } from "./period";
import { NEAR_HOURS, plainRain, rainVerdict } from "./wetWeather";

export type Verdict = {
  headline: Phrase;
  /** What the headline alone would hide, such as rain on a day of dangerous heat. */
  notes: Phrase[];
  /** Added for farmers. */
  frost: Phrase | undefined;
  condition: Condition;
  sky: Sky;
  isNight: boolean;
  /** The highest chance of rain in the hours covered. */
  chance: number;
};

const SPEAKS_OF_RAIN = /storm|freezingRain|snow/;
const HINTS_AT_RAIN = /drizzle|smallChance/;

export function verdictFor(outlook: Outlook, date: IsoDate, mode: Mode): Verdict {
  const period = periodOf(outlook, date, mode);
  const { hours, rainy, isDistant } = period;
  const byCodes = conditionOf(hours, [...rainy, ...hours.filter(({ code }) => isIceCode(code))]);
  const [headline, ...notes] = sentencesOf(period, byCodes);
  // Even a little rain is never announced on yellow.
  const condition =
    byCodes === "clear" && HINTS_AT_RAIN.test(headline.textKey) ? "cloudy" : byCodes;
  const blur = ({ textKey, params }: Phrase): Phrase => ({
    textKey,
    params: { ...params, rough: isDistant },
  });
  return {
    headline: blur(headline),
    notes: notes.map(blur),
    frost: mode === "farmer" ? frostWarning(outlook, date) : undefined,
    condition,
    sky: skyOfDay(condition, hours),
    isNight: period.part === "night",
    chance: highest(hours, (hour) => hour.chance)?.chance ?? NaN,
  };
}

function sentencesOf(period: Period, condition: Condition): NonEmpty<Phrase> {
  const hazard = hazardOf(period);
  const { rainy } = period;
  if (!hasAny(rainy)) return hazard ? [hazard] : fairVerdict(period, condition);
  if (!hazard) return rainVerdict(period, rainy);
  const onset = period.hours.find((hour) => startOf(hour) === hazard.params.when?.start);
  const coversRain =
    SPEAKS_OF_RAIN.test(hazard.textKey) && !!onset && onset.index - rainy[0].index <= NEAR_HOURS;
  return coversRain ? [hazard] : [hazard, plainRain(period, rainy)];
}

function frostWarning(outlook: Outlook, date: IsoDate): Phrase | undefined {
  const { level, answer } = frostAdvice(outlook, date);
  return isWarning(level) ? answer : undefined;
}
