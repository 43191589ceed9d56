import { addDays, type IsoDate } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";
import type { Hour } from "@/forecast/timeline";

import { type Advice, type Phrase, phrase } from "../advice";
import { hoursFrom, nextWakingDay, remaining, wakingHours } from "../hours";
import { isWet, rainMark, totalRain } from "../rain";
import type { Crop } from "./crops";
import { CAN_LITRES, isCovered, waterAmounts } from "./water";

const SOAKING_MM = 10;
const USEFUL_MM = 5;
export const THIRSTY_ET0_MM = 3;

type Decision = { answer: "skip" | "irrigate" | "check" | "ifDry"; reason: Phrase };

export function irrigationAdvice(outlook: Outlook, asked: IsoDate, crops: Crop[]): Advice {
  const date = nextWakingDay(outlook, asked);
  const ahead =
    date === outlook.today
      ? hoursFrom(outlook, outlook.now, 48)
      : [...outlook.day(date).hours, ...outlook.day(addDays(date, 1)).hours];
  const { answer, reason } = decide(outlook, date, ahead, crops);
  const card = {
    kind: "irrigation" as const,
    date,
    answer: phrase(`irrigation.${answer}`),
    reasons: [reason],
    bar: remaining(outlook, wakingHours(outlook.day(date))).map(rainMark),
  };
  if (answer === "skip") return { ...card, level: "good" };

  const caveats = waterAmounts(outlook.day(date), crops, answer !== "irrigate");
  const tips = [phrase(answer === "irrigate" ? "irrigation.whenTip" : "irrigation.soilTip")];
  if (caveats.some(({ textKey }) => textKey.endsWith(".cans"))) {
    tips.push(phrase("irrigation.canTip", { count: CAN_LITRES }));
  }
  return { ...card, level: "caution", caveats, tips };
}

function decide(outlook: Outlook, date: IsoDate, ahead: Hour[], crops: Crop[]): Decision {
  const rain = totalRain(ahead);
  if (rain >= SOAKING_MM) return { answer: "skip", reason: phrase("irrigation.rainDue", { rain }) };

  const fallen = totalRain(hoursSinceYesterday(outlook, date));
  if (fallen >= SOAKING_MM) {
    const textKey = date === outlook.today ? "irrigation.rainFell" : "irrigation.rainDayBefore";
    return { answer: "ifDry", reason: phrase(textKey, { rain: fallen }) };
  }

  const { et0Mm } = outlook.day(date);
  if (Number.isNaN(et0Mm) || ahead.some((hour) => Number.isNaN(hour.rainMm))) {
    return { answer: "check", reason: phrase("irrigation.unsure") };
  }
  if (rain >= USEFUL_MM)
    return { answer: "check", reason: phrase("irrigation.someRain", { rain }) };
  if (et0Mm < THIRSTY_ET0_MM) {
    return { answer: "check", reason: phrase("irrigation.slowDrying", { rain: et0Mm }) };
  }
  const none = ahead.some(isWet) ? "irrigation.passingRain" : "irrigation.noRain";
  const reason = phrase(rain > 0 ? "irrigation.littleRain" : none, { rain });
  return { answer: isCovered(outlook.day(date), crops) ? "ifDry" : "irrigate", reason };
}

function hoursSinceYesterday(outlook: Outlook, date: IsoDate): Hour[] {
  const earlier = outlook.day(date).hours.filter((hour) => hour.index < outlook.now.index);
  return [...outlook.day(addDays(date, -1)).hours, ...earlier];
}
