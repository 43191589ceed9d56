import { daysBetween, type IsoDate } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";
import type { Day } from "@/forecast/timeline";

import { type Advice, phrase } from "../advice";
import { daysFrom } from "../hours";
import { lastOf, runsOf } from "../lists";
import { isStormy, isWet, SOME_CHANCE } from "../rain";
import { THIRSTY_ET0_MM } from "./irrigation";

const HAY_DAYS = 3;
const NOTICE_DAYS = 3;

/** Three or more good drying days in a row, starting soon. */
export function dryingAdvice(outlook: Outlook, date: IsoDate): Advice | undefined {
  const run = runsOf(daysFrom(outlook, date), isDryingDay).find((days) => days.length >= HAY_DAYS);
  if (!run || daysBetween(date, run[0].date) > NOTICE_DAYS) return undefined;
  return {
    kind: "drying",
    date,
    level: "good",
    answer: phrase("drying.good", { day: run[0].date, lastDay: lastOf(run).date }),
    reasons: [phrase("drying.reason", { count: run.length })],
    tips: [phrase("drying.tip")],
    bar: [],
  };
}

function isDryingDay(day: Day): boolean {
  const isSpoilt = day.hours.some((hour) => isWet(hour) || isStormy(hour));
  return day.rainMm < 1 && day.chance < SOME_CHANCE && day.et0Mm >= THIRSTY_ET0_MM && !isSpoilt;
}
