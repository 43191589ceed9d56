import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

import { SCENARIOS } from "./weather/sampleWeather";

export const CHOICES = {
  weather: [...SCENARIOS, "live Open-Meteo"],
  connection: ["online", "offline", "failing", "hanging"],
  location: ["granted", "denied", "off", "failed"],
  voice: ["captions", "the browser's", "none"],
} as const;

type Controls = { [K in keyof typeof CHOICES]: (typeof CHOICES)[K][number] } & {
  town: string;
  clockShiftMs: number;
};

/** What the panel sets. It outlasts a reload, so that the app can be reopened offline. */
export const controls = createStore<Controls>()(
  persist(
    (): Controls => ({
      weather: "seasonal",
      connection: "online",
      location: "granted",
      voice: "captions",
      town: "Arusha",
      clockShiftMs: 0,
    }),
    { name: "dev.controls", storage: createJSONStorage(() => sessionStorage) },
  ),
);

/** What the app has handed to the stand-ins. */
export const outbox = createStore(() => ({ spoken: "", shared: "", widgetRedraws: 0 }));
