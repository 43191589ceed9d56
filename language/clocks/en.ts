import type { Minutes } from "@/forecast/calendar";

import {
  type Clock,
  dial,
  dialWith,
  digital,
  isDigital,
  isMidnight,
  isMorning,
  isNoon,
} from "./clock";

const withHalf = (time: Minutes): string => dialWith(time, "am", "pm");

function named(time: Minutes): string {
  if (isNoon(time)) return "noon";
  return isMidnight(time) ? "midnight" : withHalf(time);
}

export const englishClock: Clock = {
  label: (time, style) => (isDigital(style) ? digital(time) : withHalf(time)),
  phrase: (relation, time, style) =>
    `${relation} ${isDigital(style) ? digital(time) : named(time)}`,
  span({ start, end }, style) {
    if (isDigital(style)) return `${digital(start)}–${digital(end)}`;
    const sameHalf = start < end && isMorning(start) === isMorning(end) && !isMidnight(end);
    const first = sameHalf ? dial(start) : named(start);
    return style.spoken ? `from ${first} to ${named(end)}` : `${first}–${named(end)}`;
  },
};
