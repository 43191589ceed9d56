import type { IsoDate } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";
import type { Hour } from "@/forecast/timeline";

import { type Advice, type Finding, type Phrase, phrase } from "../advice";
import { cardHours, daysAfter, spanOf } from "../hours";
import { highest } from "../lists";
import { nextTime } from "../nextTime";
import { mayDrip } from "../rain";
import { cannotSay } from "../unknown";
import { checkSpray, explainSpray, hasRainFlag, type SprayCheck } from "./sprayHour";
import { type SprayWindow, sprayWindow, workingHours } from "./sprayWindow";

export function sprayAdvice(outlook: Outlook, asked: IsoDate): Advice {
  const { date, hours } = cardHours(outlook, asked, workingHours);
  const window = sprayWindow(outlook, hours);
  const bar = hours.map((hour) => {
    const { level, why } = checkSpray(outlook, hour);
    return { hour: hour.hour, level, why };
  });
  const finding = window ? describe(outlook, date, window) : refuse(outlook, date, hours);
  return { kind: "spray", date, bar, ...finding };
}

function describe(outlook: Outlook, date: IsoDate, { hours, best, isGood }: SprayWindow): Finding {
  const span = spanOf(hours);
  const flagged = hours
    .map((hour) => checkSpray(outlook, hour))
    .filter((check) => check.level === "caution");
  const flag = flagged.find(hasRainFlag) ?? commonest(flagged);
  const doubts = flag ? [explainSpray(flag)] : [];
  const caveats = best && flag ? [phrase("spray.best", { span: spanOf(best) })] : [];
  const label = phrase("spray.followLabel");

  if (isGood) {
    const windiest = highest(hours, (hour) => hour.windKmh);
    const calm = phrase(hours.some(mayDrip) ? "spray.lightWind" : "spray.because.good", {
      wind: windiest.windKmh,
    });
    const answer = phrase("spray.good", { span });
    return {
      level: "good",
      answer,
      caveats,
      reasons: flag ? doubts : [calm],
      tips: flag ? [calm, label] : [label],
    };
  }

  const answer = phrase("spray.careful", { span });
  if (outlook.isOld) {
    caveats.push(phrase("spray.checkSky"));
    const reasons = [phrase("spray.oldForecast"), ...doubts];
    return { level: "caution", answer, caveats, reasons, tips: [label] };
  }
  const better = laterWindows(outlook, date).find((window) => window.isGood);
  const reasons = [doubts[0] ?? phrase("spray.short"), ...(better ? [nextTime(better.best)] : [])];
  return { level: "caution", answer, caveats, reasons, tips: [label] };
}

function refuse(outlook: Outlook, date: IsoDate, hours: Hour[]): Finding {
  const checks = hours.map((hour) => checkSpray(outlook, hour));
  const block = commonest(checks);
  if (!block || block.level === "unknown") return cannotSay(outlook, hours);
  const reasons = [explainSpray(block), nextWindow(outlook, date)];
  return { level: "poor", answer: phrase("spray.none"), reasons };
}

function nextWindow(outlook: Outlook, date: IsoDate): Phrase {
  const windows = laterWindows(outlook, date);
  const good = windows.find((window) => window.isGood);
  if (good || !windows[0]) return nextTime(good?.best);
  const hours = windows[0].best ?? windows[0].hours;
  return phrase("next.careful", { day: hours[0].date, span: spanOf(hours) });
}

function laterWindows(outlook: Outlook, date: IsoDate): SprayWindow[] {
  return daysAfter(outlook, date).flatMap((day) => sprayWindow(outlook, workingHours(day)) ?? []);
}

/** The first check with the most frequent cause. */
function commonest(checks: SprayCheck[]): SprayCheck | undefined {
  return highest(checks, ({ why }) => checks.filter((other) => other.why === why).length);
}
