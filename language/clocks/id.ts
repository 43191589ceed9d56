import type { Minutes } from "@/forecast/calendar";

import {
  type Clock,
  type ClockStyle,
  dialHour,
  digital,
  hourOf,
  isDigital,
  pastTheHour,
  type Relation,
} from "./clock";

const PREPOSITIONS: Record<Relation, string> = {
  at: "",
  around: "sekitar ",
  from: "mulai ",
  after: "setelah ",
  until: "sampai ",
  before: "sebelum ",
  by: "sebelum ",
};

const figures = (time: Minutes): string => digital(time).replace(":", ".");

function partOfDay(time: Minutes): string {
  const hour = hourOf(time);
  if (hour === 0 || hour > 18) return "malam";
  if (hour <= 10) return "pagi";
  return hour < 15 ? "siang" : "sore";
}

const named = (time: Minutes, { spoken }: ClockStyle): string =>
  `${dialHour(time)}${pastTheHour(time, spoken ? " lewat " : ".")} ${partOfDay(time)}`;

export const indonesianClock: Clock = {
  label: (time, style) => (isDigital(style) ? figures(time) : named(time, style)),
  phrase: (relation, time, style) =>
    PREPOSITIONS[relation] +
    (isDigital(style) ? `pukul ${figures(time)}` : `jam ${named(time, style)}`),
  span: ({ start, end }, style) =>
    isDigital(style)
      ? `pukul ${figures(start)}–${figures(end)}`
      : `jam ${named(start, style)} sampai jam ${named(end, style)}`,
};
