import type { Timing } from "@/advice/advice";
import type { Minutes, Span } from "@/forecast/calendar";

import { type Clock, type ClockStyle, isNoon, type Relation } from "./clocks/clock";
import type { Translate } from "./translator";

export type Times = {
  phrase: (relation: Relation, time: Minutes) => string;
  span: (span: Span) => string;
};

export function clockTimes(clock: Clock, style: ClockStyle): Times {
  return {
    phrase: (relation, time) => clock.phrase(relation, time, style),
    span: (span) => clock.span(span, style),
  };
}

function partOfDay(time: Minutes): "morning" | "afternoon" | "evening" {
  if (time < 12 * 60) return "morning";
  return time < 17 * 60 ? "afternoon" : "evening";
}

/** Parts of the day, for a forecast too far ahead to name the hour. */
export function roughTimes(t: Translate): Times {
  const phrase: Times["phrase"] = (relation, time) => {
    if (relation === "until")
      return t(`dayPart.until.${partOfDay(isNoon(time) ? time - 1 : time)}`);
    const isOnward = relation === "from" || relation === "after";
    return t(`dayPart.${isOnward ? "from" : "in"}.${partOfDay(time)}`);
  };
  return {
    phrase,
    span({ start, end }) {
      const first = partOfDay(start + 60);
      const last = partOfDay(end - 61);
      if (first === last || end - start <= 120) return phrase("at", (start + end) / 2);
      if (first === "morning")
        return last === "evening" ? t("timing.mostOfDay") : phrase("until", end - 60);
      return phrase("from", start + 60);
    },
  };
}

export function timingWords(t: Translate, times: Times, { shape, start, end }: Timing): string {
  switch (shape) {
    case "span":
      return times.span({ start, end });
    case "until":
      return times.phrase(shape, end);
    case "around":
    case "after":
    case "from":
      return times.phrase(shape, start);
    default:
      return t(`timing.${shape}`, { time: (relation: Relation) => times.phrase(relation, start) });
  }
}
