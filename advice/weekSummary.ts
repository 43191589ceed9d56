import type { Outlook } from "@/forecast/outlook";
import type { Hour } from "@/forecast/timeline";

import { type Phrase, phrase } from "./advice";
import { daysFrom, remaining } from "./hours";
import { firstFound, hasAny, lastOf, type NonEmpty, runsOf } from "./lists";
import { feelsFreezing, feelsHot, isDangerouslyCold, isDangerouslyHot, isGale } from "./obstacles";
import { fallsAsSnow, isDry, isShowery, isStormy, isWet } from "./rain";
import { type Period, periodOf } from "./verdict/period";

type WeekDay = Period & { date: string };

const WARNINGS = [
  { name: "storm", applies: isStormy },
  { name: "dangerousHeat", applies: isDangerouslyHot },
  { name: "dangerousCold", applies: isDangerouslyCold },
  { name: "gale", applies: isGale },
] as const;

/** One sentence on the days ahead, and the worst thing in them. */
export function weekSummary(outlook: Outlook): NonEmpty<Phrase> {
  const days = daysFrom(outlook, outlook.today).map(({ date }) => ({
    date,
    ...periodOf(outlook, date, "city"),
  }));
  if (days.length < 2) return [phrase("week.ends", { day: outlook.dates.at(-1) })];

  const withNights = remaining(outlook, outlook.hours);
  const wet = days.filter(isWetDay);
  const headline = hasAny(wet) ? wetWeek(days, wet) : dryWeek(days, withNights);
  const warning = firstFound([...WARNINGS], ({ name, applies }) => {
    const hour = withNights.find(applies);
    return hour && phrase(`week.watch.${name}`, { day: hour.date });
  });
  return warning ? [headline, warning] : [headline];
}

const isWetDay = (day: WeekDay): boolean => day.rainy.length > 0;
const isKnown = (day: WeekDay): boolean =>
  isWetDay(day) || day.hours.every((hour) => isDry(hour) || isShowery(hour));

function wetWeek(days: WeekDay[], wet: NonEmpty<WeekDay>): Phrase {
  const fall = fallsAsSnow(wet.flatMap((day) => day.rainy)) ? "snow" : "rain";
  const params = { day: wet[0].date, lastDay: lastOf(wet).date };
  const isOneSpell = runsOf(days, isWetDay).length === 1;

  // The other shapes call the remaining days dry.
  if (!days.every(isKnown)) return phrase(`week.${fall}.someDays`, params);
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

function dryWeek(days: WeekDay[], withNights: Hour[]): Phrase {
  const mostDays = (test: (hour: Hour) => boolean): boolean =>
    days.filter((day) => day.hours.some(test)).length * 2 > days.length;

  if (!days.every(isKnown)) return phrase("week.gaps");
  if (withNights.some((hour) => isWet(hour) || hour.rainMm >= 1)) return phrase("week.wetNights");
  if (withNights.some(isShowery)) return phrase("week.fewShowers");
  if (mostDays(feelsHot)) return phrase("week.hotAndDry");
  return phrase(mostDays(feelsFreezing) ? "week.coldAndDry" : "week.dry");
}
