import type { Outlook } from "@/forecast/outlook";
import type { Hour } from "@/forecast/timeline";

import { type Phrase, phrase } from "./advice";
import { daysFrom } from "./hours";
import { hasAny, lastOf, type NonEmpty, runsOf } from "./lists";
import {
  feelsFreezing,
  feelsHot,
  GALE_KMH,
  isDangerouslyCold,
  isDangerouslyHot,
} from "./obstacles";
import { fallsAsSnow, isDry, isShowery, isStormy } from "./rain";
import { type Period, periodOf } from "./verdict/period";

type WeekDay = Period & { date: string };

const WARNINGS = [
  { name: "storm", applies: isStormy },
  { name: "dangerousHeat", applies: isDangerouslyHot },
  { name: "dangerousCold", applies: isDangerouslyCold },
  { name: "gale", applies: (hour: Hour) => hour.windKmh >= GALE_KMH },
] as const;

/** One sentence on the days ahead, and the worst thing in them. */
export function weekSummary(outlook: Outlook): NonEmpty<Phrase> {
  const ahead = daysFrom(outlook, outlook.today).map(({ date }) => ({
    date,
    ...periodOf(outlook, date, "city"),
  }));
  if (ahead.length < 2) return [phrase("week.ends", { day: outlook.dates.at(-1) })];

  const gap = ahead.findIndex((day) => !isKnown(day));
  const days = gap < 0 ? ahead : ahead.slice(0, gap);
  if (days.length < 2) return [phrase("unknown.missing")];

  const wet = days.filter(isWetDay);
  const hours = days.flatMap((day) => day.hours);
  const notes = WARNINGS.flatMap(({ name, applies }) => {
    const hour = hours.find(applies);
    return hour ? [phrase(`week.watch.${name}`, { day: hour.date })] : [];
  });
  return [hasAny(wet) ? wetWeek(days, wet) : dryWeek(days), ...notes.slice(0, 1)];
}

const isWetDay = (day: WeekDay): boolean => day.rainy.length > 0;
const isKnown = (day: WeekDay): boolean =>
  isWetDay(day) || day.hours.every((hour) => isDry(hour) || isShowery(hour));

function wetWeek(days: WeekDay[], wet: NonEmpty<WeekDay>): Phrase {
  const fall = fallsAsSnow(wet.flatMap((day) => day.rainy)) ? "snow" : "rain";
  const params = { day: wet[0].date, lastDay: lastOf(wet).date };
  const isOneSpell = runsOf(days, isWetDay).length === 1;

  if (wet.length === 1) return phrase(`week.${fall}.oneDay`, params);
  if (wet.length === days.length) return phrase(`week.${fall}.mostDays`);
  if (isOneSpell && wet[0] === days[0]) return phrase(`week.${fall}.until`, params);
  if (isOneSpell && lastOf(wet) === days.at(-1)) return phrase(`week.${fall}.from`, params);
  if (isOneSpell) return phrase(`week.${fall}.between`, params);
  return phrase(
    `week.${fall}.${wet.length * 3 > days.length * 2 ? "mostDays" : "someDays"}`,
    params,
  );
}

function dryWeek(days: WeekDay[]): Phrase {
  const hours = days.flatMap((day) => day.hours);
  const mostDays = (test: (hour: Hour) => boolean): boolean =>
    days.filter((day) => day.hours.some(test)).length * 2 > days.length;

  if (hours.some(isShowery)) return phrase("week.fewShowers");
  if (mostDays(feelsHot)) return phrase("week.hotAndDry");
  return phrase(mostDays(feelsFreezing) ? "week.coldAndDry" : "week.dry");
}
