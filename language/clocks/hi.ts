import type { Minutes } from "@/forecast/calendar";

import { type Clock, dial, digital, hourOf, type Relation, sharePart } from "./clock";

const POSTPOSITIONS: Record<Relation, string> = {
  at: "",
  around: " के आसपास",
  from: " से",
  after: " के बाद",
  until: " तक",
  before: " से पहले",
  by: " से पहले",
};

function partOfDay(time: Minutes): string {
  const hour = hourOf(time);
  if (hour < 4 || hour >= 20) return "रात";
  if (hour < 12) return "सुबह";
  return hour < 16 ? "दोपहर" : "शाम";
}

const named = (time: Minutes): string => `${partOfDay(time)} ${dial(time)}`;

export const hindiClock: Clock = {
  label: (time, { twelveHour }) => (twelveHour ? named(time) : digital(time)),
  phrase: (relation, time) => `${named(time)} बजे${POSTPOSITIONS[relation]}`,
  span: ({ start, end }) =>
    `${named(start)} से ${sharePart({ start, end }, partOfDay) ? dial(end) : named(end)} बजे तक`,
};
