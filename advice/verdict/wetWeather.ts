import type { Hour } from "@/forecast/timeline";

import { type Phrase, phrase } from "../advice";
import { spanOf } from "../hours";
import { lastOf, type NonEmpty, runsOf } from "../lists";
import { isPleasant } from "../obstacles";
import { fallOf, isDry } from "../rain";
import { timingOf } from "../timing";
import { about, type Period } from "./period";

const WORTH_GOING_OUT_HOURS = 3;
/** A time this close to the start of the rain can stand for it. */
export const NEAR_HOURS = 2;

export function plainRain(period: Period, rainy: NonEmpty<Hour>): Phrase {
  return about(period, fallOf(rainy), { when: timingOf(rainy, period.hours) });
}

/** Says when it rains, keeping the good part of the day in sight. */
export function rainVerdict(period: Period, rainy: NonEmpty<Hour>): NonEmpty<Phrase> {
  const { daytime, hours, mode, isDistant } = period;
  // A part of the day is too coarse to tell the good hours from the wet ones.
  if (isDistant) return [plainRain(period, rainy)];

  const fall = fallOf(rainy);
  const spells = runsOf(daytime, isPleasant).filter((run) => run.length >= WORTH_GOING_OUT_HOURS);

  const before = spells.find((run) => run[0].index < rainy[0].index);
  if (before) {
    const rainAfter = about(period, fall, { when: { ...spanOf(rainy), shape: "after" } });
    if (mode === "farmer") return [rainAfter];
    const span = spanOf(before);
    if (before[0] !== daytime[0]) return [phrase("verdict.outside.between", { span }), rainAfter];
    const goOut = phrase("verdict.outside.until", { time: span.end });
    const gap = rainy[0].index - lastOf(before).index - 1;
    return gap > NEAR_HOURS ? [goOut, rainAfter] : [goOut];
  }

  const end = lastOf(rainy).index;
  const startsSoon = hours.indexOf(rainy[0]) <= NEAR_HOURS;
  const staysDry = hours.every((hour) => hour.index <= end || isDry(hour));
  const clearsSoon = spells.some(
    ([first]) => first.index > end && first.index - end - 1 <= NEAR_HOURS,
  );
  if (startsSoon && staysDry && clearsSoon && (fall === "rainLikely" || fall === "rainPossible")) {
    return [phrase(`verdict.thenFine.${fall}`, { time: spanOf(rainy).end })];
  }
  return [plainRain(period, rainy)];
}
