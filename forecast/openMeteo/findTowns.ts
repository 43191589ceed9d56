import * as v from "valibot";

import { positionFields } from "../forecast";
import { type Fetch, getJson } from "./request";

// The server leaves out whatever is empty or zero, the list of results included.
const TownSchema = v.object({
  name: v.string(),
  latitude: v.optional(positionFields.latitude, 0),
  longitude: v.optional(positionFields.longitude, 0),
  timezone: v.optional(v.string(), ""),
  admin1: v.optional(v.string()),
  country: v.optional(v.string()),
});
const MatchesSchema = v.object({ results: v.optional(v.array(TownSchema), []) });

export type Town = v.InferOutput<typeof TownSchema>;

export async function findTowns(
  fetch: Fetch,
  name: string,
  language: string,
  controller?: AbortController,
): Promise<Town[]> {
  const address = "https://geocoding-api.open-meteo.com/v1/search";
  const body = await getJson(fetch, address, { name, count: "8", language }, controller);
  return v.parse(MatchesSchema, body).results;
}
