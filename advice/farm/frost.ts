import { addDays, type IsoDate } from "@/forecast/calendar";
import { isClearCode } from "@/forecast/codes";
import type { Outlook } from "@/forecast/outlook";
import type { Hour } from "@/forecast/timeline";

import { type Advice, type HourMark, isWarning, type Level, phrase } from "../advice";
import { hoursBetween, remaining, startOf } from "../hours";
import { hasAny, highest, lowest, type NonEmpty } from "../lists";
import { cannotSay } from "../unknown";

const NIGHT_START = 18;
const NIGHT_END = 9;

/** Mildest first. */
const THREATS = ["none", "unknown", "ground", "risk", "likely"] as const;
type Threat = (typeof THREATS)[number];
type Night = { date: IsoDate; hours: Hour[]; threat: Threat };

const MARKS: Record<Threat, { level: Level; why: HourMark["why"] }> = {
  none: { level: "good", why: "noFrost" },
  unknown: { level: "unknown", why: "unknown" },
  ground: { level: "caution", why: "groundFrost" },
  risk: { level: "caution", why: "frostRisk" },
  likely: { level: "poor", why: "frostLikely" },
};

export function frostAdvice(outlook: Outlook, date: IsoDate): Advice {
  const [{ date: day, hours, threat }, ...others] = nightsOf(outlook, date);
  const bar = hours.map((hour) => ({ hour: hour.hour, ...MARKS[threatAt(hour)] }));
  if (threat === "unknown" || !hasAny(hours)) {
    return { kind: "frost", date, bar, ...cannotSay(outlook, hours) };
  }

  const coldest = lowest(hours, (hour) => hour.tempC);
  const low = phrase("frost.coldest", { temp: coldest.tempC, time: startOf(coldest) });
  return {
    kind: "frost",
    date,
    bar,
    level: MARKS[threat].level,
    answer: phrase(`frost.${threat}`, { day }),
    caveats: others.flatMap((night) =>
      isFrost(night.threat) ? phrase(`frost.${night.threat}`, { day: night.date }) : [],
    ),
    reasons: threat === "none" ? [low] : [low, phrase(`frost.${threat}Action`)],
    tips: threat === "none" ? [] : [phrase("frost.tip")],
  };
}

const isFrost = (threat: Threat): threat is "ground" | "risk" | "likely" =>
  threat !== "none" && threat !== "unknown";

/** The night that starts on a date and, early today, what is left of last night. The worse is first. */
function nightsOf(outlook: Outlook, date: IsoDate): NonEmpty<Night> {
  const coming = nightOf(outlook, date);
  if (date !== outlook.today || outlook.now.hour >= NIGHT_END) return [coming];
  const ending = nightOf(outlook, addDays(date, -1));
  const low = ({ hours }: Night): number => highest(hours, (hour) => -hour.tempC)?.tempC ?? NaN;
  const isEndingWorse =
    ending.threat === coming.threat
      ? isFrost(ending.threat) && low(ending) <= low(coming)
      : THREATS.indexOf(ending.threat) > THREATS.indexOf(coming.threat);
  return isEndingWorse ? [ending, coming] : [coming, ending];
}

function nightOf(outlook: Outlook, date: IsoDate): Night {
  const hours = remaining(outlook, [
    ...hoursBetween(outlook.day(date), NIGHT_START, 24),
    ...hoursBetween(outlook.day(addDays(date, 1)), 0, NIGHT_END),
  ]);
  const threat = highest(hours.map(threatAt), (each) => THREATS.indexOf(each)) ?? "none";
  return { date, hours, threat };
}

/** Each night ahead with any frost, named by the date on which it starts. */
export function frostNights(outlook: Outlook): { date: IsoDate; level: Level }[] {
  return [addDays(outlook.today, -1), ...outlook.dates]
    .map((date) => ({ date, level: MARKS[nightOf(outlook, date).threat].level }))
    .filter(({ level }) => isWarning(level));
}

function threatAt({ tempC, windKmh, code }: Hour): Threat {
  if (tempC <= 0) return "likely";
  if (tempC <= 2) return "risk";
  if (tempC > 4) return "none";
  // Under a clear, calm sky the ground gets colder than the air that the forecast measures.
  if (tempC <= 4 && windKmh < 10 && isClearCode(code)) return "ground";
  return tempC <= 4 && (windKmh >= 10 || code > 1) ? "none" : "unknown";
}
