import type { IsoDate } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";
import type { Hour } from "@/forecast/timeline";

import { type Advice, type Finding, phrase } from "../advice";
import { cardHours, startOf, wakingHours } from "../hours";
import { hasAny, highest } from "../lists";
import { fallOf, hasRain, isDry, isStormy, isWet, rainMark, totalRain } from "../rain";
import { timingOf } from "../timing";
import { cannotSay } from "../unknown";

export function umbrellaAdvice(outlook: Outlook, asked: IsoDate): Advice {
  const { date, hours } = cardHours(outlook, asked, wakingHours);
  return { kind: "umbrella", date, bar: hours.map(rainMark), ...decide(outlook, date, hours) };
}

function decide(outlook: Outlook, date: IsoDate, hours: Hour[]): Finding {
  const percent = highest(hours, (hour) => hour.chance)?.chance;
  const storm = hours.find(isStormy);
  const thunder = storm ? [phrase("setback.storm", { time: startOf(storm) })] : [];
  const tips = storm ? [phrase("umbrella.stormTip")] : [];

  const wet = hours.filter(isWet);
  if (hasAny(wet)) {
    const reason = phrase(`umbrella.${fallOf(wet)}`, { when: timingOf(wet, hours), percent });
    const level = storm ? "poor" : "caution";
    return { level, answer: phrase("umbrella.take"), reasons: [reason, ...thunder], tips };
  }

  const rainy = hours.filter(hasRain);
  if (hasAny(rainy) || storm) {
    const amount = hasAny(rainy)
      ? [phrase("umbrella.amount", { rain: totalRain(rainy), when: timingOf(rainy, hours) })]
      : [];
    const reasons = [...amount, ...thunder];
    return { level: "caution", answer: phrase("umbrella.showers"), reasons, tips };
  }

  if (!hours.every(isDry)) return cannotSay(outlook, hours);
  const rainedEarlier = wakingHours(outlook.day(date)).some(isWet);
  return {
    level: "good",
    answer: phrase(rainedEarlier ? "umbrella.over" : "umbrella.leave"),
    reasons: [phrase("umbrella.lowChance", { percent })],
  };
}
