import type { Services, Storage } from "@/services/services";

import { createForecastStore, type ForecastStore } from "./forecastStore";
import { createNoticeStore, type NoticeStore } from "./noticeStore";
import { pickPlace, type Place } from "./place";
import { createPlaceStore, type PlaceStore } from "./placeStore";
import { createPlanStore, type PlanStore } from "./planStore";
import { createSettingsStore, type SettingsStore } from "./settingsStore";
import { createStatusStore, type StatusStore } from "./statusStore";
import { KEYS } from "./storage/format";
import { createVoiceStore, type VoiceStore } from "./voiceStore";

export type App = {
  services: Services;
  status: StatusStore;
  notices: NoticeStore;
  settings: SettingsStore;
  places: PlaceStore;
  plans: PlanStore;
  forecasts: ForecastStore;
  voice: VoiceStore;
};

export function createApp(given: Services): App {
  const services = { ...given, storage: redrawingWidget(given) };
  const status = createStatusStore(services);
  const notices = createNoticeStore();
  const settings = createSettingsStore(services, notices);
  const places = createPlaceStore(services, notices);
  return {
    services,
    status,
    notices,
    settings,
    places,
    plans: createPlanStore(services, places, notices),
    forecasts: createForecastStore(services, { places, status, notices }),
    voice: createVoiceStore(services, settings, notices),
  };
}

export function activePlaceOf({ places, settings }: App): Place | undefined {
  return pickPlace(places.getState().value, settings.getState().value.activePlaceId);
}

/** The widget draws from storage, so redrawing after each write can miss no change. */
function redrawingWidget({ storage, redrawWidget }: Services): Storage {
  const written = (key: string) => (): void => {
    if (key !== KEYS.plans) redrawWidget();
  };
  return {
    ...storage,
    set: (key, text) => storage.set(key, text).then(written(key)),
    remove: (key) => storage.remove(key).then(written(key)),
  };
}
