import { buildReply } from "./buildReply";
import { sampleWeather, type Scenario } from "./sampleWeather";
import { nearestTown, type SampleTown, searchReply } from "./towns";

export const isSearch = (url: URL): boolean => url.hostname === "geocoding-api.open-meteo.com";

export function townAsked({ searchParams }: URL): SampleTown {
  return nearestTown({
    latitude: Number(searchParams.get("latitude")),
    longitude: Number(searchParams.get("longitude")),
  });
}

/** The body with which Open-Meteo might answer a request. */
export function sampleReply(url: URL, scenario: Scenario, now: number): object {
  if (isSearch(url)) return searchReply(url.searchParams.get("name") ?? "");
  const town = townAsked(url);
  return buildReply(sampleWeather(town, scenario, now), now, town.timezone);
}
