import type { IsoDate } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";
import type { Day, Hour } from "@/forecast/timeline";

import { type Advice, phrase } from "../advice";
import { feelsMark } from "../city/temperature";
import { cardHours, hoursBetween, spanOf, startOf, WAKING_END } from "../hours";
import { hasAny, highest } from "../lists";
import { isDangerouslyHot } from "../obstacles";
import { isStormy, rainMark } from "../rain";
import { timingOf } from "../timing";

/** Any hour at which someone may be out working. */
const fieldHours = (day: Day): Hour[] => hoursBetween(day, 5, WAKING_END);

export function stormAdvice(outlook: Outlook, asked: IsoDate): Advice | undefined {
  const { date, hours } = cardHours(outlook, asked, fieldHours);
  const storms = hours.filter(isStormy);
  if (!hasAny(storms)) return undefined;
  const hasBegun = storms[0] === outlook.now;
  return {
    kind: "storm",
    date,
    level: "poor",
    answer: phrase(hasBegun ? "storm.leaveNow" : "storm.leaveBy", { time: startOf(storms[0]) }),
    reasons: [phrase("storm.reason", { when: timingOf(storms, hours) })],
    tips: [phrase("storm.tip")],
    bar: hours.map(rainMark),
  };
}

export function fieldHeatAdvice(outlook: Outlook, asked: IsoDate): Advice | undefined {
  const { date, hours } = cardHours(outlook, asked, fieldHours);
  const hot = hours.filter(isDangerouslyHot);
  if (!hasAny(hot)) return undefined;
  const peak = highest(hot, (hour) => hour.feelsC);
  return {
    kind: "fieldHeat",
    date,
    level: "poor",
    answer: phrase("fieldHeat.rest", { span: spanOf(hot) }),
    reasons: [phrase("temperature.feels", { temp: peak.feelsC, time: startOf(peak) })],
    tips: [phrase("fieldHeat.tip")],
    bar: hours.map(feelsMark),
  };
}
