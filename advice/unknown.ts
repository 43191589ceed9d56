import type { Outlook } from "@/forecast/outlook";
import type { Hour } from "@/forecast/timeline";

import { type Finding, phrase } from "./advice";

/** The answer when nothing known gives a warning, yet too little is known to say "good". */
export function cannotSay(outlook: Outlook, hours: Hour[]): Finding {
  const pastTheEnd = hours.some((hour) => hour.index >= outlook.forecast.hourly.length);
  const cause = pastTheEnd ? "tooFar" : "missing";
  return {
    level: "unknown",
    answer: phrase(`unknown.${cause}`),
    reasons: [phrase(`unknown.${cause}Reason`)],
  };
}
