import type { IsoDate } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";
import type { Day, Hour } from "@/forecast/timeline";

import { type Advice, type Finding, type HourMark, type Phrase, phrase } from "../advice";
import {
  daysFrom,
  hoursBetween,
  hoursFrom,
  nextWakingDay,
  remaining,
  spanOf,
  startOf,
} from "../hours";
import { firstFound, highest, type NonEmpty } from "../lists";
import { nextTime } from "../nextTime";
import { explainSetback } from "../obstacles";
import { fallOf, isShowery, isWet, rainMark } from "../rain";
import { cannotSay } from "../unknown";

const DRYING_HOURS = 6;
const MAX_CHANCE = 20;
const DAMP_AIR = 75;

/** Worst first. */
const RESULTS = ["wet", "chance", "damp", "unknown", "pass"] as const;
type Trial = { hours: NonEmpty<Hour>; result: (typeof RESULTS)[number]; humidity: number };

export function laundryAdvice(outlook: Outlook, asked: IsoDate): Advice {
  const date = nextWakingDay(outlook, asked);
  const starts = date === outlook.today ? [outlook.now] : morningStarts(outlook.day(date));
  const trials = starts.map((start) => tryDrying(outlook, start));
  const best = highest(trials, (trial) => RESULTS.indexOf(trial.result));
  const finding = best ? decide(outlook, date, best) : cannotSay(outlook, []);
  return { kind: "laundry", date, bar: best?.hours.map(laundryMark) ?? [], ...finding };
}

const morningStarts = (day: Day): Hour[] => hoursBetween(day, 7, 13);

function tryDrying(outlook: Outlook, start: Hour): Trial {
  const hours = hoursFrom(outlook, start, DRYING_HOURS);
  const humidity = hours.reduce((sum, hour) => sum + hour.humidity, 0) / hours.length;
  const trial = (result: Trial["result"]): Trial => ({ hours, humidity, result });

  if (hours.some(isWet)) return trial("wet");
  if (hours.some((hour) => hour.chance > MAX_CHANCE)) return trial("chance");
  if (humidity >= DAMP_AIR) return trial("damp");
  const passes = humidity < DAMP_AIR && hours.every((hour) => hour.chance <= MAX_CHANCE);
  return trial(passes ? "pass" : "unknown");
}

function decide(outlook: Outlook, date: IsoDate, { hours, result, humidity }: Trial): Finding {
  if (result === "unknown") return cannotSay(outlook, hours);
  if (result === "pass") {
    const isNow = hours[0] === outlook.now;
    return {
      level: "good",
      answer: isNow ? phrase("laundry.now") : phrase("laundry.between", { span: spanOf(hours) }),
      caveats: caveatsOf(hours),
      reasons: [phrase("laundry.dryAir", { percent: Math.floor(humidity) })],
    };
  }
  const onset = hours.find(isWet) ?? highest(hours, (hour) => Number(hour.chance > MAX_CHANCE));
  const reason =
    result === "damp"
      ? phrase("laundry.dampAir", { percent: humidity })
      : explainSetback({ cause: "rain", level: "poor", hour: onset });
  return {
    level: result === "wet" ? "poor" : "caution",
    answer: phrase(`laundry.${result}`),
    reasons: [reason, nextTime(nextDryingHours(outlook, date))],
  };
}

function caveatsOf(hours: Hour[]): Phrase[] {
  const shower = hours.find(isShowery);
  const mostly = (test: (hour: Hour) => boolean): boolean =>
    hours.filter(test).length * 2 >= hours.length;

  if (shower) return [phrase("laundry.watch", { time: startOf(shower) })];
  if (mostly((hour) => hour.tempC < 0)) return [phrase("laundry.slowInFrost")];
  return mostly((hour) => !hour.daylight) ? [phrase("laundry.slowInDark")] : [];
}

function nextDryingHours(outlook: Outlook, date: IsoDate): NonEmpty<Hour> | undefined {
  const days = daysFrom(outlook, date);
  return firstFound(remaining(outlook, days.flatMap(morningStarts)), (start) => {
    const { result, hours } = tryDrying(outlook, start);
    return result === "pass" ? hours : undefined;
  });
}

function laundryMark(hour: Hour): HourMark {
  const mark = rainMark(hour);
  if (mark.level !== "good") return isWet(hour) ? { ...mark, level: "poor" } : mark;
  if (hour.chance > MAX_CHANCE) return { ...mark, level: "caution", why: fallOf([hour]) };
  return hour.humidity >= DAMP_AIR ? { ...mark, level: "caution", why: "damp" } : mark;
}
