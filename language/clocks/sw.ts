import type { Minutes } from "@/forecast/calendar";

import { type Clock, digital, hourOf, type Relation, sharePart } from "./clock";

const PREPOSITIONS: Record<Relation, string> = {
  at: "",
  around: "majira ya ",
  from: "kuanzia ",
  after: "baada ya ",
  until: "hadi ",
  before: "kabla ya ",
  by: "kabla ya ",
};

/** From midnight. Swahili counts hours from six o'clock, so 07:00 is the first: saa moja. */
const HOURS = "sita,saba,nane,tisa,kumi,kumi na moja,kumi na mbili,moja,mbili,tatu,nne,tano".split(
  ",",
);
const FRACTIONS: Record<number, string> = { 0: "", 15: " na robo", 30: " na nusu" };

function partOfDay(time: Minutes): string {
  const hour = hourOf(time);
  if (hour < 4 || hour >= 19) return "usiku";
  if (hour < 6) return "alfajiri";
  if (hour < 12) return "asubuhi";
  return hour < 16 ? "mchana" : "jioni";
}

const counted = (time: Minutes): string =>
  `saa ${HOURS[hourOf(time) % 12]}${FRACTIONS[time % 60] ?? ` na dakika ${time % 60}`}`;
const named = (time: Minutes): string => `${counted(time)} ${partOfDay(time)}`;

export const swahiliClock: Clock = {
  // A 12-hour figure would be read six hours wrong.
  label: digital,
  phrase: (relation, time) => PREPOSITIONS[relation] + named(time),
  span: ({ start, end }) =>
    `${sharePart({ start, end }, partOfDay) ? counted(start) : named(start)} hadi ${named(end)}`,
};
