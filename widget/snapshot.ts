import type { Forecast } from "@/forecast/forecast";
import type { Services } from "@/services/services";
import { pickPlace, type Place } from "@/stores/place";
import { readPlaces } from "@/stores/placeStore";
import type { Settings } from "@/stores/settings";
import { readSettings } from "@/stores/settingsStore";
import { readForecast } from "@/stores/storage/forecastCache";
import { KEYS } from "@/stores/storage/format";

type Snapshot = {
  settings: Settings;
  place: Place | undefined;
  forecast: Forecast | null;
  isDamaged: boolean;
};

/** The widget runs without the app, so it reads storage itself. It repairs nothing. */
export async function readSnapshot({
  storage,
  preferences,
}: Pick<Services, "storage" | "preferences">): Promise<Snapshot> {
  const [settingsText, placesText] = await Promise.all([
    storage.get(KEYS.settings),
    storage.get(KEYS.places),
  ]);
  const settings = readSettings(settingsText, preferences).value;
  const { value: places, isDamaged } = readPlaces(placesText);
  const place = pickPlace(places, settings.widgetPlaceId, settings.activePlaceId);
  return {
    settings,
    place,
    isDamaged,
    forecast: place ? await readForecast(storage, place) : null,
  };
}
