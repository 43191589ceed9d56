import type { Unsubscribe } from "@/services/services";

import { activePlaceOf, type App } from "./app";
import { defaultSettings } from "./settings";

/** Long enough for the first screen to be drawn and read. */
const TIDY_AFTER_MS = 2000;

/** Reads only what Home needs. Plans and other places' forecasts are read when they are shown. */
export async function openApp(app: App): Promise<void> {
  await Promise.all([app.settings.load(), app.places.load()]);
  const place = activePlaceOf(app);
  if (place) await app.forecasts.load(place.id);
}

/** Keeps an opened app in step with the clock and the connection. */
export function runApp(app: App): Unsubscribe {
  const { services, status, settings, forecasts, voice } = app;
  let tidying: ReturnType<typeof setTimeout> | undefined;

  function tidy(): void {
    const { phone } = defaultSettings(services.preferences());
    if (JSON.stringify(phone) !== JSON.stringify(settings.getState().value.phone))
      settings.change({ phone });
    void forecasts.sweep();
  }

  function arrive(): void {
    const place = activePlaceOf(app);
    if (place) void forecasts.refreshIfStale(place.id);
    clearTimeout(tidying);
    tidying = setTimeout(tidy, TIDY_AFTER_MS);
  }

  const stopConnection = services.watchConnection((isConnected) =>
    status.setState({ isConnected }),
  );
  const stopMoments = services.watchMoments((moment) => {
    if (moment === "leave") return voice.stop();
    status.readClock();
    if (moment === "resume") arrive();
  });
  status.setState({ isRunning: true });
  arrive();

  return () => {
    stopConnection();
    stopMoments();
    clearTimeout(tidying);
  };
}
