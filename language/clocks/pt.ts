import type { Minutes } from "@/forecast/calendar";

import {
  type Clock,
  type ClockStyle,
  dialHour,
  dialWith,
  hourOf,
  isMidnight,
  isNoon,
  pastTheHour,
  type Relation,
} from "./clock";

/** Joined with the article: before one o'clock or midnight, before other hours, before noon. */
const PREPOSITIONS: Record<Relation, readonly [string, string, string]> = {
  at: ["à", "às", "ao"],
  around: ["por volta da", "por volta das", "por volta do"],
  from: ["a partir da", "a partir das", "a partir do"],
  after: ["após a", "após as", "após o"],
  until: ["até a", "até as", "até o"],
  before: ["antes da", "antes das", "antes do"],
  by: ["antes da", "antes das", "antes do"],
};

/** A voice would read these numbers in the masculine. */
const FEMININE: Record<number, string> = { 1: "uma", 2: "duas" };

function partOfDay(time: Minutes): string {
  const hour = hourOf(time);
  if (hour === 0 || hour >= 19) return "da noite";
  if (hour < 5) return "da madrugada";
  return hour < 12 ? "da manhã" : "da tarde";
}

function after(
  [singular, plural, masculine]: readonly [string, string, string],
  time: Minutes,
  { twelveHour, spoken }: ClockStyle,
): string {
  if (isNoon(time)) return `${masculine} meio${spoken ? " " : "-"}dia`;
  if (isMidnight(time)) return `${singular} meia${spoken ? " " : "-"}noite`;
  const hour = twelveHour || spoken ? dialHour(time) : hourOf(time);
  const figure = spoken
    ? `${FEMININE[hour] ?? hour}${pastTheHour(time, " e ")}`
    : `${hour}h${pastTheHour(time, "")}`;
  const part = twelveHour || spoken ? ` ${partOfDay(time)}` : "";
  return `${hour <= 1 ? singular : plural} ${figure}${part}`;
}

export const portugueseClock: Clock = {
  label: (time, { twelveHour }) =>
    twelveHour ? dialWith(time, "AM", "PM") : `${hourOf(time)}h${pastTheHour(time, "")}`,
  phrase: (relation, time, style) => after(PREPOSITIONS[relation], time, style),
  span: ({ start, end }, style) =>
    `${after(["da", "das", "do"], start, style)} ${after(PREPOSITIONS.at, end, style)}`,
};
