import { isIceCode, isSnowCode } from "@/forecast/codes";

import type { Phrase } from "../advice";
import { hasAny, lowest } from "../lists";
import { isDangerouslyCold, isDangerouslyHot, isGale } from "../obstacles";
import { fallOf, hasRain, isStormy, isWet } from "../rain";
import { timingOf } from "../timing";
import { about, type Period } from "./period";

/** What outranks rain in a verdict, worst first. */
export function hazardOf(period: Period): Phrase | undefined {
  const { hours } = period;

  const storms = hours.filter(isStormy);
  if (hasAny(storms)) {
    const timing = timingOf(storms, hours);
    const when = timing.shape === "after" ? { ...timing, shape: "from" as const } : timing;
    const bringsRain = storms.some((hour) => isWet(hour) || hasRain(hour));
    return about(period, bringsRain ? "storm" : "thunder", { when });
  }

  const icy = hours.filter(({ code }) => isIceCode(code));
  if (hasAny(icy)) return about(period, "freezingRain", { when: timingOf(icy, hours) });

  const hot = hours.filter(isDangerouslyHot);
  if (hasAny(hot)) return about(period, "dangerousHeat", { when: timingOf(hot, hours) });

  const cold = hours.filter(isDangerouslyCold);
  if (hasAny(cold)) {
    return about(period, "dangerousCold", { temp: lowest(cold, (hour) => hour.feelsC).feelsC });
  }

  const gales = hours.filter(isGale);
  if (hasAny(gales)) return about(period, "gale", { when: timingOf(gales, hours) });

  const snow = hours.filter(({ code }) => isSnowCode(code));
  if (hasAny(snow) && snow.length >= 2) {
    return about(period, fallOf(snow), { when: timingOf(snow, hours) });
  }
  return undefined;
}
