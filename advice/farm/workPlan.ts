import type { IsoDate } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";

import { type Advice, type CardKind, isWarning, type Level, type Phrase, phrase } from "../advice";
import { remaining, spanOf } from "../hours";
import { highest } from "../lists";
import type { Crop } from "./crops";
import { dryingAdvice } from "./drying";
import { frostAdvice, frostNights } from "./frost";
import { irrigationAdvice } from "./irrigation";
import { sprayAdvice } from "./spray";
import { sprayWindow, workingHours } from "./sprayWindow";

/** One short line of farm advice that can stand without its card. */
export type FarmNote = { kind: CardKind; level: Level; phrases: Phrase[] };

/** Half a working day. Between windows this long, the sooner forecast is the surer one. */
const LONG_ENOUGH_HOURS = 4;
const MOST_NIGHTS_NAMED = 3;

/** The week as a work plan: the best day to spray, the drying days and the frost nights. */
export function workPlan(outlook: Outlook): FarmNote[] {
  const notes = [bestSprayDay(outlook)];

  const drying = dryingAdvice(outlook, outlook.today);
  if (drying) {
    const days = phrase("workPlan.drying", drying.answer.params);
    notes.push({ kind: "drying", level: "good", phrases: [days] });
  }

  const nights = frostNights(outlook);
  if (nights.length > 0) {
    const level = nights.some((night) => night.level === "poor") ? "poor" : "caution";
    const dates = nights.map(({ date }) => date);
    const frost =
      dates.length > MOST_NIGHTS_NAMED
        ? phrase("workPlan.manyFrosts", { count: dates.length, day: dates[0] })
        : phrase("workPlan.frost", { nights: dates });
    notes.push({ kind: "frost", level, phrases: [frost] });
  }
  return notes;
}

function bestSprayDay(outlook: Outlook): FarmNote {
  const parts = outlook.dates.flatMap((date) => {
    const window = sprayWindow(outlook, remaining(outlook, workingHours(outlook.day(date))));
    return window?.isGood && window.best ? [window.best] : [];
  });
  const best = highest(parts, (hours) => Math.min(hours.length, LONG_ENOUGH_HOURS));
  if (best) {
    const when = phrase("workPlan.spray", { day: best[0].date, span: spanOf(best) });
    return { kind: "spray", level: "good", phrases: [when] };
  }
  const none = phrase(outlook.isOld ? "workPlan.tooOld" : "workPlan.noSpray");
  return { kind: "spray", level: "caution", phrases: [none] };
}

/** The flags on a day's row in Week: spraying, water and any frost. */
export function farmFlags(outlook: Outlook, date: IsoDate, crops: Crop[]): FarmNote[] {
  const spray = sprayAdvice(outlook, date);
  const water = irrigationAdvice(outlook, date, crops);
  const frost = frostAdvice(outlook, date);
  const brief = ({ kind, level, answer }: Advice): FarmNote => ({ kind, level, phrases: [answer] });
  return [
    ...(spray.date === date ? sprayFlag(spray) : []),
    ...(water.date === date ? [brief(water)] : []),
    ...(isWarning(frost.level) ? [brief(frost)] : []),
  ];
}

function sprayFlag({ level, answer, caveats = [] }: Advice): FarmNote[] {
  if (level === "unknown") return [];
  return [
    { kind: "spray", level, phrases: [phrase(`spray.flag.${level}`, answer.params), ...caveats] },
  ];
}
