import type { Minutes } from "@/forecast/calendar";

import {
  type Clock,
  type ClockStyle,
  dialHour,
  dialWith,
  hourOf,
  isMidnight,
  isMorning,
  isNoon,
  pastTheHour,
  type Relation,
} from "./clock";

const PREPOSITIONS: Record<Relation, string> = {
  at: "à",
  around: "vers",
  from: "à partir de",
  after: "après",
  until: "jusqu’à",
  before: "avant",
  by: "avant",
};

const NO_BREAK = "\u00a0";

function partOfDay(time: Minutes): string {
  if (isMorning(time)) return "du matin";
  return hourOf(time) < 18 ? "de l’après-midi" : "du soir";
}

function figures(hour: number, time: Minutes): string {
  return `${hour}${NO_BREAK}h${pastTheHour(time, NO_BREAK)}`;
}

function named(time: Minutes, { twelveHour, spoken }: ClockStyle): string {
  if (isNoon(time)) return "midi";
  if (isMidnight(time)) return "minuit";
  const hour = hourOf(time);
  if (spoken) {
    // "Après 2 heures" alone would be heard as a duration.
    const early = hour >= 1 && hour <= 5 ? " du matin" : "";
    return `${hour === 1 ? "une" : hour} heure${hour > 1 ? "s" : ""}${pastTheHour(time, " ")}${early}`;
  }
  if (!twelveHour || hour % 12 === 0) return figures(hour, time);
  return `${figures(dialHour(time), time)} ${partOfDay(time)}`;
}

const elided = (text: string): string => text.replace("de une", "d’une");

export const frenchClock: Clock = {
  label: (time, { twelveHour }) =>
    twelveHour ? dialWith(time, "AM", "PM") : figures(hourOf(time), time),
  phrase: (relation, time, style) => elided(`${PREPOSITIONS[relation]} ${named(time, style)}`),
  span: ({ start, end }, style) => elided(`de ${named(start, style)} à ${named(end, style)}`),
};
