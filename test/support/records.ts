import type { Forecast } from "@/forecast/forecast";
import type { PhonePreferences } from "@/services/services";
import type { Place } from "@/stores/place";
import type { Plan } from "@/stores/plan";
import { defaultSettings, type Settings } from "@/stores/settings";
import { encode, KEYS } from "@/stores/storage/format";

import { LISBON, TOMORROW } from "./weather";

const createdAt = "2027-05-01T10:00:00.000Z";

export const PHONE: PhonePreferences = {
  language: "en",
  tempUnit: "C",
  windUnit: "kmh",
  rainUnit: "mm",
  twelveHour: true,
  decimalMarks: {},
};

export const aPlace = (changes: Partial<Place> = {}): Place => ({
  id: "lisbon",
  label: "Lisbon",
  type: "home",
  ...LISBON,
  modeOverride: null,
  isCurrentLocation: false,
  sortOrder: 0,
  createdAt,
  crops: [],
  ...changes,
});

export const aFarm = (changes: Partial<Place> = {}) =>
  aPlace({
    id: "farm",
    label: "Hill Farm",
    type: "farm",
    modeOverride: "farmer",
    latitude: 41.15,
    longitude: -8.61,
    sortOrder: 1,
    ...changes,
  });

export const aPlan = (changes: Partial<Plan> = {}): Plan => ({
  id: "picnic",
  title: "Family picnic",
  kind: "picnic",
  placeId: "lisbon",
  date: TOMORROW,
  startTime: "12:00",
  endTime: "15:00",
  createdAt,
  ...changes,
});

export type Saved = {
  settings?: Partial<Settings>;
  places?: Place[];
  plans?: Plan[];
  forecasts?: Forecast[];
};

/** The storage of a phone that is past its first run. */
export function savedAs({
  settings,
  places = [aPlace()],
  plans = [],
  forecasts = [],
}: Saved = {}): Record<string, string> {
  return {
    [KEYS.settings]: encode({
      ...defaultSettings(PHONE),
      onboarded: true,
      activePlaceId: places[0]?.id ?? "",
      ...settings,
    }),
    [KEYS.places]: encode(places.map((place, sortOrder) => ({ ...place, sortOrder }))),
    [KEYS.plans]: encode(plans),
    ...Object.fromEntries(
      forecasts.map((each) => [KEYS.forecastPrefix + each.placeId, encode(each)]),
    ),
  };
}
