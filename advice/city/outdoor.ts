import type { IsoDate } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";
import type { Day, Hour } from "@/forecast/timeline";

import { type Advice, type Finding, type HourMark, type Phrase, phrase } from "../advice";
import { cardHours, daysAfter, daytimeHours, spanOf } from "../hours";
import { firstFound, highest, lastOf, longestRun, type NonEmpty } from "../lists";
import { nextTime } from "../nextTime";
import {
  explainSetback,
  isPleasant,
  OUTDOOR_OBSTACLES,
  outdoorMark,
  worstSetback,
} from "../obstacles";
import { mayDrip } from "../rain";
import { cannotSay } from "../unknown";

export function outdoorAdvice(outlook: Outlook, asked: IsoDate): Advice {
  const { date, hours } = cardHours(outlook, asked, daytimeHours);
  const bar = hours.map(outdoorMark);
  const finding = withSun(decide(outlook, date, hours, bar), outlook.day(date), hours);
  return { kind: "outdoor", date, bar, ...finding };
}

/** The longest pleasant stretch, if it is long enough to go out for. */
export function outdoorWindow(hours: Hour[]): NonEmpty<Hour> | undefined {
  const run = longestRun(hours, isPleasant);
  return run && run.length >= 2 ? run : undefined;
}

function decide(outlook: Outlook, date: IsoDate, hours: Hour[], bar: HourMark[]): Finding {
  const window = outdoorWindow(hours);
  const setback = worstSetback(OUTDOOR_OBSTACLES, hours);
  if (window) {
    const temp = highest(window, (hour) => hour.tempC).tempC;
    const fair = phrase(window.some(mayDrip) ? "outdoor.fewDrops" : "outdoor.pleasant", { temp });
    const reason = setback ? explainSetback(setback) : fair;
    return { level: "good", answer: nameWindow(window, hours, outlook), reasons: [reason] };
  }

  const couldBeGood = bar.some((mark) => mark.level === "unknown");
  if (couldBeGood && !setback) return cannotSay(outlook, hours);

  const next = nextTime(
    firstFound(daysAfter(outlook, date), (day) => outdoorWindow(daytimeHours(day))),
  );
  if (!setback) {
    const lastHour = phrase("outdoor.daylightEnds", { time: outlook.day(date).sunset });
    const isDusk = outlook.hours[outlook.now.index + 1]?.daylight === false && outlook.now.daylight;
    const reasons = isDusk ? [lastHour, next] : [next];
    return { level: "caution", answer: phrase("outdoor.brief"), reasons };
  }
  const isPoor = bar.every((mark) => mark.level === "poor");
  return {
    level: isPoor ? "poor" : "caution",
    answer: phrase(isPoor ? "outdoor.stayIn" : "outdoor.brief"),
    reasons: [explainSetback(setback), next],
  };
}

function nameWindow(window: NonEmpty<Hour>, hours: Hour[], outlook: Outlook): Phrase {
  const span = spanOf(window);
  const fromStart = window[0] === hours[0];
  const toEnd = lastOf(window) === hours.at(-1);
  if (fromStart && toEnd) {
    const hasBegun = window[0] === outlook.now;
    return hasBegun ? phrase("outdoor.until", { time: span.end }) : phrase("outdoor.allDay");
  }
  if (fromStart) return phrase("outdoor.before", { time: span.end });
  return toEnd
    ? phrase("outdoor.after", { time: span.start })
    : phrase("outdoor.between", { span });
}

/** The WHO scale. The day's peak says nothing about late afternoon. */
function withSun(finding: Finding, day: Day, hours: Hour[]): Finding {
  const uv = Math.round(day.uvMax);
  if (!(uv >= 3) || finding.level === "poor" || !hours.some(({ hour }) => hour < 16))
    return finding;
  if (uv < 6) return { ...finding, tips: [phrase("outdoor.someSun")] };
  const sun = phrase(uv < 8 ? "outdoor.strongSun" : "outdoor.fierceSun");
  return { ...finding, reasons: [...finding.reasons, sun] };
}
