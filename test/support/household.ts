import { PLAN_KINDS } from "@/advice/plans/planFit";
import { sampleWeather } from "@/dev/weather/sampleWeather";
import { TOWNS } from "@/dev/weather/towns";
import { addDays, timeOf } from "@/forecast/calendar";

import { aPlace, aPlan, type Saved } from "./records";
import { forecastOf } from "./weather";

/** Places around the world, each with a fresh forecast, and plans spread over them and the week. */
export function household(
  placeCount: number,
  planCount: number,
  now: number,
): Required<Omit<Saved, "settings">> {
  const towns = Array.from(
    { length: placeCount },
    (_, index) => TOWNS[(index * 13) % TOWNS.length],
  );
  const places = towns.map(({ name, latitude, longitude, timezone }, index) =>
    aPlace({
      id: `place-${index}`,
      label: `${name} ${index + 1}`,
      modeOverride: index % 2 ? "farmer" : null,
      latitude,
      longitude,
      timezone,
    }),
  );
  const plans = Array.from({ length: planCount }, (_, index) => {
    const start = 7 * 60 + ((index * 7) % 44) * 15;
    return aPlan({
      id: `plan-${index}`,
      title: `Plan ${index + 1}`,
      kind: PLAN_KINDS[index % PLAN_KINDS.length],
      placeId: places[index % placeCount].id,
      date: addDays(new Date(now).toISOString().slice(0, 10), index % 7),
      startTime: timeOf(start),
      endTime: timeOf(start + 120),
    });
  });
  const forecasts = places.map((place, index) =>
    forecastOf(sampleWeather(towns[index], "seasonal", now), now, place),
  );
  return { places, plans, forecasts };
}
