import * as v from "valibot";

import { type Mode, MODES } from "@/advice/advice";
import { AREA_UNITS, CROP_KINDS, METHODS } from "@/advice/farm/crops";
import { firstFound } from "@/advice/lists";
import { CalendarDate, Instant, positionFields } from "@/forecast/forecast";
import type { Translate } from "@/language/translator";

import { newRecord } from "./record";

export const MAX_PLACES = 50;
export const MAX_LABEL_LENGTH = 30;
export const MAX_CROPS = 3;
export const PLACE_TYPES = ["home", "farm", "work", "other"] as const;

const CropSchema = v.object({
  kind: v.picklist(CROP_KINDS),
  plantedOn: CalendarDate,
  area: v.nullable(v.pipe(v.number(), v.gtValue(0))),
  areaUnit: v.picklist(AREA_UNITS),
  method: v.picklist(METHODS),
});

export const PlaceSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  /** Empty for the default name, which follows the language. */
  label: v.string(),
  type: v.picklist(PLACE_TYPES),
  ...positionFields,
  /** Empty until a search result or a forecast has named it. */
  timezone: v.string(),
  modeOverride: v.nullable(v.picklist(MODES)),
  /** Follows the phone at each refresh. */
  isCurrentLocation: v.boolean(),
  sortOrder: v.number(),
  createdAt: Instant,
  crops: v.optional(v.array(CropSchema), []),
});

/** A damaged crop must not cost the farm. */
export const PlaceWithSoundCrops = v.object({
  ...PlaceSchema.entries,
  crops: v.pipe(
    v.fallback(v.array(v.unknown()), []),
    v.transform((crops) => crops.filter((crop) => v.is(CropSchema, crop))),
  ),
});

export type Place = v.InferOutput<typeof PlaceSchema>;

export function blankPlace(now: number): Place {
  return {
    ...newRecord(now),
    label: "",
    type: "other",
    latitude: 0,
    longitude: 0,
    timezone: "",
    modeOverride: null,
    isCurrentLocation: false,
    sortOrder: MAX_PLACES,
    crops: [],
  };
}

export function placeName(t: Translate, place: Pick<Place, "label" | "isCurrentLocation">): string {
  return place.label || t(place.isCurrentLocation ? "places.current" : "places.pinned");
}

export function modeOf(place: Pick<Place, "modeOverride">, defaultMode: Mode): Mode {
  return place.modeOverride ?? defaultMode;
}

/** The first of `ids` that is still a place, or else the first place. */
export function pickPlace(places: Place[], ...ids: (string | null)[]): Place | undefined {
  return firstFound(ids, (id) => places.find((place) => place.id === id)) ?? places[0];
}
