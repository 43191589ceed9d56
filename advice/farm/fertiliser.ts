import type { IsoDate } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";

import { type Advice, phrase } from "../advice";
import { daysAfter, remaining } from "../hours";
import { firstFound } from "../lists";
import { rainMark, totalRain } from "../rain";

const LEACHING_MM = 20;
const NOTICE_DAYS = 2;

/** Heavy rain, on this date or the two after it, would carry fertiliser away. */
export function fertiliserAdvice(outlook: Outlook, date: IsoDate): Advice | undefined {
  const days = [outlook.day(date), ...daysAfter(outlook, date).slice(0, NOTICE_DAYS)];
  return firstFound(days, (day): Advice | undefined => {
    const hours = remaining(outlook, day.hours);
    const rain = totalRain(hours);
    if (rain < LEACHING_MM) return undefined;
    return {
      kind: "fertiliser",
      date,
      level: "caution",
      answer: phrase("fertiliser.hold"),
      reasons: [phrase("fertiliser.reason", { rain, day: day.date })],
      tips: [phrase("fertiliser.tip")],
      bar: day.date === date ? hours.map(rainMark) : [],
    };
  });
}
