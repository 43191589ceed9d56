import { type Minutes, type Span, timeOf, twoDigits } from "@/forecast/calendar";

export const RELATIONS = ["at", "around", "from", "after", "until", "before", "by"] as const;
export type Relation = (typeof RELATIONS)[number];

export type ClockStyle = { twelveHour: boolean; spoken: boolean };

/** How one language tells the time. The preposition belongs here, as it changes with the hour. */
export type Clock = {
  /** Short and on its own, for the hourly strip and the pickers. */
  label: (time: Minutes, style: ClockStyle) => string;
  phrase: (relation: Relation, time: Minutes, style: ClockStyle) => string;
  span: (span: Span, style: ClockStyle) => string;
};

const DAY = 24 * 60;

export const isNoon = (time: Minutes): boolean => time === DAY / 2;
export const isMidnight = (time: Minutes): boolean => time % DAY === 0;
export const hourOf = (time: Minutes): number => Math.floor((time % DAY) / 60);
export const dialHour = (time: Minutes): number => hourOf(time) % 12 || 12;
export const isMorning = (time: Minutes): boolean => hourOf(time) < 12;

/** "07:00" */
export const digital = (time: Minutes): string => timeOf(time % DAY);

/** ":15", or nothing on the hour. */
export const pastTheHour = (time: Minutes, separator = ":"): string =>
  time % 60 === 0 ? "" : separator + twoDigits(time % 60);

/** "3" or "3:15" */
export const dial = (time: Minutes): string => dialHour(time) + pastTheHour(time);

/** Whether one word for the part of day can serve both ends of a span. */
export function sharePart({ start, end }: Span, partOfDay: (time: Minutes) => string): boolean {
  return partOfDay(start) === partOfDay(end) && end - start < DAY / 2;
}

/** "3 pm", with a language's own marks for the two halves of the day. */
export const dialWith = (time: Minutes, am: string, pm: string): string =>
  `${dial(time)} ${isMorning(time) ? am : pm}`;

/** A 24-hour time is for the eye only. */
export const isDigital = ({ twelveHour, spoken }: ClockStyle): boolean => !twelveHour && !spoken;
