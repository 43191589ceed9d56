import type { IsoDate } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";
import type { Day } from "@/forecast/timeline";

import { type Advice, phrase } from "../advice";
import { daysFrom } from "../hours";
import { highest, runsOf } from "../lists";
import { isShowery, isWet, WET_CHANCE } from "../rain";
import { THIRSTY_ET0_MM } from "./irrigation";

const SPELL_DAYS = 5;
const RAINLESS_MM = 1;

/** Five or more days without rain, starting on this date, in weather that dries the soil. */
export function drySpellAdvice(outlook: Outlook, date: IsoDate): Advice | undefined {
  const days = daysFrom(outlook, date);
  const [run] = runsOf(days, isRainless);
  if (!run || run[0] !== days[0] || run.length < SPELL_DAYS) return undefined;
  const thirstiest = highest(run, (day) => day.et0Mm).et0Mm;
  if (thirstiest < THIRSTY_ET0_MM / 2) return undefined;
  return {
    kind: "drySpell",
    date,
    level: "caution",
    answer: phrase("drySpell.answer", { count: run.length }),
    reasons: [phrase("drySpell.reason", { rain: RAINLESS_MM })],
    tips: [phrase("drySpell.tip")],
    bar: [],
  };
}

function isRainless(day: Day): boolean {
  const hasShowers = day.hours.some((hour) => isWet(hour) || isShowery(hour));
  return day.rainMm < RAINLESS_MM && day.chance < WET_CHANCE && !hasShowers;
}
