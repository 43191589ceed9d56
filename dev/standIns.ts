import type { Position } from "@/forecast/forecast";
import type { Fetch } from "@/forecast/openMeteo/request";
import { pause } from "@/services/deadline";
import { realServices } from "@/services/realServices";
import type { Services } from "@/services/services";

import { controls, outbox } from "./controls";
import { sampleReply } from "./weather/sampleReply";
import { TOWNS } from "./weather/towns";

const LATENCY_MS = 250;
const MS_PER_LETTER = 45;
/** Keeps sample weather out of the real app's storage, which shares this origin under `npm start`. */
const PREFIX = "dev.";

const now = (): number => Date.now() + controls.getState().clockShiftMs;

const fetch: Fetch = async (url, init) => {
  const { connection, weather } = controls.getState();
  if (connection === "offline") throw new TypeError("Network request failed");
  if (connection === "hanging") {
    return new Promise((_, reject) => init.signal.addEventListener("abort", reject));
  }
  await pause(LATENCY_MS);
  if (connection === "failing")
    return Response.json({ error: true, reason: "Overloaded" }, { status: 503 });
  if (weather === "live Open-Meteo") return realServices.fetch(url, init);
  return Response.json(sampleReply(new URL(url), weather, now()));
};

function position(): Position {
  const { latitude, longitude } =
    TOWNS.find(({ name }) => name === controls.getState().town) ?? TOWNS[0];
  return { latitude, longitude };
}

export const standIns: Services = {
  ...realServices,
  now,
  fetch,
  storage: {
    get: (key) => realServices.storage.get(PREFIX + key),
    set: (key, text) => realServices.storage.set(PREFIX + key, text),
    remove: (key) => realServices.storage.remove(PREFIX + key),
    keys: async () =>
      (await realServices.storage.keys())
        .filter((key) => key.startsWith(PREFIX))
        .map((key) => key.slice(PREFIX.length)),
  },
  watchMoments(listener) {
    const stops = [
      realServices.watchMoments(listener),
      controls.subscribe(
        (next, last) => next.clockShiftMs !== last.clockShiftMs && listener("resume"),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  },
  watchConnection(listener) {
    const report = (): void => listener(controls.getState().connection !== "offline");
    report();
    return controls.subscribe(report);
  },
  locator: {
    async ask() {
      await pause(LATENCY_MS);
      const { location } = controls.getState();
      return location === "granted" ? position() : location;
    },
    peek: async () => (controls.getState().location === "granted" ? position() : null),
  },
  async readAloud(reading) {
    const { voice } = controls.getState();
    if (voice !== "captions") return voice === "none" ? "noVoice" : realServices.readAloud(reading);
    for (const [index, spoken] of reading.parts.entries()) {
      if (reading.signal.aborted) break;
      reading.onPart(index);
      outbox.setState({ spoken });
      await pause((spoken.length * MS_PER_LETTER) / reading.rate);
    }
    return "done";
  },
  async share(shared) {
    outbox.setState({ shared });
    return "offered";
  },
  redrawWidget: () =>
    outbox.setState(({ widgetRedraws }) => ({ widgetRedraws: widgetRedraws + 1 })),
};
