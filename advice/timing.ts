import type { Hour } from "@/forecast/timeline";

import type { Timing } from "./advice";
import { spanOf, WAKING_END, WAKING_START } from "./hours";
import { lastOf, type NonEmpty } from "./lists";

/** How to say when `matching` happens within `period`: waking hours, or the night. */
export function timingOf(matching: NonEmpty<Hour>, period: Hour[]): Timing {
  return { ...spanOf(matching), shape: shapeOf(matching, period) };
}

function shapeOf(matching: NonEmpty<Hour>, period: Hour[]): Timing["shape"] {
  const [first] = matching;
  const last = lastOf(matching);
  const fromStart = first === period[0];
  const toEnd = last === period.at(-1);

  if (matching.length === 1) return fromStart ? "until" : "around";
  if (matching.length * 2 <= last.index - first.index + 1) return "onAndOff";
  if (fromStart && toEnd) {
    if (first.hour >= WAKING_END) return "untilMorning";
    return first.hour <= WAKING_START ? "mostOfDay" : "restOfDay";
  }
  if (fromStart) return "until";
  return toEnd ? "after" : "span";
}
