import type { Minutes } from "@/forecast/calendar";

import {
  type Clock,
  type ClockStyle,
  dial,
  dialHour,
  dialWith,
  digital,
  hourOf,
  isDigital,
  isMidnight,
  isNoon,
  type Relation,
  sharePart,
} from "./clock";

const PREPOSITIONS: Record<Relation, string> = {
  at: "a",
  around: "hacia",
  from: "desde",
  after: "después de",
  until: "hasta",
  before: "antes de",
  by: "antes de",
};

const figures = (time: Minutes): string => digital(time).replace(/^0/, "");
const counted = (time: Minutes): string => (dial(time) === "1" ? "una" : dial(time));

function partOfDay(time: Minutes): string {
  const hour = hourOf(time);
  if (hour === 0 || hour >= 20) return "de la noche";
  if (hour === 12) return "del mediodía";
  if (hour < 6) return "de la madrugada";
  return hour < 12 ? "de la mañana" : "de la tarde";
}

function withArticle(time: Minutes, style: ClockStyle): string {
  if (isNoon(time)) return "el mediodía";
  if (isMidnight(time)) return "la medianoche";
  if (isDigital(style)) return `${hourOf(time) === 1 ? "la" : "las"} ${figures(time)}`;
  return `${dialHour(time) === 1 ? "la" : "las"} ${counted(time)} ${partOfDay(time)}`;
}

export const spanishClock: Clock = {
  label: (time, style) => (isDigital(style) ? figures(time) : dialWith(time, "a.m.", "p.m.")),
  phrase: (relation, time, style) =>
    `${PREPOSITIONS[relation]} ${withArticle(time, style)}`.replace(/(^a| de) el /, "$1l "),
  span({ start, end }, style) {
    if (isDigital(style)) return `de ${figures(start)} a ${figures(end)}`;
    const opening = sharePart({ start, end }, partOfDay) ? "" : ` ${partOfDay(start)}`;
    const figure = style.spoken ? counted : dial;
    return `de ${figure(start)}${opening} a ${figure(end)} ${partOfDay(end)}`;
  },
};
